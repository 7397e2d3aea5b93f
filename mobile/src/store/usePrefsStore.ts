import { z } from "zod";
import { createPersistedStore } from "./persistedStore";

export const usePrefsStore = createPersistedStore("prefs", z.object({ guideSeen: z.boolean() }), {
  guideSeen: false,
});
