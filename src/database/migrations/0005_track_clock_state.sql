ALTER TABLE `device_state` ADD `clock_status` text DEFAULT 'trusted' NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `last_server_time_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `last_device_time_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `last_server_time` text;--> statement-breakpoint
ALTER TABLE `rejected_operations` ADD `last_server_time` text;--> statement-breakpoint
UPDATE device_state SET
	clock_status = iif(abs(clock_offset_ms) > 600000, 'suspect', 'trusted'),
	last_device_time_ms = unixepoch(last_synced_at) * 1000,
	last_server_time_ms = unixepoch(last_synced_at) * 1000 - clock_offset_ms
WHERE last_synced_at IS NOT NULL;
