import type { Database } from "../db/database";
import type { RecognitionPool } from "../workers/pool";

/** Everything outside the process's own memory that a service may use. */
export interface Context extends Omit<Database, "close"> {
  recognition: RecognitionPool;
  /** Stands for an email or an address wherever the text itself is not needed. */
  keyedHash(text: string): string;
  rateLimitScale: number;
  now(): Date;
}
