import { guestRequestSchema, signInSchema, signUpSchema } from "@island/shared";
import { Router } from "express";
import type { Guards } from "../middleware/guards";
import { jsonBody } from "../middleware/input";
import { deleteAccount, signIn, signUp } from "../services/accounts";
import type { Context } from "../services/context";
import { createGuest, resumeGuest } from "../services/guests";
import { readQuota } from "../services/quota";
import { endSession } from "../services/sessions";

export function accountRoutes(context: Context, { limit, visitorOf, requireCaller }: Guards): Router {
  const router = Router();

  router.post(
    "/auth/guest",
    jsonBody(guestRequestSchema),
    limit("guestSessions"),
    async ({ body: { deviceId } }, response, next) => {
      const session = deviceId && (await resumeGuest(context, deviceId));
      if (session) response.json(session);
      else next();
    },
    limit("newGuests"),
    async (_request, response) => {
      response.json(await createGuest(context));
    },
  );

  router.post("/auth/signup", jsonBody(signUpSchema), limit("signUpAttempts"), async (request, response) => {
    response.json(await signUp(context, request.body, await visitorOf(request)));
  });

  router.post("/auth/signin", jsonBody(signInSchema), limit("signIns"), async (request, response) => {
    response.json(await signIn(context, request.body, await visitorOf(request)));
  });

  router.post("/auth/signout", requireCaller, async (_request, response) => {
    await endSession(context, response.locals.caller);
    response.status(204).end();
  });

  router.delete("/account", requireCaller, async (_request, response) => {
    await deleteAccount(context, response.locals.caller);
    response.status(204).end();
  });

  router.get("/quota", requireCaller, async (_request, response) => {
    response.json(await readQuota(context, response.locals.caller));
  });

  return router;
}
