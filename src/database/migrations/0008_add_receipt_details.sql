CREATE TABLE `provisional_copies` (
	`document_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unfinished_print_jobs` (
	`job_key` text PRIMARY KEY NOT NULL,
	`request` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `branches` ADD `phone` text;--> statement-breakpoint
ALTER TABLE `businesses` ADD `receipt_footer` text;--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
