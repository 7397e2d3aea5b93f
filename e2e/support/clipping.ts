import assert from "node:assert/strict";
import type { Page } from "playwright-core";
import { eventually } from "./eventually";

/** Runs in the page. Text that can be scrolled to is not clipped, provided that its scroller is whole and has room. */
const FIND_CLIPPED_TEXT = `(() => {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode()); ) {
    const holder = text.parentElement;
    if (!text.data.trim() || !holder.checkVisibility() || holder.closest("[aria-hidden=true]")) continue;
    const range = new Range();
    for (const { 0: word, index } of text.data.matchAll(/(?<![\\w@./-])\\w{2,14}(?![\\w@/-]|\\.\\w)/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1)
        clipped.push("broken: " + word);
    }
    range.selectNode(text);
    const slack = parseFloat(getComputedStyle(holder).fontSize) / 5;
    for (const [from, to, overflow] of [["left", "right", "overflowX"], ["top", "bottom", "overflowY"]]) {
      let box = range.getBoundingClientRect();
      for (let frame = holder; frame; frame = frame.parentElement) {
        const edges = frame.getBoundingClientRect();
        const rule = getComputedStyle(frame)[overflow];
        const bounds = rule !== "visible" || frame.matches("html, button, [role=radio], [role=switch]");
        if (/auto|scroll/.test(rule) && edges[to] - edges[from] >= 44) box = edges;
        else if (bounds && (box[from] < edges[from] - slack || box[to] > edges[to] + slack)) {
          clipped.push("cut off: " + text.data);
          break;
        }
      }
    }
  }
  return clipped;
})()`;

/** No visible text is cut off, spills out of its control or off the screen, or breaks within a word. */
export async function assertNothingClipped(page: Page) {
  // A sheet rises from below the screen's edge.
  await eventually(async () => assert.deepEqual(await page.evaluate(FIND_CLIPPED_TEXT), []));
}
