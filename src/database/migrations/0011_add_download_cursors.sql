ALTER TABLE `device_state` ADD `selling_cursor` text DEFAULT 'businesses';--> statement-breakpoint
ALTER TABLE `device_state` ADD `restricted_cursor` text;--> statement-breakpoint
ALTER TABLE `device_state` ADD `history_cursor` integer;--> statement-breakpoint
ALTER TABLE `device_state` ADD `withheld_field_groups` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `pending_field_groups` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
-- A device that has completed a download already holds what selling needs.
UPDATE device_state SET selling_cursor = NULL WHERE last_synced_at IS NOT NULL;
