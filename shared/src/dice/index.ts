export * from "./roll";
export * from "./session";
