CREATE TABLE `delivery_totals` (
	`id` text PRIMARY KEY NOT NULL,
	`piece_count` integer NOT NULL,
	`total_cost_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`sell_unit` text NOT NULL,
	`previous_price_minor` integer NOT NULL,
	`price_minor` integer NOT NULL,
	`staff_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `price_changes_product` ON `price_changes` (`product_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `stock_transfers` (
	`id` text PRIMARY KEY NOT NULL,
	`source_branch_id` text NOT NULL,
	`target_branch_id` text NOT NULL,
	`items` text NOT NULL,
	`staff_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_transfers_time` ON `stock_transfers` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `edit_times` (
	`id` text PRIMARY KEY NOT NULL,
	`times_by_field_name` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `bulk_stocks` ADD `counted_at` text;--> statement-breakpoint
ALTER TABLE `products` ADD `low_stock_threshold` integer DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE `stock_movements` ADD `counted_piece_count` integer;--> statement-breakpoint
ALTER TABLE `unit_events` ADD `previous_fields` text;--> statement-breakpoint
ALTER TABLE `sale_lines` ADD `cost_minor` integer;--> statement-breakpoint
CREATE INDEX `stock_units_in_stock` ON `stock_units` (`branch_id`,`cost_minor`) WHERE status = 'in_stock';--> statement-breakpoint
-- A queued adjustment becomes the count that the user entered: its difference plus the stock before it.
UPDATE outbox SET payload = json_set(json_remove(payload, '$.pieceDelta'), '$.countedPieceCount', max(0, (payload ->> 'pieceDelta') + (
	SELECT coalesce(sum(piece_delta), 0) FROM stock_movements
	WHERE product_id = outbox.payload ->> 'productId' AND branch_id = outbox.payload ->> 'branchId'
		AND stock_movements.created_at <= outbox.created_at
		AND stock_movements.id NOT IN (
			SELECT changed_key.value ->> 'rowId' FROM outbox AS later, json_each(later.changed_keys) AS changed_key
			WHERE later.queue_index >= outbox.queue_index
			UNION SELECT changed_key.value ->> 'rowId' FROM rejected_operations AS later, json_each(later.changed_keys) AS changed_key
			WHERE later.queue_index >= outbox.queue_index
		)
))) WHERE operation_type = 'stock.adjustBulk';--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(json_remove(payload, '$.pieceDelta'), '$.countedPieceCount', max(0, (payload ->> 'pieceDelta') + (
	SELECT coalesce(sum(piece_delta), 0) FROM stock_movements
	WHERE product_id = rejected_operations.payload ->> 'productId' AND branch_id = rejected_operations.payload ->> 'branchId'
		AND stock_movements.created_at <= rejected_operations.created_at
		AND stock_movements.id NOT IN (
			SELECT changed_key.value ->> 'rowId' FROM outbox AS later, json_each(later.changed_keys) AS changed_key
			WHERE later.queue_index >= rejected_operations.queue_index
			UNION SELECT changed_key.value ->> 'rowId' FROM rejected_operations AS later, json_each(later.changed_keys) AS changed_key
			WHERE later.queue_index >= rejected_operations.queue_index
		)
))) WHERE operation_type = 'stock.adjustBulk';--> statement-breakpoint
CREATE INDEX deliveries_with_cost ON stock_movements (product_id, created_at) WHERE total_cost_minor > 0;--> statement-breakpoint
INSERT INTO delivery_totals (id, piece_count, total_cost_minor)
SELECT product_id, sum(piece_delta), sum(total_cost_minor) FROM stock_movements WHERE total_cost_minor > 0 GROUP BY product_id;--> statement-breakpoint
-- A trade-in replaces a unit's cost, so an earlier sale of that unit as new has none.
UPDATE sale_lines SET cost_minor = nullif(CASE
	WHEN stock_unit_id IS NULL THEN coalesce((
		SELECT round(1.0 * sum(total_cost_minor) * qty * pieces_per_unit / sum(piece_delta))
		FROM stock_movements INDEXED BY deliveries_with_cost
		WHERE stock_movements.product_id = sale_lines.product_id AND total_cost_minor > 0 AND stock_movements.created_at <= sales.created_at
	), (
		SELECT round(1.0 * products.cost_minor * qty * pieces_per_unit / iif(products.sell_unit = 'pack', pack_size, 1))
		FROM products WHERE products.id = sale_lines.product_id
	))
	WHEN is_used THEN (
		SELECT price_minor FROM trade_ins
		WHERE trade_ins.stock_unit_id = sale_lines.stock_unit_id AND trade_ins.created_at <= sales.created_at
		ORDER BY trade_ins.created_at DESC LIMIT 1
	)
	ELSE (SELECT stock_units.cost_minor FROM stock_units WHERE stock_units.id = stock_unit_id AND source = 'purchase')
END, 0)
FROM sales WHERE sales.id = sale_lines.sale_id;--> statement-breakpoint
DROP INDEX deliveries_with_cost;--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
