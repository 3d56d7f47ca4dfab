-- The later migrations of this release convert the payloads. All run before the first sync.
UPDATE outbox SET payload_version = 2;
--> statement-breakpoint
UPDATE rejected_operations SET payload_version = 2;
