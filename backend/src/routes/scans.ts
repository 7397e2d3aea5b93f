import { ApiError, boardSchema } from "@island/shared";
import { Router, type Response } from "express";
import type { Guards } from "../middleware/guards";
import { jsonBody } from "../middleware/input";
import { createUploadReader } from "../middleware/upload";
import type { Context } from "../services/context";
import { confirmScan, createScan, readPhoto, readScan } from "../services/scans";

function whenAbandoned(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once("close", () => controller.abort(new ApiError("bad_request", "The upload was cancelled.")));
  return controller.signal;
}

export function scanRoutes(context: Context, { limit, requireCaller }: Guards): Router {
  const router = Router();
  const readUpload = createUploadReader();

  router.post("/scans", requireCaller, limit("scans"), async (request, response) => {
    const abandoned = whenAbandoned(response);
    const upload = await readUpload(request, response);
    response.json(await createScan(context, response.locals.caller, upload, abandoned));
  });

  router.get("/scans/:id", requireCaller, async (request, response) => {
    response.json(await readScan(context, response.locals.caller.id, request.params.id));
  });

  router.get("/scans/:id/image", requireCaller, async (request, response) => {
    const photo = await readPhoto(context, response.locals.caller.id, request.params.id);
    response.type("jpeg").send(photo);
  });

  router.post("/scans/:id/confirm", requireCaller, jsonBody(boardSchema), async (request, response) => {
    response.json(await confirmScan(context, response.locals.caller.id, request.params.id, request.body));
  });

  return router;
}
