#!/usr/bin/env node
import { fileURLToPath } from "node:url";

if (process.argv.length > 2) {
  console.log(`Usage: island-setup

Serves the Island Setup API and app. It takes no arguments: its settings, such as PORT, DATA_DIR and
DATABASE_URL, are environment variables. They are listed in ${fileURLToPath(new URL("../README.md", import.meta.url))}`);
  process.exit(["--help", "-h"].includes(process.argv[2]) ? 0 : 2);
}

process.env.WEB_DIR ||= fileURLToPath(new URL("../web", import.meta.url));
await import("../lib/main.js");
