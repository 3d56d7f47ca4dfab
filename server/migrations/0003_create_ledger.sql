CREATE TABLE "deferred_operations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"missing_key" json NOT NULL,
	"interim_keys" json NOT NULL,
	"encrypted_operation" "bytea" NOT NULL,
	CONSTRAINT "deferred_operations_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "deferred_operations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_parent_check";--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_amount_check";--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "payment_type" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "reference_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "reversed_payment_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "flagged_operations" ADD COLUMN "amount_minor" bigint;--> statement-breakpoint
ALTER TABLE "flagged_operations" ADD COLUMN "items" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "deferred_operations" ADD CONSTRAINT "deferred_operations_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_reversed_payment_id_idx" ON "payments" USING btree ("business_id","reversed_payment_id") WHERE "reversed_payment_id" is not null;--> statement-breakpoint
-- Forced row-level security would hide every row from this migration.
ALTER TABLE "payments" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "instalments" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "emi_plans" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_movements" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "unit_events" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "credit_notes" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "trade_ins" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "flagged_operations" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "row_versions" NO FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
UPDATE payments SET payment_type = 'sale', reference_id = sales.id, staff_id = sales.staff_id
FROM sales WHERE (sales.business_id, sales.id) = (payments.business_id, payments.sale_id);
--> statement-breakpoint
UPDATE payments SET payment_type = 'collection', reference_id = emi_plans.id, sale_id = emi_plans.sale_id
FROM instalments
JOIN emi_plans ON (emi_plans.business_id, emi_plans.id) = (instalments.business_id, instalments.emi_plan_id)
WHERE (instalments.business_id, instalments.id) = (payments.business_id, payments.instalment_id);
--> statement-breakpoint
-- Each added row gets the id that a device's migration and the handlers give it. A void that
-- restocked nothing has no stored time, so it takes its payment's.
WITH voids AS (
	SELECT business_id, reference_id AS sale_id, staff_id, created_at FROM stock_movements WHERE movement_type = 'sale_voided'
	UNION
	SELECT business_id, reference_id, staff_id, created_at FROM unit_events WHERE event_type = 'sale_voided'
)
INSERT INTO payments (
	business_id, id, payment_type, reference_id, sale_id, reversed_payment_id, payment_index, branch_id,
	staff_id, method, amount_minor, note, created_at, payment_date, reconciled, has_conflict, voided
)
SELECT
	reversed.business_id, overlay(reversed.id::text PLACING '6' FROM 15)::uuid, 'void', sales.id, sales.id,
	reversed.id, reversed.payment_index, reversed.branch_id, voids.staff_id, reversed.method,
	-reversed.amount_minor, sales.void_reason, coalesce(voids.created_at, reversed.created_at),
	(coalesce(voids.created_at, reversed.created_at) AT TIME ZONE 'UTC' + interval '6 hours')::date,
	false, false, false
FROM payments AS reversed
JOIN sales ON (sales.business_id, sales.id) = (reversed.business_id, reversed.sale_id)
LEFT JOIN voids ON (voids.business_id, voids.sale_id) = (sales.business_id, sales.id)
WHERE reversed.voided AND reversed.method <> 'emi' AND reversed.amount_minor > 0;
--> statement-breakpoint
INSERT INTO payments (
	business_id, id, payment_type, reference_id, sale_id, payment_index, branch_id, staff_id, method,
	amount_minor, created_at, payment_date, reconciled, has_conflict, voided
)
SELECT
	business_id, id, 'refund', id, sale_id, 0, branch_id, staff_id, refund_method,
	-refund_minor, created_at, issue_date, false, false, false
FROM credit_notes WHERE refund_minor > 0
UNION ALL
SELECT
	business_id, id, 'trade_in_payout', id, NULL, 0, branch_id, staff_id, payout_method,
	-price_minor, created_at, trade_in_date, false, false, false
FROM trade_ins;
--> statement-breakpoint
INSERT INTO row_versions (business_id, table_name, row_id, version)
SELECT
	business_id, 'payments', id,
	(SELECT max(version) FROM row_versions WHERE row_versions.business_id = payments.business_id)
		+ row_number() OVER (PARTITION BY business_id ORDER BY id)
FROM payments WHERE payment_type IN ('void', 'refund', 'trade_in_payout');
--> statement-breakpoint
UPDATE flagged_operations SET
	reference_id = credit_notes.sale_id,
	reason = replace(flagged_operations.reason, 'emi_plan_cancelled', 'refund_too_small')
FROM credit_notes
WHERE flagged_operations.operation_type = 'sale.return'
	AND (credit_notes.business_id, credit_notes.id) = (flagged_operations.business_id, flagged_operations.reference_id);
--> statement-breakpoint
ALTER TABLE "payments" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" FORCE ROW LEVEL SECURITY;
ALTER TABLE "instalments" FORCE ROW LEVEL SECURITY;
ALTER TABLE "emi_plans" FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_movements" FORCE ROW LEVEL SECURITY;
ALTER TABLE "unit_events" FORCE ROW LEVEL SECURITY;
ALTER TABLE "credit_notes" FORCE ROW LEVEL SECURITY;
ALTER TABLE "trade_ins" FORCE ROW LEVEL SECURITY;
ALTER TABLE "flagged_operations" FORCE ROW LEVEL SECURITY;
ALTER TABLE "row_versions" FORCE ROW LEVEL SECURITY;
ALTER TABLE "deferred_operations" FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "payment_type" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "voided";--> statement-breakpoint
ALTER TABLE "credit_notes" DROP COLUMN "refund_minor";--> statement-breakpoint
ALTER TABLE "credit_notes" DROP COLUMN "refund_method";--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "deferred_operations" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));