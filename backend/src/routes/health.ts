import { Router } from "express";
import type { Context } from "../services/context";
import { requireHealthy } from "../services/health";

export function healthRoutes(context: Context): Router {
  return Router().get("/health", async (_request, response) => {
    await requireHealthy(context);
    response.json({ status: "ok" });
  });
}
