import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../main.ts", import.meta.url));

export function fromSource(file = MAIN): string[] {
  return [process.execPath, "--import", import.meta.resolve("tsx"), file];
}

export interface BackendProcess {
  url: string;
  pid: number;
  /** Everything that it has printed. */
  output(): string;
  /** Gives the exit code, or null when the signal ended it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A folder that is removed when this process ends. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "island-setup-"));
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * Starts the real backend on a free loopback port, with a temporary DATA_DIR. It inherits none of the caller's
 * settings. Rejects with its output when it ends before it is ready.
 */
export async function spawnBackend(
  settings: Record<string, string> = {},
  [command, ...args] = fromSource(),
): Promise<BackendProcess> {
  const child = spawn(command, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, HOST: "127.0.0.1", PORT: "0", DATA_DIR: tempFolder(), ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const ended = once(child, "close").then(([code]) => code as number | null);
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.prependOnceListener("exit", () => child.kill("SIGKILL"));

  let output = "";
  child.stderr.on("data", (chunk) => (output += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      output += `${line}\n`;
      if (line.includes('"url"')) resolve(JSON.parse(line).url);
    });
    ended.then((code) => reject(new Error(`The backend ended with code ${code}: ${output}`)), reject);
  });

  return {
    url,
    pid: Number(child.pid),
    output: () => output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
