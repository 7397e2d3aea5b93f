import {
  analysisResultSchema,
  boardSchema,
  cornersSchema,
  ERROR_STATUS,
  errorBodySchema,
  scanJobSchema,
} from "@island/shared";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import manifest from "../../package.json";
import { idempotencyKeySchema } from "../middleware/upload";
import { OPERATIONS, refusalsOf, type Operation } from "./operations";

export const OPENAPI_FILE = new URL("../../openapi/island-setup.json", import.meta.url);

const schemas = {
  AnalysisResult: analysisResultSchema,
  Board: boardSchema,
  Error: errorBodySchema,
  ScanJob: scanJobSchema,
};

const SCAN_FORM = {
  schema: z.object({ image: z.file(), corners: cornersSchema }),
  encoding: {
    image: { contentType: "image/jpeg, image/png, image/webp" },
    corners: { contentType: "application/json" },
  },
};

function contentOf(body: NonNullable<Operation["takes"] | Operation["gives"]>): ZodOpenApiContentObject {
  if (body === "scan form") return { "multipart/form-data": SCAN_FORM };
  return typeof body === "string" ? { [body]: {} } : { "application/json": { schema: body } };
}

function responsesOf(operation: Operation): ZodOpenApiResponsesObject {
  const { gives } = operation;
  const responses: ZodOpenApiResponsesObject = {
    [gives ? 200 : 204]: { description: "Done", content: gives && contentOf(gives) },
  };
  const refusals = refusalsOf(operation);
  for (const status of refusals.map((code) => ERROR_STATUS[code])) {
    responses[`${status}`] = {
      description: refusals.filter((code) => ERROR_STATUS[code] === status).join(", "),
      headers:
        status === 429 || status === 503 ? { "Retry-After": { schema: { type: "integer" } } } : undefined,
      content: contentOf(gives === "text/html" ? gives : errorBodySchema),
    };
  }
  return responses;
}

function describe(operation: Operation): ZodOpenApiOperationObject {
  const { path, summary, open, query, takes } = operation;
  const inPath = /\{(\w+)\}/.exec(path)?.[1];
  return {
    summary,
    security: open ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: {
      ...(query && { query }),
      ...(inPath && { path: z.object({ [inPath]: z.string() }) }),
      ...(takes === "scan form" && { header: z.object({ "Idempotency-Key": idempotencyKeySchema }) }),
    },
    requestBody: takes && { required: true, content: contentOf(takes) },
    responses: responsesOf(operation),
  };
}

export function openApiText(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const operation of OPERATIONS) (paths[operation.path] ??= {})[operation.method] = describe(operation);
  const document = createDocument(
    {
      openapi: "3.1.0",
      info: { title: "Island Setup API", version: manifest.version },
      paths,
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } }, schemas },
    },
    {
      override({ zodSchema, jsonSchema }) {
        // A later release may add fields to an answer.
        delete jsonSchema.additionalProperties;
        // A transform's result has no schema. Ours keep the shape of what they take.
        if (zodSchema instanceof z.ZodPipe)
          Object.assign(jsonSchema, z.toJSONSchema(zodSchema, { io: "input" }), { $schema: undefined });
      },
      allowEmptySchema: { transform: true },
    },
  );
  return `${JSON.stringify(document, null, 2)}\n`;
}
