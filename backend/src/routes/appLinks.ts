import { ApiError } from "@island/shared";
import { Router } from "express";
import type { Settings } from "../settings";

function notSet(setting: keyof Settings): ApiError {
  return new ApiError("not_found", `This server has no ${setting} setting.`);
}

/** iOS and Android fetch these files before they let a shared https link open the app. */
export function appLinkRoutes({
  APPLE_TEAM_ID,
  APPLE_BUNDLE_ID,
  ANDROID_CERT_SHA256,
  ANDROID_PACKAGE,
}: Settings): Router {
  const router = Router();

  router.get("/.well-known/apple-app-site-association", (_request, response) => {
    if (!APPLE_TEAM_ID) throw notSet("APPLE_TEAM_ID");
    const app = { appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`], components: [{ "/": "/b/*" }] };
    response.json({ applinks: { details: [app] } });
  });

  router.get("/.well-known/assetlinks.json", (_request, response) => {
    if (!ANDROID_CERT_SHA256) throw notSet("ANDROID_CERT_SHA256");
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
  });

  return router;
}
