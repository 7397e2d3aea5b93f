import express, { type Express } from "express";
import type { Logger } from "pino";
import { answerErrors, unknownRoute } from "./middleware/errors";
import { createGuards } from "./middleware/guards";
import { logRequests } from "./middleware/requestLog";
import { allowOrigins, securityHeaders } from "./middleware/security";
import { accountRoutes } from "./routes/accounts";
import { analysisRoutes } from "./routes/analysis";
import { appLinkRoutes } from "./routes/appLinks";
import { codeRoutes } from "./routes/codes";
import { healthRoutes } from "./routes/health";
import { sendRefusalPage } from "./routes/linkPage";
import { scanRoutes } from "./routes/scans";
import { webRoutes } from "./routes/web";
import type { Context } from "./services/context";
import type { Settings } from "./settings";

export function createApp(context: Context, settings: Settings, log: Logger): Express {
  const guards = createGuards(context);
  const app = express().set("trust proxy", settings.TRUST_PROXY).set("etag", false);
  app.use(logRequests(log), securityHeaders, allowOrigins(settings));
  app.use(
    analysisRoutes(guards),
    healthRoutes(context),
    accountRoutes(context, guards),
    codeRoutes(context, guards, settings),
    scanRoutes(context, guards),
    appLinkRoutes(settings),
  );
  if (settings.WEB_DIR) app.use(webRoutes(settings.WEB_DIR));
  return app.use(unknownRoute).use("/b", answerErrors(log, sendRefusalPage)).use(answerErrors(log));
}
