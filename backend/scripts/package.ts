import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import workspace from "../../package.json";
import manifest from "../package.json";

const BACKEND = fileURLToPath(new URL("..", import.meta.url));
const STAGE = join(BACKEND, "dist/package");
/** Bundled, or needed only to run from source. */
const NOT_INSTALLED = ["@island/shared", "tsx"];

function exportWebApp(): string {
  execFileSync("yarn", ["workspace", "@island/mobile", "build:web"], { stdio: "inherit" });
  return join(BACKEND, "../mobile/dist/web");
}

/** The package names the exact versions that were tested. */
function installedVersion(name: string): string {
  const file = createRequire(import.meta.url)
    .resolve.paths(name)
    ?.map((folder) => join(folder, name, "package.json"))
    .find(existsSync);
  if (!file) throw new Error(`${name} is not installed`);
  return JSON.parse(readFileSync(file, "utf8")).version;
}

const webApp = process.env.WEB_DIR || exportWebApp();
const dependencies = Object.keys(manifest.dependencies).filter((name) => !NOT_INSTALLED.includes(name));

rmSync(STAGE, { recursive: true, force: true });
for (const [source, bundle] of [
  ["src/main.ts", "lib/main.js"],
  ["src/workers/recognise.ts", "lib/workers/entry.mjs"],
]) {
  await build({
    entryPoints: [join(BACKEND, source)],
    outfile: join(STAGE, bundle),
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    external: dependencies,
  });
}

for (const [source, copy] of [
  [join(BACKEND, "scripts/executable.mjs"), "bin/island-setup.mjs"],
  [join(BACKEND, "src/db/tryFolder.mjs"), "lib/db/tryFolder.mjs"],
  [join(BACKEND, "drizzle"), "drizzle"],
  [join(BACKEND, "nets"), "nets"],
  [join(BACKEND, "openapi"), "openapi"],
  [join(BACKEND, "../docs/backend.md"), "README.md"],
  [webApp, "web"],
]) {
  cpSync(source, join(STAGE, copy), { recursive: true });
}

const packed = {
  name: "island-setup",
  version: manifest.version,
  description: "The Island Setup API and web app",
  private: true,
  type: "module",
  engines: workspace.engines,
  bin: { "island-setup": "bin/island-setup.mjs" },
  imports: manifest.imports,
  dependencies: Object.fromEntries(dependencies.map((name) => [name, installedVersion(name)])),
};
writeFileSync(join(STAGE, "package.json"), JSON.stringify(packed, null, 2));

const tarball = execFileSync("npm", ["pack", "--silent", "--pack-destination", ".."], { cwd: STAGE });
console.log(join(BACKEND, "dist", tarball.toString().trim()));
