CREATE TABLE `__new_sale_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`product_id` text,
	`is_service` integer DEFAULT false NOT NULL,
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
INSERT INTO `__new_sale_lines`("id", "sale_id", "line_index", "product_id", "name_bn", "name_en", "brand", "variant", "stock_unit_id", "serial", "secondary_serial", "is_used", "sell_unit", "pieces_per_unit", "qty", "returned_qty", "list_price_minor", "unit_price_minor", "discount_minor", "total_minor", "vat_rate_pct", "vat_minor", "warranty_until", "warranty_terms_text", "has_conflict") SELECT "id", "sale_id", "line_index", "product_id", "name_bn", "name_en", "brand", "variant", "stock_unit_id", "serial", "secondary_serial", "is_used", "sell_unit", "pieces_per_unit", "qty", "returned_qty", "list_price_minor", "unit_price_minor", "discount_minor", "total_minor", "vat_rate_pct", "vat_minor", "warranty_until", "warranty_terms_text", "has_conflict" FROM `sale_lines`;--> statement-breakpoint
DROP TABLE `sale_lines`;--> statement-breakpoint
ALTER TABLE `__new_sale_lines` RENAME TO `sale_lines`;--> statement-breakpoint
CREATE INDEX `sale_lines_sale` ON `sale_lines` (`sale_id`);--> statement-breakpoint
CREATE INDEX `sale_lines_unit` ON `sale_lines` (`stock_unit_id`);--> statement-breakpoint
ALTER TABLE `products` ADD `is_service` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `businesses` ADD `reduction_limit_pct` real DEFAULT 10 NOT NULL;--> statement-breakpoint
UPDATE carts SET cart = json_set(cart, '$.lines', json((
	SELECT json_group_array(json_set(line.value, '$.isService', json('false')))
	FROM json_each(cart, '$.lines') AS line
)));--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
