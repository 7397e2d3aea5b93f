export * from "./labelledPhotos";
