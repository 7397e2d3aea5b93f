ALTER TABLE "owners" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "owners" ADD COLUMN "adopted_by" uuid;--> statement-breakpoint
ALTER TABLE "owners" ADD COLUMN "adoptions" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "fitted_corners" jsonb;--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "used_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "owners" ADD CONSTRAINT "owners_adopted_by_owners_id_fk" FOREIGN KEY ("adopted_by") REFERENCES "public"."owners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_by_board" ON "codes" USING btree ("owner_id",("board" ->> 'id'));--> statement-breakpoint
CREATE INDEX "guests_by_account" ON "owners" USING btree ("adopted_by");--> statement-breakpoint
CREATE INDEX "tokens_to_expire" ON "tokens" USING btree ("used_at");