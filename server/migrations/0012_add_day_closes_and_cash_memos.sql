CREATE TABLE "day_closes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"previous_close_id" uuid,
	"is_recount" boolean NOT NULL,
	"opening_minor" bigint NOT NULL,
	"expected_minor" bigint NOT NULL,
	"sale_count" integer NOT NULL,
	"counted_minor" bigint NOT NULL,
	"retained_minor" bigint NOT NULL,
	"note" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"close_date" date NOT NULL,
	CONSTRAINT "day_closes_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "day_closes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "businesses" ALTER COLUMN "bin" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "businesses" ALTER COLUMN "tin" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "day_closes_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "day_closes" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE day_closes FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE businesses NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
-- An all-zero BIN meant that the shop is not registered. Issued documents keep theirs.
UPDATE businesses SET bin = NULL, tin = nullif(tin, '000000000000') WHERE bin = '0000000000000';--> statement-breakpoint
ALTER TABLE businesses FORCE ROW LEVEL SECURITY;
