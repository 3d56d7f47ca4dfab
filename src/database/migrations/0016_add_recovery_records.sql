CREATE TABLE `recovery_records` (
	`record_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`encrypted_record` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recovery_records_created_at` ON `recovery_records` (`created_at`);--> statement-breakpoint
CREATE TABLE `unverified_rows` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	PRIMARY KEY(`table_name`, `row_id`)
);
--> statement-breakpoint
ALTER TABLE `device_state` ADD `checkpoint` text;