CREATE TABLE `day_closes` (
	`id` text PRIMARY KEY NOT NULL,
	`branch_id` text NOT NULL,
	`staff_id` text NOT NULL,
	`previous_close_id` text,
	`is_recount` integer NOT NULL,
	`opening_minor` integer NOT NULL,
	`expected_minor` integer NOT NULL,
	`sale_count` integer NOT NULL,
	`counted_minor` integer NOT NULL,
	`retained_minor` integer NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`close_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `day_closes_branch` ON `day_closes` (`branch_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `day_closes_date` ON `day_closes` (`close_date`,`branch_id`);--> statement-breakpoint
CREATE TABLE `__new_businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`slug` text NOT NULL,
	`bin` text,
	`tin` text,
	`language` text NOT NULL,
	`receipt_footer` text,
	`reduction_limit_pct` real DEFAULT 10 NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_businesses`("id", "name", "slug", "bin", "tin", "language", "receipt_footer", "reduction_limit_pct", "created_at") SELECT "id", "name", "slug", "bin", "tin", "language", "receipt_footer", "reduction_limit_pct", "created_at" FROM `businesses`;--> statement-breakpoint
DROP TABLE `businesses`;--> statement-breakpoint
ALTER TABLE `__new_businesses` RENAME TO `businesses`;--> statement-breakpoint
-- An all-zero BIN meant that the shop is not registered. Issued documents keep theirs.
UPDATE businesses SET bin = NULL, tin = nullif(tin, '000000000000') WHERE bin = '0000000000000';--> statement-breakpoint
UPDATE outbox SET payload = json_set(payload, '$.changes.bin', NULL)
WHERE operation_type = 'business.update' AND json_extract(payload, '$.changes.bin') = '0000000000000';--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(payload, '$.changes.bin', NULL)
WHERE operation_type = 'business.update' AND json_extract(payload, '$.changes.bin') = '0000000000000';--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
