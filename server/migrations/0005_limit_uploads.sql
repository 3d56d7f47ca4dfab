CREATE TABLE "photo_totals" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"photo_count" integer NOT NULL,
	"photo_bytes" bigint NOT NULL,
	CONSTRAINT "photo_totals_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "photo_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "statement_parts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"part_hash" text NOT NULL,
	"rows" json NOT NULL,
	CONSTRAINT "statement_parts_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "statement_parts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "photo_totals" ADD CONSTRAINT "photo_totals_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_parts" ADD CONSTRAINT "statement_parts_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "photo_totals" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "statement_parts" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "photo_contents" NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
INSERT INTO "photo_totals" ("business_id", "id", "photo_count", "photo_bytes")
SELECT "business_id", "business_id", count(*), sum(octet_length("encrypted_jpeg"))
FROM "photo_contents"
GROUP BY "business_id";--> statement-breakpoint
ALTER TABLE "photo_contents" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "photo_totals" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "statement_parts" FORCE ROW LEVEL SECURITY;
