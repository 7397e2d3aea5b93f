import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../paths";

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** Drizzle knows a migration by the time at which it was written. A new database lacks the table. */
export const APPLIED_MIGRATIONS_QUERY =
  "select created_at::text as written from drizzle.__drizzle_migrations";

export interface AppliedMigration {
  written: string;
}

/** Drizzle itself would carry on, and let this release write to tables that it does not understand. */
export function refuseNewerDatabase(applied: AppliedMigration[], place: string): void {
  const known = readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => String(folderMillis));
  if (applied.some(({ written }) => !known.includes(written)))
    throw new Error(
      `The database ${place} is from a newer release, and was left untouched. Run that release, or restore a backup from before the upgrade.`,
    );
}
