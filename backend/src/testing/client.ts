import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { ERROR_STATUS, errorBodySchema, type Point } from "@island/shared";
import { OPERATIONS, refusalsOf } from "../routes/operations";
import { CENTRED_CORNERS, PASSWORD } from "./samples";

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else text. */
  body: ReturnType<typeof JSON.parse>;
}

/** Every answer that any test sees must be one that the OpenAPI file describes. */
function checkContract(method: string, path: string, { status, headers, body }: Answer): void {
  const operation = OPERATIONS.find(
    (entry) =>
      entry.method === method && new RegExp(`^${entry.path.replace(/\{\w+\}/, "[^/]+")}$`).test(path),
  );
  if (!operation || (typeof body === "string" && typeof operation.gives === "string")) return;
  if (status < 400) {
    assert.equal(status, operation.gives ? 200 : 204);
    if (typeof operation.gives === "object") operation.gives.parse(body);
    return;
  }
  const { code } = errorBodySchema.parse(body).error;
  assert.equal(status, ERROR_STATUS[code]);
  assert.ok(refusalsOf(operation).includes(code), `${method} ${path} answered with ${code}`);
  if (status === 429 || status === 503) assert.ok(Number(headers.get("Retry-After")) > 0);
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function scanForm(image: Uint8Array | string, corners: unknown = CENTRED_CORNERS): FormData {
  const form = new FormData();
  form.set("image", new Blob([image as string]), "board.jpg");
  form.set("corners", JSON.stringify(corners));
  return form;
}

/** Calls the API as one player. */
export class Client {
  constructor(
    readonly url: string,
    readonly headers: Record<string, string> = {},
    readonly session: { token?: string; ownerId?: string; deviceId?: string; email?: string } = {},
  ) {}

  /** Text and forms are sent as they are, and anything else as JSON. */
  async send(method: string, path: string, content?: unknown, signal?: AbortSignal): Promise<Answer> {
    const asIs = typeof content === "string" || content instanceof FormData;
    const { token } = this.session;
    const response = await fetch(this.url + path, {
      method,
      signal,
      body: asIs ? content : JSON.stringify(content),
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...this.headers },
    });
    const { status, headers } = response;
    const isJson = headers.get("Content-Type")?.includes("json");
    const answer = { status, headers, body: await (isJson ? response.json() : response.text()) };
    checkContract(method, path.split("?")[0], answer);
    return answer;
  }

  get = (path: string) => this.send("get", path);
  post = (path: string, content?: unknown) => this.send("post", path, content);
  delete = (path: string) => this.send("delete", path);
  with = (headers: Record<string, string>) =>
    new Client(this.url, { ...this.headers, ...headers }, this.session);
  at = (url: string) => new Client(url, this.headers, this.session);
  guest = (deviceId?: string) => this.enter("/auth/guest", { deviceId });
  signUp = (email = newEmail(), password = PASSWORD) => this.enter("/auth/signup", { email, password });
  signIn = (email: string, password = PASSWORD) => this.enter("/auth/signin", { email, password });
  used = async (): Promise<number> => (await this.get("/quota")).body.used;

  scan(image: Uint8Array | string, options: { corners?: Point[]; key?: string; signal?: AbortSignal } = {}) {
    const client = options.key ? this.with({ "Idempotency-Key": options.key }) : this;
    return client.send("post", "/scans", scanForm(image, options.corners), options.signal);
  }

  private async enter(path: string, content: { email?: string; password?: string; deviceId?: string }) {
    const { status, body } = await this.post(path, content);
    assert.equal(status, 200, JSON.stringify(body));
    return new Client(this.url, this.headers, { ...body, email: content.email });
  }
}

/** How many answers had each status. */
export function tally(answers: Answer[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Makes the calls all at once, and tallies their answers. */
export async function repeat(
  count: number,
  call: (index: number) => Promise<Answer>,
): Promise<Record<number, number>> {
  return tally(await Promise.all(Array.from({ length: count }, (_, index) => call(index))));
}
