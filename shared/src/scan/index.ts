export * from "./crop";
export * from "./fillHarbors";
export * from "./frame";
export * from "./handles";
export * from "./harborPlan";
export * from "./homography";
export * from "./schema";
export * from "./tileEdits";
