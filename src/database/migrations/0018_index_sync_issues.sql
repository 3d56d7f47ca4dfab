CREATE INDEX `bulk_stocks_negative` ON `bulk_stocks` (`qty`,`id`) WHERE qty < 0;--> statement-breakpoint
CREATE INDEX `flagged_operations_review` ON `flagged_operations` (`is_reviewed`,`created_at`);