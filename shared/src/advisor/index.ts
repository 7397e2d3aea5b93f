export * from "./analyse";
export * from "./cornerReport";
export * from "./names";
export * from "./placements";
export * from "./schema";
export * from "./spots";
export { farEnd } from "./ways";
export * from "./wording";
