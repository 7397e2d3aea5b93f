import { randomBytes } from "node:crypto";
import pg from "pg";

export async function runSql(databaseUrl: string, statements: string): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}

/** A database of its own on a PostgreSQL server. */
export function scratchDatabase(serverUrl: string) {
  const name = `island_test_${randomBytes(6).toString("hex")}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  return {
    url: url.href,
    create: () => runSql(serverUrl, `create database ${name}`),
    drop: () => runSql(serverUrl, `drop database ${name} with (force)`),
  };
}
