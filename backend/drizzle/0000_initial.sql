CREATE TABLE "codes" (
	"code" text PRIMARY KEY NOT NULL,
	"board" jsonb NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_hash" text,
	"email" text,
	"password_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "owners_device_hash_unique" UNIQUE("device_hash"),
	CONSTRAINT "owners_email_unique" UNIQUE("email"),
	CONSTRAINT "guest_or_account" CHECK (("owners"."device_hash" is null) <> ("owners"."email" is null))
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scan_usage" (
	"subject" text NOT NULL,
	"period_start" date NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp with time zone,
	CONSTRAINT "scan_usage_subject_period_start_pk" PRIMARY KEY("subject","period_start")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"idempotency_key" text,
	"status" text NOT NULL,
	"corners" jsonb NOT NULL,
	"suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"harbor_suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reason" text,
	"photo" "bytea",
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "scans_by_owner_and_key" UNIQUE("owner_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_by_owner" ON "codes" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "scans_to_expire" ON "scans" USING btree ("created_at") WHERE "scans"."photo" is not null or "scans"."status" = 'failed';--> statement-breakpoint
CREATE INDEX "tokens_by_owner" ON "tokens" USING btree ("owner_id");