CREATE TABLE `emi_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`months` integer NOT NULL,
	`markup_pct` real NOT NULL,
	`down_minor` integer NOT NULL,
	`is_cancelled` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `emi_plans_sale` ON `emi_plans` (`sale_id`);--> statement-breakpoint
CREATE TABLE `emi_tenures` (
	`id` text PRIMARY KEY NOT NULL,
	`months` integer NOT NULL,
	`markup_pct` real NOT NULL,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `instalments` (
	`id` text PRIMARY KEY NOT NULL,
	`emi_plan_id` text NOT NULL,
	`instalment_index` integer NOT NULL,
	`due_date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`paid_at` text
);
--> statement-breakpoint
CREATE INDEX `instalments_plan` ON `instalments` (`emi_plan_id`,`instalment_index`);--> statement-breakpoint
CREATE TABLE `bulk_stocks` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`qty` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bulk_stocks_product` ON `bulk_stocks` (`product_id`,`branch_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`catalog_item_id` text,
	`name_bn` text NOT NULL,
	`name_en` text NOT NULL,
	`category` text NOT NULL,
	`brand` text,
	`model` text,
	`variant` text,
	`barcode` text,
	`serialized` integer NOT NULL,
	`sell_unit` text NOT NULL,
	`pack_size` integer NOT NULL,
	`price_minor` integer NOT NULL,
	`alternate_unit_price_minor` integer,
	`cost_minor` integer NOT NULL,
	`vat_rate_pct` real NOT NULL,
	`warranty_months` integer NOT NULL,
	`warranty_terms_text` text NOT NULL,
	`specs` text NOT NULL,
	`photo_urls` text NOT NULL,
	`photo_ids` text NOT NULL,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `products_barcode` ON `products` (`barcode`);--> statement-breakpoint
CREATE INDEX `products_model` ON `products` (`model`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`movement_type` text NOT NULL,
	`piece_delta` integer NOT NULL,
	`reference_id` text,
	`note` text,
	`total_cost_minor` integer,
	`staff_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_movements_product` ON `stock_movements` (`product_id`,`branch_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `stock_units` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`serial` text NOT NULL,
	`secondary_serial` text,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`supplier` text,
	`cost_minor` integer NOT NULL,
	`resale_price_minor` integer,
	`resale_warranty_months` integer,
	`received_at` text NOT NULL,
	`current_sale_id` text,
	`current_sale_line_id` text,
	`warranty_until` text
);
--> statement-breakpoint
CREATE INDEX `stock_units_product` ON `stock_units` (`product_id`,`branch_id`,`status`,`received_at`);--> statement-breakpoint
CREATE INDEX `stock_units_serial` ON `stock_units` (`serial`);--> statement-breakpoint
CREATE INDEX `stock_units_secondary_serial` ON `stock_units` (`secondary_serial`);--> statement-breakpoint
CREATE INDEX `stock_units_current_sale` ON `stock_units` (`current_sale_id`);--> statement-breakpoint
CREATE TABLE `unit_events` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_unit_id` text NOT NULL,
	`event_index` integer NOT NULL,
	`event_type` text NOT NULL,
	`reference_id` text,
	`note` text,
	`staff_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `unit_events_unit` ON `unit_events` (`stock_unit_id`,`event_index`);--> statement-breakpoint
CREATE TABLE `carts` (
	`id` text PRIMARY KEY NOT NULL,
	`branch_id` text NOT NULL,
	`cart` text NOT NULL,
	`held_at` text
);
--> statement-breakpoint
CREATE TABLE `catalog_items` (
	`id` text PRIMARY KEY NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`photo_type` text NOT NULL,
	`is_uploaded` integer NOT NULL,
	`jpeg` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_is_uploaded` ON `photos` (`is_uploaded`);--> statement-breakpoint
CREATE TABLE `printed_documents` (
	`document_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `provisional_counters` (
	`series_prefix` text PRIMARY KEY NOT NULL,
	`last_seq` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `credit_note_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`credit_note_id` text NOT NULL,
	`sale_line_id` text NOT NULL,
	`qty` integer NOT NULL,
	`is_faulty` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_note_lines_credit_note` ON `credit_note_lines` (`credit_note_id`);--> statement-breakpoint
CREATE TABLE `credit_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`fiscal_year` text NOT NULL,
	`seq` integer,
	`credit_note_no` text,
	`provisional_no` text NOT NULL,
	`seller` text NOT NULL,
	`reason` text NOT NULL,
	`total_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`refund_minor` integer NOT NULL,
	`refund_method` text NOT NULL,
	`created_at` text NOT NULL,
	`issue_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_notes_sale` ON `credit_notes` (`sale_id`);--> statement-breakpoint
CREATE INDEX `credit_notes_date` ON `credit_notes` (`issue_date`,`branch_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text,
	`instalment_id` text,
	`payment_index` integer NOT NULL,
	`branch_id` text NOT NULL,
	`method` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`trx_id` text,
	`created_at` text NOT NULL,
	`payment_date` text NOT NULL,
	`reconciled` integer NOT NULL,
	`has_conflict` integer NOT NULL,
	`voided` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_sale` ON `payments` (`sale_id`);--> statement-breakpoint
CREATE INDEX `payments_instalment` ON `payments` (`instalment_id`);--> statement-breakpoint
CREATE INDEX `payments_trx_id` ON `payments` (`trx_id`);--> statement-breakpoint
CREATE INDEX `payments_date` ON `payments` (`payment_date`,`branch_id`);--> statement-breakpoint
CREATE TABLE `sale_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`product_id` text NOT NULL,
	`name_bn` text NOT NULL,
	`name_en` text NOT NULL,
	`brand` text,
	`variant` text,
	`stock_unit_id` text,
	`serial` text,
	`secondary_serial` text,
	`is_used` integer NOT NULL,
	`sell_unit` text NOT NULL,
	`pieces_per_unit` integer NOT NULL,
	`qty` integer NOT NULL,
	`returned_qty` integer NOT NULL,
	`list_price_minor` integer NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`discount_minor` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`vat_rate_pct` real NOT NULL,
	`vat_minor` integer NOT NULL,
	`warranty_until` text,
	`warranty_terms_text` text NOT NULL,
	`has_conflict` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sale_lines_sale` ON `sale_lines` (`sale_id`);--> statement-breakpoint
CREATE INDEX `sale_lines_unit` ON `sale_lines` (`stock_unit_id`);--> statement-breakpoint
CREATE TABLE `sales` (
	`id` text PRIMARY KEY NOT NULL,
	`branch_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`fiscal_year` text NOT NULL,
	`seq` integer,
	`receipt_no` text,
	`provisional_no` text NOT NULL,
	`seller` text NOT NULL,
	`customer_id` text,
	`customer_name` text,
	`customer_phone` text,
	`customer_address` text,
	`customer_bin` text,
	`subtotal_minor` integer NOT NULL,
	`discount_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`cash_tendered_minor` integer,
	`created_at` text NOT NULL,
	`sale_date` text NOT NULL,
	`sync_state` text NOT NULL,
	`conflict_reason` text,
	`voided` integer NOT NULL,
	`void_reason` text
);
--> statement-breakpoint
CREATE INDEX `sales_branch_date` ON `sales` (`branch_id`,`sale_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `sales_date` ON `sales` (`sale_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `sales_receipt_no` ON `sales` (`receipt_no`);--> statement-breakpoint
CREATE INDEX `sales_sync_state` ON `sales` (`sync_state`);--> statement-breakpoint
CREATE TABLE `rma_claims` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_unit_id` text NOT NULL,
	`sale_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`fault` text NOT NULL,
	`photo_ids` text NOT NULL,
	`status` text NOT NULL,
	`history` text NOT NULL,
	`is_paid_repair` integer NOT NULL,
	`replacement_unit_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rma_claims_unit` ON `rma_claims` (`stock_unit_id`);--> statement-breakpoint
CREATE INDEX `rma_claims_branch` ON `rma_claims` (`branch_id`,`status`);--> statement-breakpoint
CREATE TABLE `trade_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_unit_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`seller_name` text NOT NULL,
	`seller_phone` text NOT NULL,
	`phone_verified` text NOT NULL,
	`photo_ids` text NOT NULL,
	`grade` text NOT NULL,
	`price_minor` integer NOT NULL,
	`payout_method` text NOT NULL,
	`created_at` text NOT NULL,
	`trade_in_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trade_ins_unit` ON `trade_ins` (`stock_unit_id`);--> statement-breakpoint
CREATE INDEX `trade_ins_date` ON `trade_ins` (`trade_in_date`,`branch_id`);--> statement-breakpoint
CREATE TABLE `branches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`address` text NOT NULL,
	`wallet_qr_payload` text,
	`wallet_b_qr_payload` text
);
--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`slug` text NOT NULL,
	`bin` text NOT NULL,
	`tin` text NOT NULL,
	`language` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`address` text,
	`bin` text
);
--> statement-breakpoint
CREATE INDEX `customers_name` ON `customers` (`name`);--> statement-breakpoint
CREATE INDEX `customers_phone` ON `customers` (`phone`);--> statement-breakpoint
CREATE TABLE `flagged_operations` (
	`id` text PRIMARY KEY NOT NULL,
	`operation_type` text NOT NULL,
	`reason` text NOT NULL,
	`detail` text,
	`reference_id` text,
	`staff_id` text NOT NULL,
	`created_at` text NOT NULL,
	`is_reviewed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staff` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`roles` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`device_number` integer,
	`pull_cursor` integer DEFAULT 0 NOT NULL,
	`last_synced_at` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`queue_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`operation_type` text NOT NULL,
	`payload_version` integer NOT NULL,
	`payload` text NOT NULL,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL,
	`changed_keys` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE TABLE `rejected_operations` (
	`queue_index` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`operation_type` text NOT NULL,
	`payload_version` integer NOT NULL,
	`payload` text NOT NULL,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL,
	`changed_keys` text NOT NULL,
	`reason` text NOT NULL,
	`detail` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rejected_operations_id_unique` ON `rejected_operations` (`id`);