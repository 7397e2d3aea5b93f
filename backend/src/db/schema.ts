import type { Board, HarborSuggestion, Point, ScanJob, TileSuggestion } from "@island/shared";
import { sql } from "drizzle-orm";
import {
  check,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

const bytea = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
const WITH_ZONE = { withTimezone: true };

/** A guest has a device and an account has credentials. Both own things in the same way. */
export const owners = pgTable(
  "owners",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    deviceHash: text("device_hash").unique(),
    email: text("email").unique(),
    passwordHash: text("password_hash"),
    createdAt: timestamp("created_at", WITH_ZONE).notNull(),
    /** When its latest session began. */
    enteredAt: timestamp("entered_at", WITH_ZONE).notNull().defaultNow(),
    /** A keyed hash of the address from which an account last signed in. */
    addressHash: text("address_hash"),
    /** The account that a guest last signed in to. No foreign key, with which a deletion would lock in the wrong order. */
    adoptedBy: uuid("adopted_by"),
    /** How often a guest has signed in. */
    adoptions: integer("adoptions").notNull().default(0),
  },
  (table) => [check("guest_or_account", sql`(${table.deviceHash} is null) <> (${table.email} is null)`)],
);

const owned = {
  ownerId: uuid("owner_id")
    .notNull()
    .references(() => owners.id, { onDelete: "cascade" }),
  createdAt: timestamp("created_at", WITH_ZONE).notNull(),
};

export const tokens = pgTable(
  "tokens",
  {
    hash: text("hash").primaryKey(),
    /** Right to within a day. */
    usedAt: timestamp("used_at", WITH_ZONE).notNull().defaultNow(),
    ...owned,
  },
  (table) => [index("tokens_by_owner").on(table.ownerId), index("tokens_to_expire").on(table.usedAt)],
);

export const codes = pgTable(
  "codes",
  { code: text("code").primaryKey(), board: jsonb("board").$type<Board>().notNull(), ...owned },
  (table) => [
    index("codes_by_owner").on(table.ownerId, table.createdAt),
    index("codes_by_board").on(table.ownerId, sql`(${table.board} ->> 'id')`),
  ],
);

export const scans = pgTable(
  "scans",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    idempotencyKey: text("idempotency_key"),
    status: text("status").$type<ScanJob["status"]>().notNull(),
    corners: jsonb("corners").$type<Point[]>().notNull(),
    fittedCorners: jsonb("fitted_corners").$type<Point[]>(),
    suggestions: jsonb("suggestions").$type<TileSuggestion[]>().notNull().default([]),
    harborSuggestions: jsonb("harbor_suggestions").$type<HarborSuggestion[]>().notNull().default([]),
    reason: text("reason"),
    photo: bytea("photo"),
    ...owned,
  },
  (table) => [
    unique("scans_by_owner_and_key").on(table.ownerId, table.idempotencyKey),
    index("scans_to_expire")
      .on(table.createdAt)
      .where(sql`${table.photo} is not null or ${table.status} = 'failed'`),
  ],
);

/** Refers to no owner, so that deleting one gives no scans back. */
export const scanUsage = pgTable(
  "scan_usage",
  {
    subject: text("subject").notNull(),
    periodStart: date("period_start").notNull(),
    used: integer("used").notNull(),
    expiresAt: timestamp("expires_at", WITH_ZONE),
  },
  (table) => [primaryKey({ columns: [table.subject, table.periodStart] })],
);

export const rateCounters = pgTable("rate_counters", {
  key: text("key").primaryKey(),
  hits: integer("hits").notNull(),
  resetsAt: timestamp("resets_at", WITH_ZONE).notNull(),
});

/** Secrets that every instance shares. */
export const serverKeys = pgTable("server_keys", {
  name: text("name").primaryKey(),
  value: text("value").notNull(),
});
