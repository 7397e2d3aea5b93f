import type { Readable } from "node:stream";
import { ApiError, cornersSchema } from "@island/shared";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { z } from "zod";
import type { ScanUpload } from "../services/scans";
import { recogniserBusy } from "../workers/pool";
import { parseInput } from "./input";

const MAX_IMAGE_MB = 15;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MB * 2 ** 20;
/** Room for the form's other fields and its boundaries. */
const MAX_FORM_BYTES = MAX_IMAGE_BYTES + 2 ** 16;
/** All the uploads that one instance holds at a time, arriving or waiting. */
const MAX_HELD_BYTES = 20 * MAX_IMAGE_BYTES;

const CORNERS_MESSAGE = "Send the six handles in the field corners, as JSON text.";

export const idempotencyKeySchema = z
  .string()
  .regex(/^[\x20-\x7e]{1,200}$/, "The Idempotency-Key must be 1 to 200 printable ASCII characters.")
  .optional();

const formSchema = z.object({
  image: z
    .instanceof(Uint8Array, { error: "Send the photo as a file in the field image." })
    .refine((bytes) => bytes.length > 0, "The photo's file is empty."),
  corners: z
    .string(CORNERS_MESSAGE)
    .transform((text, check): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        check.addIssue(CORNERS_MESSAGE);
        return z.NEVER;
      }
    })
    .pipe(cornersSchema),
});

function imageTooLarge(): ApiError {
  return new ApiError("too_large", `The photo is larger than ${MAX_IMAGE_MB} MB.`);
}

function formRefusal(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") return imageTooLarge();
  return new ApiError("bad_request", `The upload must be a form with image and corners. ${error.message}.`);
}

export function createUploadReader(): (request: Request, response: Response) => Promise<ScanUpload> {
  let heldBytes = 0;

  /** Counts bytes as they arrive, so that a slow upload holds only what it has sent. */
  async function collect(stream: Readable, response?: Response): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let size = 0;
    function release(): void {
      heldBytes -= size;
      size = chunks.length = 0;
    }
    response?.once("close", release);
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      if (response?.closed) break;
      if (heldBytes + chunk.length > MAX_HELD_BYTES) {
        // The other uploads need the room now, and not once this one has been read to its end.
        release();
        throw recogniserBusy();
      }
      heldBytes += chunk.length;
      size += chunk.length;
      chunks.push(chunk);
    }
    return Buffer.concat(chunks.splice(0));
  }

  const parseForm = multer({
    limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 4096, fieldNameSize: 40, parts: 10 },
    storage: {
      _handleFile: (request, file, done) =>
        void collect(file.stream, request.res).then((buffer) => done(null, { buffer }), done),
      _removeFile: (_request, _file, done) => done(null),
    },
  }).single("image");

  return async (request, response) => {
    if (Number(request.get("Content-Length")) > MAX_FORM_BYTES) throw imageTooLarge();
    const idempotencyKey = parseInput(
      idempotencyKeySchema,
      request.get("Idempotency-Key"),
      "Idempotency-Key",
    );
    const error = await new Promise<unknown>((resolve) => {
      parseForm(request, response, resolve);
      // Multer reads to the end before it refuses, and a body of undeclared length may have no end.
      let received = 0;
      request.on("data", ({ length }: Buffer) => {
        received += length;
        if (received > MAX_FORM_BYTES) resolve(imageTooLarge());
      });
    });
    if (error instanceof Error) throw formRefusal(error);
    const form = { image: request.file?.buffer, corners: request.body?.corners };
    return { ...parseInput(formSchema, form, "form"), idempotencyKey };
  };
}
