import { CODE_NOT_FOUND, LINK_SCHEME, type ApiError } from "@island/shared";
import type { Response } from "express";

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f7f9fb; color: #13213a;
    font: 16px/1.5 system-ui, sans-serif; text-align: center }
  main { box-sizing: border-box; width: min(100% - 32px, 400px); padding: 32px 24px; border-radius: 28px;
    background: #fff; box-shadow: 0 8px 24px #13213a14 }
  h1 { margin: 0; font-size: 22px }
  p { margin: 12px 0; color: #55627a }
  code { display: block; margin: 20px 0; font: 700 32px ui-monospace, monospace; letter-spacing: 4px; user-select: all }
  a { display: block; margin: 12px 0; padding: 14px; border-radius: 16px; background: #e4f0fd; color: #0b63ce;
    font-weight: 600; text-decoration: none }
  a:first-of-type { background: #0b63ce; color: #fff }
  a:active { opacity: 0.8 }`;

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Island Setup</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${content}</main>
</html>`;
}

/** `code` is a stored code, so it holds only letters and digits. No other text of a user's enters the page. */
export function linkPage(code: string, hasWebApp: boolean): string {
  return page(
    "A board for your table",
    `<code>${code}</code>
<a href="${LINK_SCHEME}://b/${code}">Open in Island Setup</a>
${hasWebApp ? `<a href="/open?code=${code}">Open in this browser</a>` : ""}
<p>Or choose Open code in the app, and type the code above.</p>`,
  );
}

/** A browser follows the link, so whatever goes wrong is a page too. The messages shown are the server's own. */
export function sendRefusalPage(response: Response, { code, message }: ApiError): void {
  const html =
    code === "not_found" || code === "bad_request"
      ? page(CODE_NOT_FOUND, "<p>The link is incomplete, or its board was deleted. Ask for a new one.</p>")
      : page("This board has to wait", `<p>${message}</p><a href="">Try again</a>`);
  response.type("html").send(html);
}
