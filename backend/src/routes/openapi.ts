import {
  analysisResultSchema,
  boardSchema,
  cornersSchema,
  ERROR_STATUS,
  errorBodySchema,
  scanJobSchema,
} from "@island/shared";
import { z } from "zod";
import manifest from "../../package.json";
import { idempotencyKeySchema } from "../middleware/upload";
import { OPERATIONS, refusalsOf, type Operation } from "./operations";

export const OPENAPI_FILE = new URL("../../openapi/island-setup.json", import.meta.url);

const COMPONENTS = new Map<unknown, string>([
  [analysisResultSchema, "AnalysisResult"],
  [boardSchema, "Board"],
  [cornersSchema, "Corners"],
  [errorBodySchema, "Error"],
  [scanJobSchema, "ScanJob"],
]);

/** Components inside the schema become references, except for the one being `defined`. */
function jsonSchemaOf(schema: z.ZodType, defined?: unknown): object {
  const converted = z.toJSONSchema(schema, {
    io: "input",
    override({ zodSchema, jsonSchema }) {
      if (zodSchema === defined || !COMPONENTS.has(zodSchema)) return;
      for (const key of Object.keys(jsonSchema)) Reflect.deleteProperty(jsonSchema, key);
      jsonSchema.$ref = `#/components/schemas/${COMPONENTS.get(zodSchema)}`;
    },
  });
  return { ...converted, $schema: undefined };
}

function contentOf(body: NonNullable<Operation["takes"] | Operation["gives"]>): object {
  if (typeof body !== "string") return { "application/json": { schema: jsonSchemaOf(body) } };
  if (body !== "scan form") return { [body]: {} };
  return {
    "multipart/form-data": {
      schema: jsonSchemaOf(z.object({ image: z.file(), corners: cornersSchema })),
      encoding: {
        image: { contentType: "image/jpeg, image/png, image/webp" },
        corners: { contentType: "application/json" },
      },
    },
  };
}

function parametersOf({ path, takes }: Operation): object[] {
  const inPath = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string" },
  }));
  const key = { name: "Idempotency-Key", in: "header", schema: jsonSchemaOf(idempotencyKeySchema) };
  return takes === "scan form" ? [key] : inPath;
}

function responsesOf(operation: Operation): object {
  const { gives } = operation;
  const responses: Record<number, object> = gives
    ? { 200: { description: "Done", content: contentOf(gives) } }
    : { 204: { description: "Done" } };
  const refusals = refusalsOf(operation);
  for (const status of refusals.map((code) => ERROR_STATUS[code])) {
    responses[status] = {
      description: refusals.filter((code) => ERROR_STATUS[code] === status).join(", "),
      headers:
        status === 429 || status === 503 ? { "Retry-After": { schema: { type: "integer" } } } : undefined,
      content: contentOf(errorBodySchema),
    };
  }
  return responses;
}

export function openApiText(): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const operation of OPERATIONS) {
    const { path, method, summary, open, takes } = operation;
    (paths[path] ??= {})[method] = {
      summary,
      security: open ? [{}, { bearer: [] }] : [{ bearer: [] }],
      parameters: parametersOf(operation),
      requestBody: takes && { required: true, content: contentOf(takes) },
      responses: responsesOf(operation),
    };
  }
  const schemas = [...COMPONENTS].map(([schema, name]) => [name, jsonSchemaOf(schema as z.ZodType, schema)]);
  const document = {
    openapi: "3.1.0",
    info: { title: "Island Setup API", version: manifest.version },
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: Object.fromEntries(schemas),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
