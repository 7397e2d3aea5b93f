import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, before } from "node:test";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import type { Logger } from "pino";
import { createLog } from "../log";
import { startServer, type RunningServer } from "../server";
import { readSettings } from "../settings";
import type { PoolOptions } from "../workers/pool";
import { Client } from "./client";
import { tempFolder } from "./spawnBackend";

export const SCRIPTED_WORKER = fileURLToPath(new URL("scriptedWorker.mjs", import.meta.url));

export interface TestServer extends RunningServer {
  /** A caller without a token. */
  anyone: Client;
  log: Logger;
  logLines: string[];
  /** Moves the server's clock on. */
  advance(hours: number): void;
}

/** The real server in this process, with a scripted recogniser and a clock that starts early in a month. */
export async function startTestServer(
  env: Record<string, string>,
  pool: Partial<PoolOptions> = { filename: SCRIPTED_WORKER },
  startsAt = Date.UTC(2100, 0, 2),
): Promise<TestServer> {
  const logLines: string[] = [];
  const log = createLog("debug", { write: (line) => logLines.push(line) });
  let ahead = startsAt - Date.now();
  const server = await startServer(
    readSettings({ HOST: "127.0.0.1", PORT: "0", RATE_LIMIT_SCALE: "1000", SCAN_WORKERS: "2", ...env }),
    log,
    { pool, now: () => new Date(Date.now() + ahead) },
  );
  return {
    ...server,
    anyone: new Client(server.url),
    log,
    logLines,
    advance: (hours) => (ahead += hours * 3_600_000),
  };
}

/** One server for the enclosing suite. The object is filled in before its first test. */
export function serverForSuite(...args: Parameters<typeof startTestServer>): TestServer {
  const server = {} as TestServer;
  before(async () => void Object.assign(server, await startTestServer(...args)));
  after(() => server.stop());
  return server;
}

export async function eventually(holds: () => unknown): Promise<void> {
  const deadline = Date.now() + 60_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${holds}`);
    await setTimeout(10);
  }
}

/** A photo on which the scripted recogniser waits until the gate is opened, or hangs for good. */
export function gatedPhoto(order: "wait" | "hang" = "wait") {
  const gate = join(tempFolder(), "gate");
  return {
    photo: `${order}\n${gate}\n`,
    reached: () => eventually(() => existsSync(`${gate}.reached`)),
    open: () => writeFileSync(gate, ""),
  };
}
