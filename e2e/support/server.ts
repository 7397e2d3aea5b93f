import { join } from "node:path";
import { spawnBackend } from "../../backend/src/testing/spawnBackend";

export const ROOT = join(import.meta.dirname, "../..");

/** The real backend on loopback, serving the web build. */
export function startServer(settings = {}) {
  const webDir = process.env.WEB_DIR ?? join(ROOT, "mobile/dist/web");
  return spawnBackend({ RATE_LIMIT_SCALE: "1000", WEB_DIR: webDir, ...settings });
}
