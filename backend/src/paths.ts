import { fileURLToPath } from "node:url";

// The packed bundle keeps these relative places.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../drizzle", import.meta.url));
export const TRY_FOLDER_SCRIPT = fileURLToPath(new URL("./db/tryFolder.mjs", import.meta.url));
export const RECOGNITION_WORKER = fileURLToPath(new URL("./workers/entry.mjs", import.meta.url));
