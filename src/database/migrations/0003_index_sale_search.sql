CREATE INDEX `sales_seq` ON `sales` (`seq`);--> statement-breakpoint
CREATE INDEX `sales_provisional_no` ON `sales` (`provisional_no`);--> statement-breakpoint
CREATE INDEX `sales_customer_search` ON `sales` (`customer_name`,`customer_phone`,`created_at`);