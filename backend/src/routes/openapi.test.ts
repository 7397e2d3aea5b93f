import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { createApp } from "../app";
import { createLog } from "../log";
import { readSettings } from "../settings";
import { OPENAPI_FILE, openApiText } from "./openapi";
import { OPERATIONS } from "./operations";

test("the OpenAPI file is up to date", () => {
  assert.ok(
    readFileSync(OPENAPI_FILE, "utf8") === openApiText(),
    "Run: yarn workspace @island/backend openapi",
  );
});

test("the OpenAPI file describes exactly the routes that are served", () => {
  const served = createApp({}, readSettings({}), createLog("silent"))
    .router.stack.flatMap((layer) => layer.handle.stack ?? [])
    .map(({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/, "{$1}")}`);
  assert.deepEqual(served.sort(), OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort());
});
