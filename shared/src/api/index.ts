export * from "./account";
export * from "./codes";
export * from "./errors";
