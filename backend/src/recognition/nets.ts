import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { env, InferenceSession, Tensor } from "onnxruntime-web";

/** Takes square pictures of three planes, and gives each one's logits. */
export type Net = (pictures: readonly Float32Array[]) => Promise<Float32Array[]>;

export type NetName = "survey" | "token" | "sign" | "terrain";

/** A logistic regression: for each class, a weight for each feature and then a bias. */
export type Regression = number[][];

/** All that the recogniser has learnt. */
export interface Nets extends Record<NetName, Net> {
  terrainRegression: Regression;
}

export const REGRESSION_FILE = "terrain-weights.json";

/** A file of `backend/nets`, found from the sources and from a bundle alike. */
export function netsFile(name: string): string {
  return createRequire(import.meta.url).resolve(`#nets/${name}`);
}

export async function loadNet(file: string): Promise<Net> {
  // Scans run side by side on the pool's workers, so each keeps to one thread.
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(await readFile(file));
  return async (pictures) => {
    if (pictures.length === 0) return [];
    const { length } = pictures[0];
    const batch = new Float32Array(pictures.length * length);
    pictures.forEach((picture, index) => batch.set(picture, index * length));
    const size = Math.sqrt(length / 3);
    const { logits } = await session.run({ pictures: new Tensor(batch, [pictures.length, 3, size, size]) });
    const each = logits.size / pictures.length;
    return pictures.map((_, index) =>
      (logits.data as Float32Array).subarray(index * each, (index + 1) * each),
    );
  };
}

/** The shipped nets, or those in another folder. */
export async function loadNets(folder?: string): Promise<Nets> {
  const pathOf = (file: string): string => (folder ? join(folder, file) : netsFile(file));
  return {
    survey: await loadNet(pathOf("survey.onnx")),
    token: await loadNet(pathOf("token.onnx")),
    sign: await loadNet(pathOf("sign.onnx")),
    terrain: await loadNet(pathOf("terrain.onnx")),
    terrainRegression: JSON.parse(await readFile(pathOf(REGRESSION_FILE), "utf8")),
  };
}
