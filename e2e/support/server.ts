import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

export const ROOT = join(import.meta.dirname, "../..");

/** The real backend on loopback, serving the web build. */
export async function startServer(settings = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "island-e2e-"));
  const env = {
    ...process.env,
    HOST: "127.0.0.1",
    PORT: "0",
    DATA_DIR: dataDir,
    RATE_LIMIT_SCALE: "1000",
    WEB_DIR: process.env.WEB_DIR ?? join(ROOT, "mobile/dist/web"),
    ...settings,
  };
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: join(ROOT, "backend"),
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const found = /"url":"(http[^"]+)"/.exec(line);
      if (found) resolve(found[1]);
    });
    child.once("exit", () => reject(new Error("The backend did not start")));
  });
  async function stop() {
    child.kill();
    await once(child, "exit");
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, stop };
}
