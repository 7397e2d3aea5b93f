import { randomBytes } from "node:crypto";
import pg from "pg";

/** A database of its own on a PostgreSQL server. */
export function scratchDatabase(serverUrl: string) {
  const name = `island_test_${randomBytes(6).toString("hex")}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  return {
    url: url.href,
    create: () => administer(`create database ${name}`),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
