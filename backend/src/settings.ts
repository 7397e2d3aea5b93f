import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join, resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";

const webAddress = z.url({ protocol: /^https?$/, error: "Expected an http or https address" });
const folder = z.string().transform((path) => resolve(path));
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const appId = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, "Expected an identifier such as com.example.islands")
  .default("app.islandsetup");
/** keytool prints a fingerprint with colons, and apksigner without. */
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:?){31}[\dA-F]{2}$/, "Expected a SHA-256 fingerprint of 64 hexadecimal digits")
  .transform((digits) => digits.replace(/(\w\w):?(?=\w)/g, "$1:"));

const settingsSchema = z
  .object({
    NODE_ENV: z.string().default("development"),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// address")
      .optional(),
    DATA_DIR: folder.default(envPaths("island-setup", { suffix: "" }).data),
    PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, "")).optional(),
    CORS_ORIGINS: list.pipe(z.array(webAddress.transform((url) => new URL(url).origin))).optional(),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
    SCAN_WORKERS: z.coerce
      .number()
      .int()
      .min(1)
      .default(availableParallelism() > 2 ? 2 : 1),
    WEB_DIR: folder
      .refine((path) => existsSync(join(path, "index.html")), "Expected a folder that holds index.html")
      .optional(),
    APPLE_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[\dA-Z]{10}$/, "Expected 10 letters and digits")
      .optional(),
    APPLE_BUNDLE_ID: appId,
    ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint).min(1)).optional(),
    ANDROID_PACKAGE: appId,
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .refine((settings) => settings.NODE_ENV !== "production" || settings.DATABASE_URL, {
    path: ["DATABASE_URL"],
    error: "Required when NODE_ENV is production",
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every bad setting. A blank value counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}.`).join(" "),
  );
}
