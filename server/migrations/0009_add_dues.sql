ALTER TABLE "payments" DROP CONSTRAINT "payments_instalment_id_fkey";
--> statement-breakpoint
DROP INDEX "payments_instalment_id_idx";
--> statement-breakpoint
ALTER TABLE "instalments" ALTER COLUMN "due_date" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "emi_plans" ADD COLUMN "plan_type" text;
--> statement-breakpoint
ALTER TABLE "emi_plans" ADD COLUMN "customer_id" uuid;
--> statement-breakpoint
ALTER TABLE "emi_plans" ADD COLUMN "balance_minor" bigint;
--> statement-breakpoint
ALTER TABLE "emi_plans" ADD COLUMN "next_due_date" date;
--> statement-breakpoint
ALTER TABLE "emi_plans" ADD COLUMN "created_at" timestamp(3) with time zone;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "collection_id" uuid;
--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "merged_into_id" uuid;
--> statement-breakpoint
CREATE INDEX "emi_plans_customer_id_idx" ON "emi_plans" USING btree ("business_id","customer_id") WHERE "customer_id" is not null;
--> statement-breakpoint
CREATE INDEX "emi_plans_open_idx" ON "emi_plans" USING btree ("business_id","sale_id") WHERE balance_minor > 0;
--> statement-breakpoint
CREATE INDEX "payments_collection_id_idx" ON "payments" USING btree ("business_id","collection_id") WHERE "collection_id" is not null;
--> statement-breakpoint
CREATE INDEX "sales_customer_id_idx" ON "sales" USING btree ("business_id","customer_id") WHERE "customer_id" is not null;
--> statement-breakpoint
CREATE INDEX "customers_phone_idx" ON "customers" USING btree ("business_id","phone") WHERE "phone" is not null;
--> statement-breakpoint
ALTER TABLE "instalments" DROP COLUMN "paid_at";
--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "instalment_id";
--> statement-breakpoint
-- Forced row-level security would hide every row from this migration.
ALTER TABLE "customers" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "emi_plans" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "instalments" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "payments" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "flagged_operations" NO FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
-- An instalment that was recorded twice now lowers the balance twice, so the owner reviews it again.
UPDATE flagged_operations SET
	operation_type = 'collection.create',
	is_reviewed = is_reviewed AND reason <> 'instalment_already_paid'
WHERE operation_type = 'instalment.collect';
--> statement-breakpoint
UPDATE payments SET collection_id = id WHERE payment_type = 'collection';
--> statement-breakpoint
-- Customers with one phone merge into the oldest, as in a device's migration.
WITH merges AS (
	SELECT
		business_id, phone, (array_agg(id ORDER BY id))[1] AS oldest_id,
		(array_agg(address ORDER BY id) FILTER (WHERE address IS NOT NULL))[1] AS address,
		(array_agg(bin ORDER BY id) FILTER (WHERE bin IS NOT NULL))[1] AS bin
	FROM customers WHERE phone IS NOT NULL GROUP BY business_id, phone HAVING count(*) > 1
)
UPDATE customers SET
	merged_into_id = nullif(oldest_id, id),
	address = CASE id WHEN oldest_id THEN merges.address ELSE customers.address END,
	bin = CASE id WHEN oldest_id THEN merges.bin ELSE customers.bin END
FROM merges WHERE (merges.business_id, merges.phone) = (customers.business_id, customers.phone);
--> statement-breakpoint
UPDATE sales SET customer_id = customers.merged_into_id FROM customers
WHERE (customers.business_id, customers.id) = (sales.business_id, sales.customer_id)
	AND customers.merged_into_id IS NOT NULL;
--> statement-breakpoint
UPDATE emi_plans SET
	plan_type = 'emi',
	customer_id = sales.customer_id,
	created_at = sales.created_at,
	balance_minor = CASE WHEN is_cancelled THEN 0 ELSE greatest(0, (
		SELECT sum(amount_minor) FROM instalments
		WHERE (instalments.business_id, emi_plan_id) = (emi_plans.business_id, emi_plans.id)
	) - (
		SELECT coalesce(sum(amount_minor), 0) FROM payments
		WHERE (payments.business_id, payments.sale_id) = (sales.business_id, sales.id) AND payment_type = 'collection'
	)) END
FROM sales WHERE (sales.business_id, sales.id) = (emi_plans.business_id, emi_plans.sale_id);
--> statement-breakpoint
-- An instalment is unpaid if the later ones sum to less than the balance.
UPDATE emi_plans SET next_due_date = (
	SELECT min(due_date) FROM instalments
	WHERE (instalments.business_id, emi_plan_id) = (emi_plans.business_id, emi_plans.id) AND emi_plans.balance_minor > (
		SELECT coalesce(sum(amount_minor), 0) FROM instalments AS later
		WHERE (later.business_id, later.emi_plan_id) = (emi_plans.business_id, emi_plans.id)
			AND later.instalment_index > instalments.instalment_index
	)
) WHERE balance_minor > 0;
--> statement-breakpoint
ALTER TABLE "customers" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" FORCE ROW LEVEL SECURITY;
ALTER TABLE "emi_plans" FORCE ROW LEVEL SECURITY;
ALTER TABLE "instalments" FORCE ROW LEVEL SECURITY;
ALTER TABLE "payments" FORCE ROW LEVEL SECURITY;
ALTER TABLE "flagged_operations" FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
ALTER TABLE "emi_plans" ALTER COLUMN "plan_type" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "emi_plans" ALTER COLUMN "customer_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "emi_plans" ALTER COLUMN "balance_minor" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "emi_plans" ALTER COLUMN "created_at" SET NOT NULL;
