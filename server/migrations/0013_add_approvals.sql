CREATE TABLE "approvals" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"operation_type" text NOT NULL,
	"reference_id" uuid,
	"staff_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "approvals_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "approvals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "requires_reduction_approval" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "approvals" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "approvals" FORCE ROW LEVEL SECURITY;
