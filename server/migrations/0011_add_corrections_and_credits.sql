ALTER TABLE "payments" ADD COLUMN "credit_id" uuid;--> statement-breakpoint
ALTER TABLE "sales" ADD COLUMN "corrections" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
CREATE INDEX "payments_credit_id_idx" ON "payments" USING btree ("business_id","credit_id") WHERE "credit_id" is not null;--> statement-breakpoint
CREATE INDEX "sale_lines_stock_unit_id_idx" ON "sale_lines" USING btree ("business_id","stock_unit_id") WHERE "stock_unit_id" is not null;