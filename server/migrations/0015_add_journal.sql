CREATE TABLE "commits" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "commits_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "commits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_index" bigint NOT NULL,
	"event" json NOT NULL,
	CONSTRAINT "journal_entries_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "journal_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "journal_heads" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"commit_id" uuid NOT NULL,
	"entry_index" bigint NOT NULL,
	"generation" integer NOT NULL,
	"recovery_stage" text,
	"database_id" text NOT NULL,
	CONSTRAINT "journal_heads_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "journal_heads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recovered_entries" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_index" bigint NOT NULL,
	"event" json NOT NULL,
	"is_late" boolean NOT NULL,
	CONSTRAINT "recovered_entries_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "recovered_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recovered_operations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"encrypted_operation" text NOT NULL,
	CONSTRAINT "recovered_operations_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "recovered_operations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recovery_reports" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stage" text NOT NULL,
	"device" json,
	"commit_id" uuid,
	"before_index" integer,
	CONSTRAINT "recovery_reports_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "recovery_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reserved_numbers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"series" json NOT NULL,
	"seq" integer NOT NULL,
	"document_id" uuid,
	"issued_number" json,
	"entry_index" bigint NOT NULL,
	CONSTRAINT "reserved_numbers_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "reserved_numbers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_heads" ADD CONSTRAINT "journal_heads_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovered_entries" ADD CONSTRAINT "recovered_entries_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovered_operations" ADD CONSTRAINT "recovered_operations_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_reports" ADD CONSTRAINT "recovery_reports_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reserved_numbers" ADD CONSTRAINT "reserved_numbers_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "journal_entries_entry_index_idx" ON "journal_entries" USING btree ("business_id","entry_index") WHERE "entry_index" is not null;--> statement-breakpoint
CREATE INDEX "recovered_entries_entry_index_idx" ON "recovered_entries" USING btree ("business_id","entry_index") WHERE "entry_index" is not null;--> statement-breakpoint
CREATE INDEX "recovered_operations_device_id_idx" ON "recovered_operations" USING btree ("business_id","device_id") WHERE "device_id" is not null;--> statement-breakpoint
CREATE INDEX "reserved_numbers_document_id_idx" ON "reserved_numbers" USING btree ("business_id","document_id") WHERE "document_id" is not null;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "commits" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "journal_entries" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "journal_heads" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "recovered_entries" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "recovered_operations" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "recovery_reports" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reserved_numbers" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "commits" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "journal_entries" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "journal_heads" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "recovered_entries" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "recovered_operations" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "recovery_reports" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reserved_numbers" FORCE ROW LEVEL SECURITY;
