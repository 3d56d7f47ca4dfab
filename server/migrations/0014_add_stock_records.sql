CREATE TABLE "delivery_totals" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"piece_count" bigint NOT NULL,
	"total_cost_minor" bigint NOT NULL,
	CONSTRAINT "delivery_totals_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "delivery_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "price_changes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"sell_unit" text NOT NULL,
	"previous_price_minor" bigint NOT NULL,
	"price_minor" bigint NOT NULL,
	"staff_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "price_changes_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "price_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_transfers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source_branch_id" uuid NOT NULL,
	"target_branch_id" uuid NOT NULL,
	"items" json NOT NULL,
	"staff_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_transfers_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_transfers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "edit_times" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"times_by_field_name" json NOT NULL,
	CONSTRAINT "edit_times_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "edit_times" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "bulk_stocks" ADD COLUMN "counted_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "low_stock_threshold" integer DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "counted_piece_count" integer;--> statement-breakpoint
ALTER TABLE "unit_events" ADD COLUMN "previous_fields" json;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD COLUMN "cost_minor" bigint;--> statement-breakpoint
ALTER TABLE "delivery_totals" ADD CONSTRAINT "delivery_totals_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_transfers" ADD CONSTRAINT "stock_transfers_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_times" ADD CONSTRAINT "edit_times_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stock_movements_time_idx" ON "stock_movements" USING btree ("business_id","product_id","branch_id","created_at") WHERE product_id is not null;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "delivery_totals" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "price_changes" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "stock_transfers" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "edit_times" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));
--> statement-breakpoint
ALTER TABLE "products" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_units" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_movements" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sale_lines" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "trade_ins" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "row_versions" NO FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE INDEX deliveries_with_cost ON stock_movements (business_id, product_id, created_at) WHERE total_cost_minor > 0;
--> statement-breakpoint
INSERT INTO delivery_totals (business_id, id, piece_count, total_cost_minor)
SELECT business_id, product_id, sum(piece_delta), sum(total_cost_minor)
FROM stock_movements WHERE total_cost_minor > 0 GROUP BY business_id, product_id;
--> statement-breakpoint
INSERT INTO row_versions (business_id, table_name, row_id, version)
SELECT
	business_id, 'deliveryTotals', id,
	(SELECT max(version) FROM row_versions WHERE row_versions.business_id = delivery_totals.business_id)
		+ row_number() OVER (PARTITION BY business_id ORDER BY id)
FROM delivery_totals;
--> statement-breakpoint
-- A trade-in replaces a unit's cost, so an earlier sale of that unit as new has none.
UPDATE sale_lines SET cost_minor = nullif(CASE
	WHEN stock_unit_id IS NULL THEN coalesce((
		SELECT round(sum(total_cost_minor) * qty * pieces_per_unit / sum(piece_delta)) FROM stock_movements
		WHERE (stock_movements.business_id, stock_movements.product_id) = (sale_lines.business_id, sale_lines.product_id)
			AND total_cost_minor > 0 AND stock_movements.created_at <= sales.created_at
	), (
		SELECT round(products.cost_minor::numeric * qty * pieces_per_unit / CASE products.sell_unit WHEN 'pack' THEN pack_size ELSE 1 END)
		FROM products WHERE (products.business_id, products.id) = (sale_lines.business_id, sale_lines.product_id)
	))
	WHEN is_used THEN (
		SELECT price_minor FROM trade_ins
		WHERE (trade_ins.business_id, trade_ins.stock_unit_id) = (sale_lines.business_id, sale_lines.stock_unit_id)
			AND trade_ins.created_at <= sales.created_at
		ORDER BY trade_ins.created_at DESC LIMIT 1
	)
	ELSE (
		SELECT stock_units.cost_minor FROM stock_units
		WHERE (stock_units.business_id, stock_units.id) = (sale_lines.business_id, sale_lines.stock_unit_id) AND source = 'purchase'
	)
END, 0)
FROM sales WHERE (sales.business_id, sales.id) = (sale_lines.business_id, sale_lines.sale_id);
--> statement-breakpoint
DROP INDEX deliveries_with_cost;
--> statement-breakpoint
ALTER TABLE "products" FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_units" FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_movements" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sale_lines" FORCE ROW LEVEL SECURITY;
ALTER TABLE "trade_ins" FORCE ROW LEVEL SECURITY;
ALTER TABLE "row_versions" FORCE ROW LEVEL SECURITY;
ALTER TABLE "delivery_totals" FORCE ROW LEVEL SECURITY;
ALTER TABLE "edit_times" FORCE ROW LEVEL SECURITY;
ALTER TABLE "price_changes" FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_transfers" FORCE ROW LEVEL SECURITY;
