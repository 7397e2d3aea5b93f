import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import { localOrigin } from "./address";
import { createApp } from "./app";
import { openEmbedded } from "./db/embedded";
import { openPostgres } from "./db/postgres";
import type { Context } from "./services/context";
import { startExpiry } from "./services/expiry";
import { loadKeyedHash } from "./services/secrets";
import type { Settings } from "./settings";
import { startRecognitionPool, type PoolOptions } from "./workers/pool";

/** An upload on bad wifi may be slow, as long as it keeps moving. */
const REQUEST_TIMEOUT_MS = 300_000;
const SILENCE_TIMEOUT_MS = 60_000;
const DRAIN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in flight, then releases everything. */
  stop(): Promise<void>;
}

export interface Overrides {
  pool?: Partial<PoolOptions>;
  now?: () => Date;
}

async function drain(server: Server): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last answer.
  server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idle);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  log: Logger,
  { pool, now = () => new Date() }: Overrides = {},
): Promise<RunningServer> {
  const [recognition, database] = await Promise.all([
    startRecognitionPool({ threads: settings.SCAN_WORKERS, ...pool }, log),
    settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL, log) : openEmbedded(settings.DATA_DIR),
  ]);
  const keyedHash = await loadKeyedHash(database.db);
  const context = { ...database, recognition, keyedHash, rateLimitScale: settings.RATE_LIMIT_SCALE, now };
  const stopExpiry = await startExpiry(context, log);

  const server = createServer(
    // Outlasting a proxy's idle timeout keeps it from sending on a connection that is just closing.
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 5_000, keepAliveTimeout: 65_000 },
    createApp(context, settings, log),
  ).setTimeout(SILENCE_TIMEOUT_MS);
  await once(server.listen(settings.PORT, settings.HOST), "listening");

  async function stop(): Promise<void> {
    stopExpiry();
    await drain(server);
    await Promise.all([recognition.close(), database.close()]);
  }
  let stopping: Promise<void> | undefined;
  return { url: localOrigin(server.address() as AddressInfo), context, stop: () => (stopping ??= stop()) };
}
