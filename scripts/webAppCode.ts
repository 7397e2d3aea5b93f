import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { renderUnicodeCompact } from "uqr";
import { reachableOrigin } from "../backend/src/address";

const { port, localhost } = parseArgs({
  options: { port: { type: "string", short: "p", default: "8081" }, localhost: { type: "boolean" } },
  strict: false,
}).values;

function webAppAddress(): string {
  const chosenHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME?.trim();
  if (chosenHost) return `http://${chosenHost}:${port}`;
  return reachableOrigin({ localPort: Number(port) }, localhost ? "127.0.0.1" : undefined);
}

function devServerAnswers(): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (reply) => reply.ok,
    () => false,
  );
}

/** Prints a QR code for the web app once Expo has had its say, so that it is the one left on the screen. */
export async function printWebAppCode(): Promise<void> {
  for (let ready = false; !ready; await sleep(2000, undefined, { ref: false }))
    ready = await devServerAnswers();
  const address = webAppAddress();
  console.log(`\n${renderUnicodeCompact(address, { border: 2 })}`);
  console.log(`On any phone on this wifi, scan this code to open the app in its browser: ${address}\n`);
}
