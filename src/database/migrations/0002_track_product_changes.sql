CREATE TABLE `product_changes` (
	`version` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`product_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `product_changes_productId_unique` ON `product_changes` (`product_id`);--> statement-breakpoint
INSERT INTO `product_changes` (`product_id`) SELECT `id` FROM `products`;--> statement-breakpoint
CREATE TRIGGER `products_track_insert` AFTER INSERT ON `products` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = new.`id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`id`);
END;--> statement-breakpoint
CREATE TRIGGER `products_track_update` AFTER UPDATE ON `products` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = new.`id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`id`);
END;--> statement-breakpoint
CREATE TRIGGER `products_track_delete` AFTER DELETE ON `products` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = old.`id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (old.`id`);
END;--> statement-breakpoint
CREATE TRIGGER `bulk_stocks_track_insert` AFTER INSERT ON `bulk_stocks` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = new.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`product_id`);
END;--> statement-breakpoint
CREATE TRIGGER `bulk_stocks_track_update` AFTER UPDATE ON `bulk_stocks` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = new.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`product_id`);
END;--> statement-breakpoint
CREATE TRIGGER `bulk_stocks_track_delete` AFTER DELETE ON `bulk_stocks` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = old.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (old.`product_id`);
END;--> statement-breakpoint
CREATE TRIGGER `stock_units_track_insert` AFTER INSERT ON `stock_units` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = new.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`product_id`);
END;--> statement-breakpoint
CREATE TRIGGER `stock_units_track_update` AFTER UPDATE ON `stock_units` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = old.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (old.`product_id`);
	DELETE FROM `product_changes` WHERE `product_id` = new.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (new.`product_id`);
END;--> statement-breakpoint
CREATE TRIGGER `stock_units_track_delete` AFTER DELETE ON `stock_units` BEGIN
	DELETE FROM `product_changes` WHERE `product_id` = old.`product_id`;
	INSERT INTO `product_changes` (`product_id`) VALUES (old.`product_id`);
END;
