import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";
import { withoutQuery } from "../log";
import type { Database } from "./database";
import { APPLIED_MIGRATIONS_QUERY, MIGRATIONS, refuseNewerDatabase } from "./migrations";

const MIGRATION_LOCK = 19_54_72;
const TIMEOUT_MS = 4_000;
/** PostgreSQL gives up before the driver does. A statement that only the driver abandons goes on waiting. */
const STATEMENT_TIMEOUT_MS = 3_000;
const NO_SUCH_TABLE = "42P01";

/** A socket's failure, or PostgreSQL's for a lost connection, exhausted resources, a timeout, a shutdown, a standby or a deadlock. */
const OUTAGE_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|NOENT|AI_)|08|53|57|25006|25P03|55000|55P03|40P01)/;
/** The driver's own failures have no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code = "", message } = withoutQuery(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL is not available: ${cause.message || cause.code}`, {
      cause,
    });
  });
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    // A migration that waits for a table makes every running instance wait behind it.
    await client.query(`set lock_timeout = ${STATEMENT_TIMEOUT_MS}`);
    const { rows } = await client.query(APPLIED_MIGRATIONS_QUERY).catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_TABLE) throw error;
      return { rows: [] };
    });
    refuseNewerDatabase(rows, "at DATABASE_URL");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    lock_timeout: STATEMENT_TIMEOUT_MS,
    // An instance that is cut off inside a transaction must not keep its rows locked.
    idle_in_transaction_session_timeout: 4 * TIMEOUT_MS,
  });
  // Without both listeners a dropped connection would end the process.
  pool.on("connect", (client) =>
    client.on("error", (error) => log.warn({ error }, "Lost a database connection")),
  );
  pool.on("error", () => undefined);

  return {
    db: drizzle(pool),
    // Drizzle alone would return a timed-out connection to the pool with its transaction still open.
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        return await drizzle(client).transaction(work);
      } catch (error) {
        broken = isDatabaseOutage(error);
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
