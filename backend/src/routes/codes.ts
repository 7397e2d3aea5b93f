import { boardSchema, type SavedCode } from "@island/shared";
import { Router } from "express";
import { reachableOrigin } from "../address";
import type { Guards } from "../middleware/guards";
import { jsonBody } from "../middleware/input";
import { codeNotFound, listCodes, openCode, removeCode, saveCode } from "../services/codes";
import type { Context } from "../services/context";
import type { Settings } from "../settings";
import { linkPage, MISSING_LINK_PAGE } from "./linkPage";

export function codeRoutes(context: Context, { limits, requireOwner }: Guards, settings: Settings): Router {
  const router = Router();

  router.post("/codes", requireOwner, jsonBody(boardSchema), limits.codeSaves, async (request, response) => {
    const base = settings.PUBLIC_URL ?? reachableOrigin(request.socket, settings.HOST);
    const code = await saveCode(context, response.locals.owner.id, request.body);
    response.json({ code, url: `${base}/b/${code}` } satisfies SavedCode);
  });

  router.get("/codes/:code", limits.codeLookups, async (request, response) => {
    const opened = await openCode(context, request.params.code);
    if (!opened) throw codeNotFound();
    response.json(opened.board);
  });

  router.get("/b/:code", limits.codeLookups, async (request, response) => {
    const opened = await openCode(context, request.params.code);
    if (opened) response.send(linkPage(opened.code, settings.WEB_DIR !== undefined));
    else response.status(404).send(MISSING_LINK_PAGE);
  });

  router.get("/me/codes", requireOwner, async (_request, response) => {
    response.json(await listCodes(context, response.locals.owner.id));
  });

  router.delete("/codes/:code", requireOwner, async (request, response) => {
    await removeCode(context, response.locals.owner.id, request.params.code);
    response.status(204).end();
  });

  return router;
}
