export * from "./analyse";
export * from "./placements";
export { farEnd } from "./roads";
export * from "./schema";
export * from "./spots";
export * from "./wording";
