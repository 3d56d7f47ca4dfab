ALTER TABLE `payments` ADD `credit_id` text;--> statement-breakpoint
CREATE INDEX `payments_credit` ON `payments` (`credit_id`,`method`,`amount_minor`,`branch_id`) WHERE credit_id is not null;--> statement-breakpoint
ALTER TABLE `sales` ADD `corrections` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `sales_total` ON `sales` (`total_minor`,`created_at`);--> statement-breakpoint
CREATE INDEX `sales_corrections` ON `sales` (`corrections`) WHERE corrections <> '[]';--> statement-breakpoint
CREATE INDEX `sale_lines_product` ON `sale_lines` (`product_id`,`sale_id`);--> statement-breakpoint
CREATE INDEX `rma_claims_sale` ON `rma_claims` (`sale_id`);
--> statement-breakpoint
UPDATE carts SET cart = json_set(cart, '$.credits', json('[]'));
--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
