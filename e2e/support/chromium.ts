import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser that CHROMIUM_PATH names or that is on PATH. Without one, Playwright's own copy is used. */
export function installedChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    undefined
  );
}
