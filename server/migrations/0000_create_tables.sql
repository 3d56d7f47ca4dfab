CREATE TABLE "device_sign_ins" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	CONSTRAINT "device_sign_ins_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "device_sign_ins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "devices" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_number" integer NOT NULL,
	"branch_id" uuid NOT NULL,
	"last_synced_at" timestamp(3) with time zone,
	CONSTRAINT "devices_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "former_roles" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"roles" text[] NOT NULL,
	CONSTRAINT "former_roles_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "former_roles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gateway_credentials" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"gateway" text NOT NULL,
	"encrypted_credentials" "bytea" NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "gateway_credentials_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "gateway_credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"staff_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "businesses" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"bin" text NOT NULL,
	"tin" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "businesses_slug_unique" UNIQUE("slug"),
	CONSTRAINT "businesses_id_check" CHECK (id = business_id)
);
--> statement-breakpoint
ALTER TABLE "businesses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_businesses" (
	"business_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deleted_businesses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bulk_stocks" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"qty" bigint NOT NULL,
	CONSTRAINT "bulk_stocks_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "bulk_stocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"catalog_item_id" text,
	"name_bn" text NOT NULL,
	"name_en" text NOT NULL,
	"category" text NOT NULL,
	"brand" text,
	"model" text,
	"variant" text,
	"barcode" text,
	"serialized" boolean NOT NULL,
	"sell_unit" text NOT NULL,
	"pack_size" integer NOT NULL,
	"price_minor" bigint NOT NULL,
	"alternate_unit_price_minor" bigint,
	"cost_minor" bigint NOT NULL,
	"vat_rate_pct" numeric(5, 2) NOT NULL,
	"warranty_months" integer NOT NULL,
	"warranty_terms_text" text NOT NULL,
	"specs" json NOT NULL,
	"photo_urls" text[] NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"is_archived" boolean NOT NULL,
	CONSTRAINT "products_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"movement_type" text NOT NULL,
	"piece_delta" integer NOT NULL,
	"reference_id" uuid,
	"note" text,
	"total_cost_minor" bigint,
	"staff_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_movements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_units" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"serial" text NOT NULL,
	"secondary_serial" text,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"supplier" text,
	"cost_minor" bigint NOT NULL,
	"resale_price_minor" bigint,
	"resale_warranty_months" integer,
	"received_at" timestamp(3) with time zone NOT NULL,
	"current_sale_id" uuid,
	"current_sale_line_id" uuid,
	"warranty_until" date,
	CONSTRAINT "stock_units_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_units" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "unit_events" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stock_unit_id" uuid NOT NULL,
	"event_index" integer NOT NULL,
	"event_type" text NOT NULL,
	"reference_id" uuid,
	"note" text,
	"staff_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "unit_events_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "unit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "emi_plans" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"months" integer NOT NULL,
	"markup_pct" numeric(5, 2) NOT NULL,
	"down_minor" bigint NOT NULL,
	"is_cancelled" boolean NOT NULL,
	CONSTRAINT "emi_plans_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "emi_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "emi_tenures" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"months" integer NOT NULL,
	"markup_pct" numeric(5, 2) NOT NULL,
	"is_archived" boolean NOT NULL,
	CONSTRAINT "emi_tenures_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "emi_tenures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "instalments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"emi_plan_id" uuid NOT NULL,
	"instalment_index" integer NOT NULL,
	"due_date" date NOT NULL,
	"amount_minor" bigint NOT NULL,
	"paid_at" timestamp(3) with time zone,
	CONSTRAINT "instalments_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "instalments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sale_id" uuid,
	"instalment_id" uuid,
	"payment_index" integer NOT NULL,
	"branch_id" uuid NOT NULL,
	"method" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"trx_id" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"payment_date" date NOT NULL,
	"reconciled" boolean NOT NULL,
	"has_conflict" boolean NOT NULL,
	"voided" boolean NOT NULL,
	CONSTRAINT "payments_pkey" PRIMARY KEY("business_id","id"),
	CONSTRAINT "payments_parent_check" CHECK (num_nonnulls(sale_id, instalment_id) = 1),
	CONSTRAINT "payments_amount_check" CHECK (amount_minor >= 0)
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credit_note_lines" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"credit_note_id" uuid NOT NULL,
	"sale_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"is_faulty" boolean NOT NULL,
	"total_minor" bigint NOT NULL,
	"vat_minor" bigint NOT NULL,
	CONSTRAINT "credit_note_lines_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "credit_note_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credit_notes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"fiscal_year" text NOT NULL,
	"seq" integer,
	"credit_note_no" text,
	"provisional_no" text NOT NULL,
	"seller" json NOT NULL,
	"reason" text NOT NULL,
	"total_minor" bigint NOT NULL,
	"vat_minor" bigint NOT NULL,
	"refund_minor" bigint NOT NULL,
	"refund_method" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"issue_date" date NOT NULL,
	CONSTRAINT "credit_notes_pkey" PRIMARY KEY("business_id","id"),
	CONSTRAINT "credit_notes_number_check" CHECK ((seq is null) = (credit_note_no is null))
);
--> statement-breakpoint
ALTER TABLE "credit_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sale_lines" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"name_bn" text NOT NULL,
	"name_en" text NOT NULL,
	"brand" text,
	"variant" text,
	"stock_unit_id" uuid,
	"serial" text,
	"secondary_serial" text,
	"is_used" boolean NOT NULL,
	"sell_unit" text NOT NULL,
	"pieces_per_unit" integer NOT NULL,
	"qty" integer NOT NULL,
	"returned_qty" integer NOT NULL,
	"list_price_minor" bigint NOT NULL,
	"unit_price_minor" bigint NOT NULL,
	"discount_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"vat_rate_pct" numeric(5, 2) NOT NULL,
	"vat_minor" bigint NOT NULL,
	"warranty_until" date,
	"warranty_terms_text" text NOT NULL,
	"has_conflict" boolean NOT NULL,
	CONSTRAINT "sale_lines_pkey" PRIMARY KEY("business_id","id"),
	CONSTRAINT "sale_lines_qty_check" CHECK (qty > 0 and returned_qty between 0 and qty)
);
--> statement-breakpoint
ALTER TABLE "sale_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sales" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"fiscal_year" text NOT NULL,
	"seq" integer,
	"receipt_no" text,
	"provisional_no" text NOT NULL,
	"seller" json NOT NULL,
	"customer_id" uuid,
	"customer_name" text,
	"customer_phone" text,
	"customer_address" text,
	"customer_bin" text,
	"subtotal_minor" bigint NOT NULL,
	"discount_minor" bigint NOT NULL,
	"vat_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"cash_tendered_minor" bigint,
	"created_at" timestamp(3) with time zone NOT NULL,
	"sale_date" date NOT NULL,
	"sync_state" text NOT NULL,
	"conflict_reason" text,
	"voided" boolean NOT NULL,
	"void_reason" text,
	CONSTRAINT "sales_pkey" PRIMARY KEY("business_id","id"),
	CONSTRAINT "sales_total_check" CHECK (total_minor = subtotal_minor - discount_minor and total_minor >= 0),
	CONSTRAINT "sales_number_check" CHECK ((seq is null) = (receipt_no is null))
);
--> statement-breakpoint
ALTER TABLE "sales" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rma_claims" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stock_unit_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"fault" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"history" json NOT NULL,
	"is_paid_repair" boolean NOT NULL,
	"replacement_unit_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "rma_claims_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "rma_claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seller_identities" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"encrypted_nid" "bytea" NOT NULL,
	"nid_photo_id" uuid NOT NULL,
	CONSTRAINT "seller_identities_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "seller_identities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seller_verifications" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"verified_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "seller_verifications_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "seller_verifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "trade_ins" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stock_unit_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"seller_name" text NOT NULL,
	"seller_phone" text NOT NULL,
	"phone_verified" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"grade" text NOT NULL,
	"price_minor" bigint NOT NULL,
	"payout_method" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"trade_in_date" date NOT NULL,
	CONSTRAINT "trade_ins_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "trade_ins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "branches" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"address" text NOT NULL,
	"wallet_qr_payload" text,
	"wallet_b_qr_payload" text,
	CONSTRAINT "branches_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "branches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"address" text,
	"bin" text,
	CONSTRAINT "customers_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "flagged_operations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"operation_type" text NOT NULL,
	"reason" text NOT NULL,
	"detail" text,
	"reference_id" uuid,
	"staff_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"is_reviewed" boolean NOT NULL,
	CONSTRAINT "flagged_operations_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "flagged_operations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staff" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"roles" text[] NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "staff_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "staff" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"series_prefix" text NOT NULL,
	"last_seq" integer NOT NULL,
	CONSTRAINT "document_counters_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "document_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "operation_results" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "operation_results_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "operation_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "row_versions" (
	"business_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "row_versions_pkey" PRIMARY KEY("business_id","table_name","row_id")
);
--> statement-breakpoint
ALTER TABLE "row_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photo_contents" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"encrypted_jpeg" "bytea" NOT NULL,
	CONSTRAINT "photo_contents_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "photo_contents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"photo_type" text NOT NULL,
	CONSTRAINT "photos_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "statement_contents" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"rows" json NOT NULL,
	CONSTRAINT "statement_contents_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "statement_contents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "statements" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"provider" text NOT NULL,
	"file_name" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"row_count" integer NOT NULL,
	"total_minor" bigint NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "statements_pkey" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "statements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "device_sign_ins" ADD CONSTRAINT "device_sign_ins_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_sign_ins" ADD CONSTRAINT "device_sign_ins_device_id_fkey" FOREIGN KEY ("business_id","device_id") REFERENCES "public"."devices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_sign_ins" ADD CONSTRAINT "device_sign_ins_staff_id_fkey" FOREIGN KEY ("business_id","staff_id") REFERENCES "public"."staff"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_branch_id_fkey" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_roles" ADD CONSTRAINT "former_roles_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gateway_credentials" ADD CONSTRAINT "gateway_credentials_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_fkey" FOREIGN KEY ("business_id","staff_id") REFERENCES "public"."staff"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_fkey" FOREIGN KEY ("business_id","device_id") REFERENCES "public"."devices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bulk_stocks" ADD CONSTRAINT "bulk_stocks_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_units" ADD CONSTRAINT "stock_units_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_units" ADD CONSTRAINT "stock_units_product_id_fkey" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_units" ADD CONSTRAINT "stock_units_current_sale_id_fkey" FOREIGN KEY ("business_id","current_sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_events" ADD CONSTRAINT "unit_events_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_events" ADD CONSTRAINT "unit_events_stock_unit_id_fkey" FOREIGN KEY ("business_id","stock_unit_id") REFERENCES "public"."stock_units"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emi_plans" ADD CONSTRAINT "emi_plans_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emi_plans" ADD CONSTRAINT "emi_plans_sale_id_fkey" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emi_tenures" ADD CONSTRAINT "emi_tenures_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instalments" ADD CONSTRAINT "instalments_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instalments" ADD CONSTRAINT "instalments_emi_plan_id_fkey" FOREIGN KEY ("business_id","emi_plan_id") REFERENCES "public"."emi_plans"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_sale_id_fkey" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_instalment_id_fkey" FOREIGN KEY ("business_id","instalment_id") REFERENCES "public"."instalments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_credit_note_id_fkey" FOREIGN KEY ("business_id","credit_note_id") REFERENCES "public"."credit_notes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_sale_line_id_fkey" FOREIGN KEY ("business_id","sale_line_id") REFERENCES "public"."sale_lines"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_sale_id_fkey" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_sale_id_fkey" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD CONSTRAINT "rma_claims_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD CONSTRAINT "rma_claims_stock_unit_id_fkey" FOREIGN KEY ("business_id","stock_unit_id") REFERENCES "public"."stock_units"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rma_claims" ADD CONSTRAINT "rma_claims_sale_id_fkey" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seller_identities" ADD CONSTRAINT "seller_identities_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seller_verifications" ADD CONSTRAINT "seller_verifications_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_ins" ADD CONSTRAINT "trade_ins_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_ins" ADD CONSTRAINT "trade_ins_stock_unit_id_fkey" FOREIGN KEY ("business_id","stock_unit_id") REFERENCES "public"."stock_units"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flagged_operations" ADD CONSTRAINT "flagged_operations_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_counters" ADD CONSTRAINT "document_counters_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operation_results" ADD CONSTRAINT "operation_results_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_versions" ADD CONSTRAINT "row_versions_business_id_businesses_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_contents" ADD CONSTRAINT "photo_contents_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_contents" ADD CONSTRAINT "statement_contents_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_business_id_fkey" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_sign_ins_device_id_idx" ON "device_sign_ins" USING btree ("business_id","device_id") WHERE "device_id" is not null;--> statement-breakpoint
CREATE INDEX "device_sign_ins_staff_id_idx" ON "device_sign_ins" USING btree ("business_id","staff_id") WHERE "staff_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "devices_device_number_idx" ON "devices" USING btree ("business_id","device_number") WHERE "device_number" is not null;--> statement-breakpoint
CREATE INDEX "devices_branch_id_idx" ON "devices" USING btree ("business_id","branch_id") WHERE "branch_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_idx" ON "sessions" USING btree ("business_id","token_hash") WHERE "token_hash" is not null;--> statement-breakpoint
CREATE INDEX "sessions_staff_id_idx" ON "sessions" USING btree ("business_id","staff_id") WHERE "staff_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_device_id_idx" ON "sessions" USING btree ("business_id","device_id") WHERE "device_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stock_units_serial_idx" ON "stock_units" USING btree ("business_id","serial") WHERE "serial" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stock_units_secondary_serial_idx" ON "stock_units" USING btree ("business_id","secondary_serial") WHERE "secondary_serial" is not null;--> statement-breakpoint
CREATE INDEX "stock_units_product_id_idx" ON "stock_units" USING btree ("business_id","product_id") WHERE "product_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_units_current_sale_id_idx" ON "stock_units" USING btree ("business_id","current_sale_id") WHERE "current_sale_id" is not null;--> statement-breakpoint
CREATE INDEX "unit_events_stock_unit_id_idx" ON "unit_events" USING btree ("business_id","stock_unit_id") WHERE "stock_unit_id" is not null;--> statement-breakpoint
CREATE INDEX "emi_plans_sale_id_idx" ON "emi_plans" USING btree ("business_id","sale_id") WHERE "sale_id" is not null;--> statement-breakpoint
CREATE INDEX "instalments_emi_plan_id_idx" ON "instalments" USING btree ("business_id","emi_plan_id") WHERE "emi_plan_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_trx_id_idx" ON "payments" USING btree ("business_id","trx_id") WHERE "trx_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_sale_id_idx" ON "payments" USING btree ("business_id","sale_id") WHERE "sale_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_instalment_id_idx" ON "payments" USING btree ("business_id","instalment_id") WHERE "instalment_id" is not null;--> statement-breakpoint
CREATE INDEX "credit_note_lines_credit_note_id_idx" ON "credit_note_lines" USING btree ("business_id","credit_note_id") WHERE "credit_note_id" is not null;--> statement-breakpoint
CREATE INDEX "credit_note_lines_sale_line_id_idx" ON "credit_note_lines" USING btree ("business_id","sale_line_id") WHERE "sale_line_id" is not null;--> statement-breakpoint
CREATE INDEX "credit_notes_branch_id_idx" ON "credit_notes" USING btree ("business_id","branch_id") WHERE "branch_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "credit_notes_credit_note_no_idx" ON "credit_notes" USING btree ("business_id","credit_note_no") WHERE "credit_note_no" is not null;--> statement-breakpoint
CREATE INDEX "credit_notes_sale_id_idx" ON "credit_notes" USING btree ("business_id","sale_id") WHERE "sale_id" is not null;--> statement-breakpoint
CREATE INDEX "sale_lines_sale_id_idx" ON "sale_lines" USING btree ("business_id","sale_id") WHERE "sale_id" is not null;--> statement-breakpoint
CREATE INDEX "sales_branch_id_idx" ON "sales" USING btree ("business_id","branch_id") WHERE "branch_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sales_receipt_no_idx" ON "sales" USING btree ("business_id","receipt_no") WHERE "receipt_no" is not null;--> statement-breakpoint
CREATE INDEX "rma_claims_stock_unit_id_idx" ON "rma_claims" USING btree ("business_id","stock_unit_id") WHERE "stock_unit_id" is not null;--> statement-breakpoint
CREATE INDEX "rma_claims_sale_id_idx" ON "rma_claims" USING btree ("business_id","sale_id") WHERE "sale_id" is not null;--> statement-breakpoint
CREATE INDEX "trade_ins_stock_unit_id_idx" ON "trade_ins" USING btree ("business_id","stock_unit_id") WHERE "stock_unit_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "branches_code_idx" ON "branches" USING btree ("business_id","code") WHERE "code" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "staff_email_idx" ON "staff" USING btree ("business_id","email") WHERE "email" is not null;--> statement-breakpoint
CREATE INDEX "staff_sign_in_idx" ON "staff" USING btree ("email");--> statement-breakpoint
CREATE INDEX "one_time_codes_expires_at_idx" ON "one_time_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "request_counters_expires_at_idx" ON "request_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_tokens_expires_at_idx" ON "sign_in_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "row_versions_version_idx" ON "row_versions" USING btree ("business_id","version");--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "device_sign_ins" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "devices" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "former_roles" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "gateway_credentials" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "businesses" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "deleted_businesses" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "bulk_stocks" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "products" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "stock_movements" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "stock_units" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "unit_events" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "emi_plans" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "emi_tenures" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "instalments" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "payments" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "credit_note_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "credit_notes" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sale_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sales" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "rma_claims" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "seller_identities" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "seller_verifications" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "trade_ins" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "branches" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customers" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "flagged_operations" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "staff" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "sign_in_lookup" ON "staff" AS PERMISSIVE FOR SELECT TO public USING (email = nullif(current_setting('torit.staff_email', true), ''));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "document_counters" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "operation_results" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "row_versions" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "photo_contents" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "photos" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "statement_contents" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "statements" AS PERMISSIVE FOR ALL TO public USING (business_id = (select nullif(current_setting('torit.business_id', true), '')::uuid));