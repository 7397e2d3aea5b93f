import { boardSchema, codesQuerySchema, nextCodesCursor, type SavedCode } from "@island/shared";
import { Router } from "express";
import { reachableOrigin } from "../address";
import type { Guards } from "../middleware/guards";
import { jsonBody, parseInput } from "../middleware/input";
import { createCodeOpener, listCodes, removeCode, saveCode } from "../services/codes";
import type { Context } from "../services/context";
import type { Settings } from "../settings";
import { linkPage } from "./linkPage";

export function codeRoutes(context: Context, { limit, requireCaller }: Guards, settings: Settings): Router {
  const router = Router();
  const openCode = createCodeOpener(context);

  router.post(
    "/codes",
    requireCaller,
    jsonBody(boardSchema),
    limit("codeSaves"),
    async (request, response) => {
      const base = settings.PUBLIC_URL ?? reachableOrigin(request.socket, settings.HOST);
      const code = await saveCode(context, response.locals.caller, request.body);
      response.json({ code, url: `${base}/b/${code}` } satisfies SavedCode);
    },
  );

  router.get("/codes/:code", limit("codeLookups"), async (request, response) => {
    response.json((await openCode(request.params.code)).board);
  });

  router.get("/b/:code", limit("codeLookups"), async (request, response) => {
    const { code } = await openCode(request.params.code);
    response.send(linkPage(code, settings.WEB_DIR !== undefined));
  });

  router.get("/me/codes", requireCaller, async (request, response) => {
    const { before } = parseInput(codesQuerySchema, request.query, "query");
    const page = await listCodes(context, response.locals.caller.id, before);
    const cursor = nextCodesCursor(page);
    if (cursor) response.links({ next: `/me/codes?before=${cursor}` });
    response.json(page);
  });

  router.delete("/codes/:code", requireCaller, async (request, response) => {
    await removeCode(context, response.locals.caller.id, request.params.code);
    response.status(204).end();
  });

  return router;
}
