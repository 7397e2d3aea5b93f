import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { serverKeys } from "../db/schema";

/** The first instance's candidate is kept, and every instance gets that one. */
export async function agreeOnKey(db: Db, name: string, candidate: string): Promise<string> {
  await db.insert(serverKeys).values({ name, value: candidate }).onConflictDoNothing();
  return (await db.select().from(serverKeys).where(eq(serverKeys.name, name)))[0].value;
}
