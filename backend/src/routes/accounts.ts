import { guestRequestSchema, signInSchema, signUpSchema } from "@island/shared";
import { Router } from "express";
import { bearerToken, type Guards } from "../middleware/guards";
import { jsonBody } from "../middleware/input";
import { createGuest, deleteAccount, resumeGuest, signIn, signUp } from "../services/accounts";
import type { Context } from "../services/context";
import { readQuota } from "../services/quota";
import { endSession } from "../services/sessions";

export function accountRoutes(context: Context, { limits, findCaller, requireOwner }: Guards): Router {
  const router = Router();

  router.post(
    "/auth/guest",
    jsonBody(guestRequestSchema),
    limits.guestSessions,
    async ({ body: { deviceId } }, response, next) => {
      const session = deviceId && (await resumeGuest(context, deviceId));
      if (session) response.json(session);
      else next();
    },
    limits.newGuests,
    async (_request, response) => {
      response.json(await createGuest(context));
    },
  );

  router.post("/auth/signup", jsonBody(signUpSchema), limits.signUps, async (request, response) => {
    response.json(await signUp(context, request.body, await findCaller(request)));
  });

  router.post(
    "/auth/signin",
    jsonBody(signInSchema),
    limits.signIns,
    limits.wrongPasswords,
    limits.wrongPasswordsAnywhere,
    async (request, response) => {
      response.json(await signIn(context, request.body, await findCaller(request)));
    },
  );

  router.post("/auth/signout", requireOwner, async (request, response) => {
    await endSession(context, bearerToken(request));
    response.status(204).end();
  });

  router.delete("/account", requireOwner, async (_request, response) => {
    await deleteAccount(context, response.locals.owner);
    response.status(204).end();
  });

  router.get("/quota", requireOwner, async (_request, response) => {
    response.json(await readQuota(context, response.locals.owner));
  });

  return router;
}
