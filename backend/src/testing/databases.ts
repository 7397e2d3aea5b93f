import { after, before, describe } from "node:test";
import { scratchDatabase } from "./scratchDatabase";
import { tempFolder } from "./spawnBackend";

const { TEST_DATABASE_URL } = process.env;

/** Settings that name an empty database. */
export type DatabaseSettings = Record<string, string>;

export function onEmbedded(title: string, suite: (database: DatabaseSettings) => void): void {
  describe(`${title}, on PGlite`, () => suite({ DATA_DIR: tempFolder() }));
}

export function onPostgres(title: string, suite: (database: DatabaseSettings) => void): void {
  describe(`${title}, on PostgreSQL`, { skip: !TEST_DATABASE_URL && "TEST_DATABASE_URL is not set" }, () => {
    const { url, create, drop } = scratchDatabase(String(TEST_DATABASE_URL));
    before(create);
    suite({ DATABASE_URL: url });
    after(drop);
  });
}

export function onEachDatabase(title: string, suite: (database: DatabaseSettings) => void): void {
  onEmbedded(title, suite);
  onPostgres(title, suite);
}
