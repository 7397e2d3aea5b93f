import type { Page } from "playwright-core";
import { button } from "./phone";

export function text(page: Page, words: string | RegExp) {
  return page.getByText(words, { exact: true }).filter({ visible: true });
}

export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

export async function openFromMenu(page: Page, screen: string) {
  await button(page, "Menu").tap();
  await button(page, screen).tap();
}

/** From Board to a new code, on Share. */
export async function shareCode(page: Page) {
  await button(page, "Share").tap();
  await button(page, "Share link / code").tap();
  return page.getByTestId("shared-code").innerText();
}

/** Every request from now on that is not for one of the app's own files. */
export function watchServerCalls(page: Page) {
  const calls: string[] = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (["xhr", "fetch"].includes(request.resourceType()) && !/\.(wasm|ttf|png)$/.test(pathname))
      calls.push(pathname);
  });
  return calls;
}
