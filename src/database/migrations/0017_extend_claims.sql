CREATE TABLE `__new_rma_claims` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_unit_id` text,
	`sale_id` text,
	`sale_line_id` text,
	`piece_count` integer DEFAULT 1 NOT NULL,
	`device_name` text,
	`device_serial` text,
	`customer_name` text,
	`customer_phone` text,
	`branch_id` text NOT NULL,
	`fault` text NOT NULL,
	`photo_ids` text NOT NULL,
	`status` text NOT NULL,
	`history` text NOT NULL,
	`is_paid_repair` integer NOT NULL,
	`replacement_unit_id` text,
	`charge_minor` integer,
	`charge_sale_ids` text DEFAULT '[]' NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_rma_claims`("id", "stock_unit_id", "sale_id", "branch_id", "fault", "photo_ids", "status", "history", "is_paid_repair", "replacement_unit_id", "created_at") SELECT "id", "stock_unit_id", "sale_id", "branch_id", "fault", "photo_ids", "status", "history", "is_paid_repair", "replacement_unit_id", "created_at" FROM `rma_claims`;--> statement-breakpoint
DROP TABLE `rma_claims`;--> statement-breakpoint
ALTER TABLE `__new_rma_claims` RENAME TO `rma_claims`;--> statement-breakpoint
CREATE INDEX `rma_claims_unit` ON `rma_claims` (`stock_unit_id`);--> statement-breakpoint
CREATE INDEX `rma_claims_sale` ON `rma_claims` (`sale_id`);--> statement-breakpoint
CREATE INDEX `rma_claims_branch` ON `rma_claims` (`branch_id`,`status`);--> statement-breakpoint
CREATE INDEX `rma_claims_replacement` ON `rma_claims` (`replacement_unit_id`);--> statement-breakpoint
CREATE INDEX `rma_claims_device` ON `rma_claims` (`device_serial`);--> statement-breakpoint
CREATE INDEX `rma_claims_unpaid` ON `rma_claims` (`branch_id`,`created_at`) WHERE charge_minor > 0 and charge_sale_ids = '[]';--> statement-breakpoint
ALTER TABLE `sale_lines` ADD `claim_id` text;--> statement-breakpoint
ALTER TABLE `trade_ins` ADD `product_id` text;--> statement-breakpoint
ALTER TABLE `trade_ins` ADD `resale_price_minor` integer;--> statement-breakpoint
ALTER TABLE `trade_ins` ADD `resale_warranty_months` integer;--> statement-breakpoint
UPDATE trade_ins SET product_id = unit.product_id, resale_price_minor = unit.resale_price_minor, resale_warranty_months = unit.resale_warranty_months
FROM stock_units AS unit WHERE unit.id = trade_ins.stock_unit_id;
--> statement-breakpoint
-- A unit has the values of its latest trade-in only.
UPDATE trade_ins SET resale_price_minor = NULL, resale_warranty_months = NULL
WHERE id IS NOT (
	SELECT reference_id FROM unit_events AS intake
	WHERE intake.stock_unit_id = trade_ins.stock_unit_id AND intake.event_type = 'traded_in'
	ORDER BY intake.event_index DESC LIMIT 1
);
--> statement-breakpoint
-- Those of an earlier trade-in are on the line that resold the unit.
UPDATE trade_ins SET product_id = line.product_id, resale_price_minor = line.list_price_minor,
	resale_warranty_months = coalesce((strftime('%Y', line.warranty_until) - strftime('%Y', sale.sale_date)) * 12 + strftime('%m', line.warranty_until) - strftime('%m', sale.sale_date), 0)
FROM unit_events AS resale
JOIN sales AS sale ON sale.id = resale.reference_id
JOIN sale_lines AS line ON line.sale_id = sale.id AND line.stock_unit_id = resale.stock_unit_id
WHERE trade_ins.resale_price_minor IS NULL AND line.is_used AND resale.event_type = 'sold'
	AND resale.stock_unit_id = trade_ins.stock_unit_id
	AND trade_ins.id = (
		SELECT reference_id FROM unit_events AS intake
		WHERE intake.stock_unit_id = resale.stock_unit_id AND intake.event_type = 'traded_in' AND intake.event_index < resale.event_index
		ORDER BY intake.event_index DESC LIMIT 1
	);
--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
