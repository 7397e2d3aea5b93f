import { ApiError } from "@island/shared";
import { pingDatabase } from "../repositories/health";
import type { Context } from "./context";

export async function requireHealthy({ db, recognition }: Context): Promise<void> {
  await pingDatabase(db);
  if (!recognition.isReady()) throw new ApiError("unavailable", "The recogniser is not running.");
}
