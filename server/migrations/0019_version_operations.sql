DROP INDEX "row_versions_version_idx";--> statement-breakpoint
CREATE INDEX "row_versions_version_idx" ON "row_versions" USING btree ("business_id","version") WHERE version > 0;--> statement-breakpoint
ALTER TABLE "row_versions" DROP CONSTRAINT "row_versions_pkey";
--> statement-breakpoint
ALTER TABLE "row_versions" ADD CONSTRAINT "row_versions_pkey" PRIMARY KEY("business_id","table_name","row_id","version");