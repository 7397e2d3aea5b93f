import { execSync } from "node:child_process";
import { installedChromium } from "../e2e/support/chromium";

if (!installedChromium()) execSync("yarn playwright-core install chromium", { stdio: "inherit" });
