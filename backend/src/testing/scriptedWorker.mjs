// Stands in for the recogniser. The "photo" is text that says what to do.
import { existsSync, writeFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

export default async function follow(task) {
  if (!task) return null;
  const [order, gate] = Buffer.from(task.image.subarray(0, 500)).toString().split("\n");
  if (order === "blank") return { status: "failed", reason: "No tokens can be seen." };
  if (order === "exit") process.exit(1);
  if (order === "throw") throw new Error("The net broke");
  if (order === "hang" || order === "wait") writeFileSync(`${gate}.reached`, "");
  while (order === "hang");
  while (order === "wait" && !existsSync(gate)) await setTimeout(5);
  const suggestions = [{ index: 0, terrain: "forest", number: 6, confidence: 0.9 }];
  return { status: "review", suggestions, harborSuggestions: [], photo: task.image.slice(0, 500) };
}
