ALTER TABLE "rma_claims" ALTER COLUMN "stock_unit_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "rma_claims" ALTER COLUMN "sale_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD COLUMN "claim_id" uuid;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "sale_line_id" uuid;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "piece_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "device_serial" text;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "customer_name" text;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "customer_phone" text;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "charge_minor" bigint;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD COLUMN "charge_sale_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "trade_ins" ADD COLUMN "product_id" uuid;--> statement-breakpoint
ALTER TABLE "trade_ins" ADD COLUMN "resale_price_minor" bigint;--> statement-breakpoint
ALTER TABLE "trade_ins" ADD COLUMN "resale_warranty_months" integer;--> statement-breakpoint
CREATE INDEX "rma_claims_replacement_unit_id_idx" ON "rma_claims" USING btree ("business_id","replacement_unit_id") WHERE "replacement_unit_id" is not null;--> statement-breakpoint
CREATE INDEX "rma_claims_device_serial_idx" ON "rma_claims" USING btree ("business_id","device_serial") WHERE "device_serial" is not null;--> statement-breakpoint
-- Forced row-level security would hide every row from this migration.
ALTER TABLE "trade_ins" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_units" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "unit_events" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" NO FORCE ROW LEVEL SECURITY;
ALTER TABLE "sale_lines" NO FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
UPDATE trade_ins SET product_id = unit.product_id, resale_price_minor = unit.resale_price_minor, resale_warranty_months = unit.resale_warranty_months
FROM stock_units AS unit WHERE unit.id = trade_ins.stock_unit_id AND unit.business_id = trade_ins.business_id;
--> statement-breakpoint
-- A unit has the values of its latest trade-in only.
UPDATE trade_ins SET resale_price_minor = NULL, resale_warranty_months = NULL
WHERE id IS DISTINCT FROM (
	SELECT reference_id FROM unit_events AS intake
	WHERE intake.stock_unit_id = trade_ins.stock_unit_id AND intake.business_id = trade_ins.business_id AND intake.event_type = 'traded_in'
	ORDER BY intake.event_index DESC LIMIT 1
);
--> statement-breakpoint
-- Those of an earlier trade-in are on the line that resold the unit.
UPDATE trade_ins SET product_id = line.product_id, resale_price_minor = line.list_price_minor,
	resale_warranty_months = coalesce((extract(year FROM line.warranty_until) - extract(year FROM sale.sale_date)) * 12 + extract(month FROM line.warranty_until) - extract(month FROM sale.sale_date), 0)
FROM unit_events AS resale
JOIN sales AS sale ON sale.id = resale.reference_id AND sale.business_id = resale.business_id
JOIN sale_lines AS line ON line.sale_id = sale.id AND line.business_id = sale.business_id AND line.stock_unit_id = resale.stock_unit_id
WHERE trade_ins.resale_price_minor IS NULL AND line.is_used AND resale.event_type = 'sold'
	AND resale.stock_unit_id = trade_ins.stock_unit_id AND resale.business_id = trade_ins.business_id
	AND trade_ins.id = (
		SELECT reference_id FROM unit_events AS intake
		WHERE intake.stock_unit_id = resale.stock_unit_id AND intake.business_id = resale.business_id AND intake.event_type = 'traded_in' AND intake.event_index < resale.event_index
		ORDER BY intake.event_index DESC LIMIT 1
	);
--> statement-breakpoint
ALTER TABLE "trade_ins" FORCE ROW LEVEL SECURITY;
ALTER TABLE "stock_units" FORCE ROW LEVEL SECURITY;
ALTER TABLE "unit_events" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sales" FORCE ROW LEVEL SECURITY;
ALTER TABLE "sale_lines" FORCE ROW LEVEL SECURITY;
