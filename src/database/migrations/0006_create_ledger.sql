-- The payments table becomes the money ledger. Each added row gets the id that the server's
-- migration and the handlers give it, so that a pull replaces it and nothing counts twice.
CREATE TEMP TABLE stored_operations AS
SELECT id, operation_type, payload, author_id, created_at, changed_keys FROM outbox
UNION ALL
SELECT id, operation_type, payload, author_id, created_at, changed_keys FROM rejected_operations;
--> statement-breakpoint
CREATE TABLE `__new_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`payment_type` text NOT NULL,
	`reference_id` text,
	`sale_id` text,
	`instalment_id` text,
	`reversed_payment_id` text,
	`payment_index` integer NOT NULL,
	`branch_id` text NOT NULL,
	`staff_id` text,
	`method` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`trx_id` text,
	`note` text,
	`created_at` text NOT NULL,
	`payment_date` text NOT NULL,
	`reconciled` integer NOT NULL,
	`has_conflict` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO __new_payments (
	id, payment_type, reference_id, sale_id, instalment_id, payment_index, branch_id, staff_id,
	method, amount_minor, trx_id, created_at, payment_date, reconciled, has_conflict
)
SELECT
	payments.id, iif(payments.instalment_id IS NULL, 'sale', 'collection'),
	coalesce(payments.sale_id, instalments.emi_plan_id), coalesce(payments.sale_id, emi_plans.sale_id),
	payments.instalment_id, payments.payment_index, payments.branch_id, sales.staff_id,
	payments.method, payments.amount_minor, payments.trx_id, payments.created_at,
	payments.payment_date, payments.reconciled, payments.has_conflict
FROM payments
LEFT JOIN sales ON sales.id = payments.sale_id
LEFT JOIN instalments ON instalments.id = payments.instalment_id
LEFT JOIN emi_plans ON emi_plans.id = instalments.emi_plan_id;
--> statement-breakpoint
-- A void that is not queued and restocked nothing has no stored time, so it takes its payment's.
WITH void_events AS (
	SELECT reference_id AS sale_id, staff_id, created_at FROM stock_movements WHERE movement_type = 'sale_voided'
	UNION ALL
	SELECT reference_id, staff_id, created_at FROM unit_events WHERE event_type = 'sale_voided'
	UNION ALL
	SELECT payload ->> 'saleId', author_id, created_at FROM outbox WHERE operation_type = 'sale.void'
), voids AS (
	SELECT sale_id, staff_id, min(created_at) AS created_at FROM void_events GROUP BY sale_id
)
INSERT INTO __new_payments (
	id, payment_type, reference_id, sale_id, reversed_payment_id, payment_index, branch_id, staff_id,
	method, amount_minor, note, created_at, payment_date, reconciled, has_conflict
)
SELECT
	substr(reversed.id, 1, 14) || '6' || substr(reversed.id, 16), 'void', reversed.sale_id,
	reversed.sale_id, reversed.id, reversed.payment_index, reversed.branch_id, voids.staff_id,
	reversed.method, -reversed.amount_minor, sales.void_reason,
	coalesce(voids.created_at, reversed.created_at),
	date(coalesce(voids.created_at, reversed.created_at), '+6 hours'), false, false
FROM payments
JOIN __new_payments AS reversed ON reversed.id = payments.id
LEFT JOIN sales ON sales.id = reversed.sale_id
LEFT JOIN voids ON voids.sale_id = reversed.sale_id
WHERE payments.voided AND payments.method <> 'emi' AND payments.amount_minor > 0;
--> statement-breakpoint
INSERT INTO __new_payments (
	id, payment_type, reference_id, sale_id, payment_index, branch_id, staff_id, method,
	amount_minor, created_at, payment_date, reconciled, has_conflict
)
SELECT
	id, 'refund', id, sale_id, 0, branch_id, staff_id, refund_method,
	-refund_minor, created_at, issue_date, false, false
FROM credit_notes WHERE refund_minor > 0
UNION ALL
SELECT
	id, 'trade_in_payout', id, NULL, 0, branch_id, staff_id, payout_method,
	-price_minor, created_at, trade_in_date, false, false
FROM trade_ins;
--> statement-breakpoint
DROP TABLE `payments`;
--> statement-breakpoint
ALTER TABLE `__new_payments` RENAME TO `payments`;
--> statement-breakpoint
CREATE INDEX `payments_sale` ON `payments` (`sale_id`);
--> statement-breakpoint
CREATE INDEX `payments_instalment` ON `payments` (`instalment_id`);
--> statement-breakpoint
CREATE INDEX `payments_reversed_payment` ON `payments` (`reversed_payment_id`) WHERE reversed_payment_id is not null;
--> statement-breakpoint
CREATE INDEX `payments_trx_id` ON `payments` (`trx_id`);
--> statement-breakpoint
CREATE INDEX `payments_date` ON `payments` (`payment_date`,`branch_id`);
--> statement-breakpoint
-- A void, return or collection now states its money. The rows of a rejected sale have been deleted,
-- so their amounts come from its payload, in the order of its changed keys.
CREATE TEMP TABLE stored_sale_rows AS
SELECT
	changed_key.value ->> 'rowId' AS id,
	row_number() OVER (
		PARTITION BY operation.id, changed_key.value ->> 'tableName' ORDER BY changed_key.key
	) - 1 AS row_index,
	changed_key.value ->> 'tableName' AS table_name,
	operation.payload
FROM stored_operations AS operation, json_each(operation.changed_keys) AS changed_key
WHERE operation.operation_type = 'sale.create' AND operation.payload ->> 'id' NOT IN (SELECT id FROM sales);
--> statement-breakpoint
WITH deleted_instalments AS (
	SELECT
		id, row_index, payload ->> '$.emiTenure.months' AS months,
		CAST(round(
			(SELECT sum(value ->> 'amountMinor') FROM json_each(payload, '$.payments') WHERE value ->> 'method' = 'emi')
			* (100 + (payload ->> '$.emiTenure.markupPct')) / 100.0
		) AS integer) AS financed_minor
	FROM stored_sale_rows WHERE table_name = 'instalments'
), all_instalments AS (
	SELECT id, amount_minor FROM instalments
	UNION ALL
	SELECT id, iif(
		row_index < months - 1,
		financed_minor / (months * 100) * 100,
		financed_minor - financed_minor / (months * 100) * 100 * (months - 1)
	) FROM deleted_instalments
)
UPDATE stored_operations SET payload = json_set(
	payload, '$.amountMinor',
	(SELECT amount_minor FROM all_instalments WHERE id = stored_operations.payload ->> 'instalmentId')
) WHERE operation_type = 'instalment.collect';
--> statement-breakpoint
-- A void's changed keys name the payments that the device paid back.
CREATE TEMP TABLE voided_payments AS
WITH all_payments AS (
	SELECT id, method, amount_minor FROM payments
	UNION ALL
	SELECT id, payload -> 'payments' -> row_index ->> 'method', payload -> 'payments' -> row_index ->> 'amountMinor'
	FROM stored_sale_rows WHERE table_name = 'payments'
	UNION ALL
	SELECT payload ->> 'id', payload ->> '$.tender.method', payload ->> 'amountMinor'
	FROM stored_operations WHERE operation_type = 'instalment.collect'
)
SELECT DISTINCT operation.id AS operation_id, payment.id, payment.method, payment.amount_minor
FROM stored_operations AS operation, json_each(operation.changed_keys) AS changed_key
CROSS JOIN all_payments AS payment ON payment.id = changed_key.value ->> 'rowId'
WHERE operation.operation_type = 'sale.void' AND changed_key.value ->> 'tableName' = 'payments'
	AND payment.method <> 'emi' AND payment.amount_minor > 0;
--> statement-breakpoint
UPDATE stored_operations SET
	payload = json_set(
		payload,
		'$.branchId', coalesce(
			(SELECT branch_id FROM sales WHERE id = stored_operations.payload ->> 'saleId'),
			(SELECT sale.payload ->> 'branchId' FROM stored_sale_rows AS sale WHERE id = stored_operations.payload ->> 'saleId')
		),
		'$.payments', json((
			SELECT json_group_array(json_object('id', id, 'method', method, 'amountMinor', amount_minor))
			FROM voided_payments WHERE operation_id = stored_operations.id
		))
	),
	changed_keys = (
		SELECT json_group_array(json(changed_key)) FROM (
			SELECT value AS changed_key FROM json_each(stored_operations.changed_keys)
			UNION ALL
			SELECT json_object('tableName', 'payments', 'rowId', substr(id, 1, 14) || '6' || substr(id, 16))
			FROM voided_payments WHERE operation_id = stored_operations.id
		)
	)
WHERE operation_type = 'sale.void';
--> statement-breakpoint
-- A rejected return has no credit note, so its refund is the price paid for its lines.
CREATE TEMP TABLE stored_refunds AS
WITH deleted_lines AS (
	SELECT
		id,
		(payload -> 'lines' -> row_index ->> 'unitPriceMinor')
			* (SELECT total(value ->> 'amountMinor') FROM json_each(payload, '$.payments'))
			/ (SELECT total((value ->> 'unitPriceMinor') * (value ->> 'qty')) FROM json_each(payload, '$.lines'))
			AS paid_per_unit
	FROM stored_sale_rows WHERE table_name = 'saleLines'
)
SELECT operation.id AS operation_id, coalesce(
	(SELECT refund_minor FROM credit_notes WHERE id = operation.payload ->> 'id'),
	operation.payload ->> 'emiRefundMinor',
	(
		SELECT CAST(total(round((line.value ->> 'qty') * coalesce(
			(SELECT 1.0 * total_minor / qty FROM sale_lines WHERE id = line.value ->> 'saleLineId'),
			(SELECT paid_per_unit FROM deleted_lines WHERE id = line.value ->> 'saleLineId')
		))) AS integer)
		FROM json_each(operation.payload, '$.lines') AS line
	)
) AS amount_minor
FROM stored_operations AS operation WHERE operation.operation_type = 'sale.return';
--> statement-breakpoint
UPDATE stored_operations SET payload = json_set(
	json_remove(payload, '$.refundMethod', '$.emiRefundMinor'),
	'$.refunds', json((
		SELECT json_group_array(json_object('method', stored_operations.payload ->> 'refundMethod', 'amountMinor', amount_minor))
		FROM stored_refunds WHERE operation_id = stored_operations.id AND amount_minor > 0
	))
) WHERE operation_type = 'sale.return';
--> statement-breakpoint
UPDATE stored_operations SET payload = json_set(payload, '$.heldUnitIds', json((
	SELECT json_group_array(value ->> 'rowId') FROM json_each(stored_operations.changed_keys)
	WHERE value ->> 'tableName' = 'stockUnits'
))) WHERE operation_type IN ('sale.void', 'sale.return');
--> statement-breakpoint
UPDATE stored_operations
SET changed_keys = json_insert(changed_keys, '$[#]', json_object('tableName', 'payments', 'rowId', payload ->> 'id'))
WHERE operation_type IN ('sale.return', 'tradeIn.create');
--> statement-breakpoint
UPDATE outbox SET payload = converted.payload, changed_keys = converted.changed_keys
FROM stored_operations AS converted WHERE converted.id = outbox.id;
--> statement-breakpoint
UPDATE rejected_operations SET payload = converted.payload, changed_keys = converted.changed_keys
FROM stored_operations AS converted WHERE converted.id = rejected_operations.id;
--> statement-breakpoint
DROP TABLE stored_operations;
--> statement-breakpoint
DROP TABLE stored_sale_rows;
--> statement-breakpoint
DROP TABLE voided_payments;
--> statement-breakpoint
DROP TABLE stored_refunds;
--> statement-breakpoint
ALTER TABLE `credit_notes` DROP COLUMN `refund_minor`;
--> statement-breakpoint
ALTER TABLE `credit_notes` DROP COLUMN `refund_method`;
--> statement-breakpoint
ALTER TABLE `flagged_operations` ADD `amount_minor` integer;
--> statement-breakpoint
ALTER TABLE `flagged_operations` ADD `items` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
UPDATE flagged_operations SET
	reference_id = (SELECT sale_id FROM credit_notes WHERE id = flagged_operations.reference_id),
	reason = iif(reason = 'emi_plan_cancelled', 'refund_too_small', reason)
WHERE operation_type = 'sale.return';
--> statement-breakpoint
-- The server now stores these operations, which had already moved money or goods.
INSERT INTO outbox (queue_index, id, operation_type, payload_version, payload, author_id, created_at, changed_keys)
SELECT queue_index, id, operation_type, payload_version, payload, author_id, created_at, changed_keys
FROM rejected_operations
WHERE operation_type IN (
	'sale.void', 'sale.return', 'instalment.collect', 'tradeIn.create', 'rma.create', 'rma.transition',
	'stock.receiveUnits', 'stock.receiveBulk'
) AND reason IN (
	'sale_voided', 'sale_has_return', 'void_period_ended', 'return_exceeds_sale', 'missing_reference',
	'serial_already_sold', 'unit_not_with_customer', 'invalid_claim_transition'
);
--> statement-breakpoint
DELETE FROM rejected_operations WHERE id IN (SELECT id FROM outbox);
--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
