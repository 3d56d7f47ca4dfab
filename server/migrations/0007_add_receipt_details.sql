ALTER TABLE "businesses" ADD COLUMN "receipt_footer" text;--> statement-breakpoint
ALTER TABLE "branches" ADD COLUMN "phone" text;