// Real photos are judged only by nets that never saw their source. Each fold's folder holds the nets that were
// adapted without some sources, and the names of those.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { countOf } from "@island/shared";
import { loadNets, type Nets } from "../src/recognition/nets";
import { indexOfMax } from "../src/recognition/statistics";

const FOLD_COUNT = 4;
const FOLDS_FOLDER = fileURLToPath(new URL("folds", import.meta.url));
const LEFT_OUT_FILE = "left-out.txt";

/** Takes each photo's source, and shares the sources among folds of about as many photos each. */
export function splitSources(sources: readonly string[]): string[][] {
  const folds = Array.from({ length: FOLD_COUNT }, (): string[] => []);
  for (const source of [...new Set(sources)].sort((a, b) => countOf(sources, b) - countOf(sources, a))) {
    const room = folds.map((fold) => -sources.filter((other) => fold.includes(other)).length);
    folds[indexOfMax(room)].push(source);
  }
  return folds;
}

export function saveFolds(folder: string, folds: readonly string[][]): void {
  folds.forEach((sources, fold) => {
    mkdirSync(join(folder, `${fold}`), { recursive: true });
    writeFileSync(join(folder, `${fold}`, LEFT_OUT_FILE), `${sources.join("\n")}\n`);
  });
}

export function listFolds(): { folder: string; leftOut: string[] }[] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const folder = join(FOLDS_FOLDER, `${fold}`);
    return { folder, leftOut: readFileSync(join(folder, LEFT_OUT_FILE), "utf8").trim().split("\n") };
  });
}

/** For any source, nets that never saw it. Those of a source that is in no fold are the shipped ones. */
export async function loadNetsWithout(): Promise<(source: string) => Nets> {
  const [shipped, bySource] = [await loadNets(), new Map<string, Nets>()];
  for (const { folder, leftOut } of listFolds()) {
    const nets = await loadNets(folder);
    for (const source of leftOut) bySource.set(source, nets);
  }
  return (source) => bySource.get(source) ?? shipped;
}
