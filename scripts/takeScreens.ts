// Retakes docs/screens.png from the web build, with the drawn sample as the photo.
import { join } from "node:path";
import sharp from "sharp";
import { turnTo } from "../e2e/support/advisor";
import { goOn } from "../e2e/support/editor";
import { button, launchBrowser, newPhone, radio } from "../e2e/support/phone";
import { atStep, scanToAlign } from "../e2e/support/scan";
import { ROOT, startServer } from "../e2e/support/server";

const MARGIN = 10;
const BACKDROP = "#dde3ec";
const LONGER_THAN_ANY_MOTION_MS = 1500;

const server = await startServer();
const browser = await launchBrowser();
try {
  const page = await newPhone(browser, { screen: "regular" });
  const screens: Buffer[] = [];
  const take = async (): Promise<void> => {
    await page.waitForTimeout(LONGER_THAN_ANY_MOTION_MS);
    screens.push(await page.screenshot());
  };

  await page.goto(server.url);
  await button(page, "Generate").waitFor();
  await take();
  await scanToAlign(page);
  await take();
  await button(page, "Continue").tap();
  await atStep(page, "Review");
  await goOn(page, "Ports");
  await take();
  await goOn(page, "Confirm");
  await button(page, "Confirm").tap();
  await button(page, "Analyze").tap();
  await page.getByTestId("spot-row").nth(9).waitFor();
  await take();
  await turnTo(page, "Your seat");
  await radio(page, "Seat 3, Orange").tap();
  await take();

  await sharp(screens, { join: { across: screens.length, shim: 2 * MARGIN, background: BACKDROP } })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: BACKDROP })
    .png({ palette: true })
    .toFile(join(ROOT, "docs/screens.png"));
} finally {
  await browser.close();
  await server.stop();
}
