import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** What a repository runs its queries on: the database, or one transaction in it. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, "transaction">;

export interface Database {
  db: Db;
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Frees the space of deleted rows, where the database does not do so itself. */
  vacuum?(): Promise<unknown>;
  close(): Promise<void>;
}
