export * from "./advisor";
export * from "./api";
export * from "./board";
export * from "./dice";
export * from "./island";
export * from "./random";
export * from "./scan";
