import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { renderUnicodeCompact } from "uqr";
import { tempFolder } from "../backend/src/testing/spawnBackend";
import { button, launchBrowser, newPhone } from "../e2e/support/phone";
import { ROOT } from "../e2e/support/server";

/** The only web origin that the API lets in by default. */
const APP_URL = "http://localhost:8081";

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return String(port);
}

const answers = (url) =>
  fetch(url).then(
    (reply) => reply.ok,
    () => false,
  );

async function until(holds, what) {
  for (let tries = 0; tries < 600; tries++) {
    if (await holds()) return;
    await sleep(1000);
  }
  assert.fail(`Gave up waiting for ${what}`);
}

test("npm start sets up a fresh clone, serves the app with its API, and stops both on Ctrl-C", async (t) => {
  const clone = tempFolder();
  execFileSync("git", ["clone", "--quiet", ROOT, clone]);
  const PORT = await freePort();
  const health = `http://127.0.0.1:${PORT}/health`;
  // A user's shell has none of the variables that Yarn gives its scripts.
  const shell = Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|execpath)|BERRY_|PROJECT_CWD|NODE_TEST)/.test(name),
  );
  const env = {
    ...Object.fromEntries(shell),
    PORT,
    HOST: "127.0.0.1",
    DATA_DIR: tempFolder(),
    REACT_NATIVE_PACKAGER_HOSTNAME: "localhost",
  };
  const started = spawn("npm", ["start", "--", "--localhost"], {
    cwd: clone,
    env,
    detached: true,
    stdio: ["ignore", "pipe", "ignore"],
  });
  let printed = "";
  started.stdout.setEncoding("utf8").on("data", (text) => (printed += text));
  const pressCtrlC = () =>
    started.exitCode === null && started.signalCode === null && process.kill(-started.pid, "SIGINT");
  t.after(pressCtrlC);
  await until(async () => {
    assert.equal(started.exitCode, null, "npm start ended");
    return (await answers(health)) && answers(APP_URL);
  }, "both servers");
  await until(() => printed.includes(renderUnicodeCompact(APP_URL, { border: 2 })), "the web app's QR code");

  const browser = await launchBrowser();
  t.after(() => browser.close());
  const page = await newPhone(browser);
  await page.goto(APP_URL, { timeout: 600_000 });
  await button(page, "Analyze").tap();
  await page.getByTestId("spot-row").nth(9).waitFor();

  pressCtrlC();
  await until(async () => !(await answers(health)) && !(await answers(APP_URL)), "both servers to stop");
});
