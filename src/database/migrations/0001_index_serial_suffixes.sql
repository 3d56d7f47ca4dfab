CREATE INDEX `stock_units_serial_suffix` ON `stock_units` (substr(`serial`, -5));--> statement-breakpoint
CREATE INDEX `stock_units_secondary_serial_suffix` ON `stock_units` (substr(`secondary_serial`, -5));
