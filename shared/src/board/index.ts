export * from "./generate";
export * from "./geometry";
export * from "./harbors";
export * from "./mismatches";
export * from "./pieces";
export * from "./production";
export * from "./schema";
