export * from "./findIsland";
