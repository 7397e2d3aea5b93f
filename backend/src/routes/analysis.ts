import { analyseOrRefuse, analysisRequestSchema } from "@island/shared";
import { Router } from "express";
import type { Guards } from "../middleware/guards";
import { jsonBody } from "../middleware/input";

export function analysisRoutes({ requireCaller }: Guards): Router {
  return Router().post("/analysis", requireCaller, jsonBody(analysisRequestSchema), (request, response) => {
    response.json(analyseOrRefuse(request.body));
  });
}
