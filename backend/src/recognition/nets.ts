import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { env, InferenceSession, Tensor } from "onnxruntime-web";

/** Takes square pictures of three planes, and gives each one's logits. */
export type Net = (pictures: readonly Float32Array[]) => Promise<Float32Array[]>;

export interface Nets {
  survey: Net;
  reader: Net;
  terrain: Net;
}

/** A file of `backend/nets`, found from the sources and from a bundle alike. */
export function netsFile(name: string): string {
  return createRequire(import.meta.url).resolve(`#nets/${name}`);
}

async function loadNet(name: keyof Nets): Promise<Net> {
  const session = await InferenceSession.create(await readFile(netsFile(`${name}.onnx`)));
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

export async function loadNets(): Promise<Nets> {
  // Scans run side by side on the pool's workers, so each keeps to one thread.
  env.wasm.numThreads = 1;
  return {
    survey: await loadNet("survey"),
    reader: await loadNet("reader"),
    terrain: await loadNet("terrain"),
  };
}
