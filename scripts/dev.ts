// Runs the API and the app's dev server together. When one ends, or on Ctrl-C, both do.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { printWebAppCode } from "./webAppCode";

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

const api = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
  cwd: "backend",
  env: { LOG_LEVEL: "warn", ...process.env },
  stdio: ["ignore", "inherit", "inherit"],
});

// Expo owns the terminal, where it prints Expo Go's QR code and the browser address. Offline, it asks for no account.
const app = spawn(process.execPath, [expo, "start", ...process.argv.slice(2)], {
  cwd: "mobile",
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
  stdio: "inherit",
});

function stopBoth(): void {
  api.kill();
  app.kill();
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopBoth);
for (const child of [api, app]) {
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}

void printWebAppCode();
