CREATE TABLE `approvals` (
	`id` text PRIMARY KEY NOT NULL,
	`operation_type` text NOT NULL,
	`reference_id` text,
	`staff_id` text NOT NULL,
	`approver_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `approvals_reference` ON `approvals` (`reference_id`);--> statement-breakpoint
ALTER TABLE `businesses` ADD `requires_reduction_approval` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `approver_id` text;--> statement-breakpoint
ALTER TABLE `rejected_operations` ADD `approver_id` text;--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
