import assert from "node:assert/strict";
import { test } from "node:test";
import { reachableOrigin } from "./address";

const loopback = [{ family: "IPv4", address: "127.0.0.1", internal: true }];
const withWifi = () => ({ loopback, wifi: [{ family: "IPv4", address: "192.0.2.7", internal: false }] });
const called = (localAddress) => ({ localAddress, localPort: 3000 });

test("a link made over the network uses the address that was called", () => {
  assert.equal(reachableOrigin(called("::ffff:192.0.2.9"), undefined, withWifi), "http://192.0.2.9:3000");
  assert.equal(reachableOrigin(called("2001:db8::1"), "::", withWifi), "http://[2001:db8::1]:3000");
});

test("a link made on the server's own machine uses its network address", () => {
  assert.equal(reachableOrigin(called("::1"), undefined, withWifi), "http://192.0.2.7:3000");
});

test("a link stays on loopback when nothing else would answer", () => {
  assert.equal(reachableOrigin(called("127.0.0.1"), "127.0.0.1", withWifi), "http://127.0.0.1:3000");
  assert.equal(
    reachableOrigin(called("127.0.0.1"), undefined, () => ({ loopback })),
    "http://127.0.0.1:3000",
  );
});
