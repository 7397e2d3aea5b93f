ALTER TABLE "owners" ADD COLUMN "entered_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "owners" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "owners" ADD COLUMN "adopted_by" uuid;--> statement-breakpoint
ALTER TABLE "owners" ADD COLUMN "adoptions" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "fitted_corners" jsonb;--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "used_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "codes_by_board" ON "codes" USING btree ("owner_id",("board" ->> 'id'));--> statement-breakpoint
CREATE INDEX "tokens_to_expire" ON "tokens" USING btree ("used_at");--> statement-breakpoint
-- A board's time could have any number of decimals. Nine keep it within the 40 characters that a Board allows.
UPDATE "codes"
SET "board" = jsonb_set("board", '{createdAt}', to_jsonb(regexp_replace("board" ->> 'createdAt', '([.][0-9]{9})[0-9]+', '\1')))
WHERE length("board" ->> 'createdAt') > 40;
