import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../settings";
import { allowOrigins } from "./security";

function allows(env, origin) {
  const headers = new Map();
  const request = { method: "GET", hostname: "laptop.local", headers: { origin } };
  const response = { setHeader: headers.set.bind(headers), getHeader: headers.get.bind(headers) };
  allowOrigins(readSettings(env))(request, response, () => undefined);
  return headers.get("Access-Control-Allow-Origin") === origin;
}

test("in development only the Expo dev server may call from another origin", () => {
  for (const host of ["localhost", "127.0.0.1", "laptop.local"]) assert.ok(allows({}, `http://${host}:8081`));
  for (const origin of ["http://elsewhere.example:8081", "http://localhost:8082", "null"])
    assert.ok(!allows({}, origin));
});

test("in production only the listed origins may", () => {
  const production = { NODE_ENV: "production", DATABASE_URL: "postgres://unused" };
  assert.ok(!allows(production, "http://localhost:8081"));
  assert.ok(allows({ ...production, CORS_ORIGINS: "https://app.example" }, "https://app.example"));
});
