import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import type { Browser, Page } from "playwright-core";
import { launchBrowser, newPhone, type PhoneOptions } from "./phone";
import { startServer } from "./server";

/**
 * Gives a test file its own backend and browser. `app.open()` is a new phone with a fresh profile,
 * closed after the test; an uncaught error on any of its pages fails that test.
 */
export function setUpApp() {
  let server: Awaited<ReturnType<typeof startServer>>;
  let browser: Browser;
  const crashes: string[] = [];

  before(async () => {
    server = await startServer();
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(crashes.splice(0), []);
  });
  after(async () => {
    await browser?.close();
    await server?.stop();
  });

  return {
    get url() {
      return server.url;
    },
    async open(path = "/", options: PhoneOptions = {}): Promise<Page> {
      const page = await newPhone(browser, options);
      page.context().on("weberror", (event) => crashes.push(String(event.error().stack)));
      await page.goto(server.url + path);
      return page;
    },
  };
}
