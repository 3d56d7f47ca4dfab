-- A queued collection now names its plan. The rows of a rejected sale have been deleted, so its plan
-- comes from the changed keys of the sale's operation.
CREATE TEMP TABLE instalment_plans AS
SELECT id, emi_plan_id FROM instalments
UNION
SELECT instalment_key.value ->> 'rowId', plan_key.value ->> 'rowId'
FROM (
	SELECT changed_keys FROM outbox WHERE operation_type = 'sale.create'
	UNION ALL
	SELECT changed_keys FROM rejected_operations WHERE operation_type = 'sale.create'
) AS sale, json_each(sale.changed_keys) AS plan_key, json_each(sale.changed_keys) AS instalment_key
WHERE plan_key.value ->> 'tableName' = 'emiPlans' AND instalment_key.value ->> 'tableName' = 'instalments';
--> statement-breakpoint
-- The collection of an instalment of 0 moved no money. A pull restores a row that the server has.
DELETE FROM payments WHERE payment_type = 'collection' AND amount_minor = 0;
--> statement-breakpoint
DELETE FROM outbox WHERE operation_type = 'instalment.collect' AND payload ->> 'amountMinor' = 0;
--> statement-breakpoint
UPDATE outbox SET operation_type = 'collection.create', payload = json_set(
	json_remove(payload, '$.instalmentId'),
	'$.emiPlanIds', json_array((SELECT emi_plan_id FROM instalment_plans WHERE instalment_plans.id = payload ->> 'instalmentId'))
) WHERE operation_type = 'instalment.collect';
--> statement-breakpoint
DELETE FROM rejected_operations WHERE operation_type = 'instalment.collect' AND payload ->> 'amountMinor' = 0;
--> statement-breakpoint
UPDATE rejected_operations SET operation_type = 'collection.create', payload = json_set(
	json_remove(payload, '$.instalmentId'),
	'$.emiPlanIds', json_array((SELECT emi_plan_id FROM instalment_plans WHERE instalment_plans.id = payload ->> 'instalmentId'))
) WHERE operation_type = 'instalment.collect';
--> statement-breakpoint
DROP TABLE instalment_plans;
--> statement-breakpoint
-- An instalment that was recorded twice now lowers the balance twice, so the owner reviews it again.
UPDATE flagged_operations SET
	operation_type = 'collection.create',
	is_reviewed = is_reviewed AND reason <> 'instalment_already_paid'
WHERE operation_type = 'instalment.collect';
--> statement-breakpoint
DROP INDEX `payments_instalment`;
--> statement-breakpoint
ALTER TABLE `payments` RENAME COLUMN `instalment_id` TO `collection_id`;
--> statement-breakpoint
UPDATE payments SET collection_id = id WHERE payment_type = 'collection';
--> statement-breakpoint
CREATE INDEX `payments_collection` ON `payments` (`collection_id`) WHERE collection_id is not null;
--> statement-breakpoint
ALTER TABLE `customers` ADD `merged_into_id` text;
--> statement-breakpoint
CREATE INDEX `customers_merged` ON `customers` (`merged_into_id`) WHERE merged_into_id is not null;
--> statement-breakpoint
CREATE INDEX `sales_customer` ON `sales` (`customer_id`,`sale_date`,`created_at`) WHERE customer_id is not null;
--> statement-breakpoint
-- Customers with one phone merge into the oldest, as in the server's migration.
UPDATE customers SET merged_into_id = nullif((SELECT min(id) FROM customers AS oldest WHERE oldest.phone = customers.phone), id);
--> statement-breakpoint
UPDATE customers SET
	address = coalesce(address, (SELECT address FROM customers AS merged WHERE merged.merged_into_id = customers.id AND address IS NOT NULL ORDER BY id)),
	bin = coalesce(bin, (SELECT bin FROM customers AS merged WHERE merged.merged_into_id = customers.id AND bin IS NOT NULL ORDER BY id));
--> statement-breakpoint
UPDATE sales SET customer_id = customers.merged_into_id
FROM customers WHERE customers.id = sales.customer_id AND customers.merged_into_id IS NOT NULL;
--> statement-breakpoint
CREATE TABLE `__new_instalments` (
	`id` text PRIMARY KEY NOT NULL,
	`emi_plan_id` text NOT NULL,
	`instalment_index` integer NOT NULL,
	`due_date` text,
	`amount_minor` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_instalments`("id", "emi_plan_id", "instalment_index", "due_date", "amount_minor") SELECT "id", "emi_plan_id", "instalment_index", "due_date", "amount_minor" FROM `instalments`;
--> statement-breakpoint
DROP TABLE `instalments`;
--> statement-breakpoint
ALTER TABLE `__new_instalments` RENAME TO `instalments`;
--> statement-breakpoint
CREATE INDEX `instalments_plan` ON `instalments` (`emi_plan_id`,`instalment_index`);
--> statement-breakpoint
CREATE TABLE `__new_emi_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_type` text NOT NULL,
	`sale_id` text NOT NULL,
	`customer_id` text NOT NULL,
	`months` integer NOT NULL,
	`markup_pct` real NOT NULL,
	`down_minor` integer NOT NULL,
	`is_cancelled` integer NOT NULL,
	`balance_minor` integer NOT NULL,
	`next_due_date` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
-- A plan whose sale has not been downloaded yet comes back with the next pull.
INSERT INTO __new_emi_plans
SELECT
	emi_plans.id, 'emi', sale_id, sales.customer_id, months, markup_pct, down_minor, is_cancelled,
	iif(is_cancelled, 0, max(0,
		(SELECT coalesce(sum(amount_minor), 0) FROM instalments WHERE emi_plan_id = emi_plans.id)
		- (SELECT coalesce(sum(amount_minor), 0) FROM payments WHERE payments.sale_id = sales.id AND payment_type = 'collection')
	)),
	NULL, sales.created_at
FROM emi_plans JOIN sales ON sales.id = emi_plans.sale_id;
--> statement-breakpoint
DROP TABLE `emi_plans`;
--> statement-breakpoint
ALTER TABLE `__new_emi_plans` RENAME TO `emi_plans`;
--> statement-breakpoint
-- An instalment is unpaid if the later ones sum to less than the balance.
UPDATE emi_plans SET next_due_date = (
	SELECT min(due_date) FROM instalments
	WHERE emi_plan_id = emi_plans.id AND emi_plans.balance_minor > (
		SELECT coalesce(sum(amount_minor), 0) FROM instalments AS later
		WHERE later.emi_plan_id = emi_plans.id AND later.instalment_index > instalments.instalment_index
	)
);
--> statement-breakpoint
CREATE INDEX `emi_plans_sale` ON `emi_plans` (`sale_id`);
--> statement-breakpoint
CREATE INDEX `emi_plans_customer` ON `emi_plans` (`customer_id`,`balance_minor`);
--> statement-breakpoint
CREATE INDEX `emi_plans_open` ON `emi_plans` (`next_due_date`,`created_at`,`id`,`balance_minor`) WHERE balance_minor > 0;
--> statement-breakpoint
CREATE INDEX `emi_plans_closed` ON `emi_plans` (`created_at`,`id`) WHERE balance_minor = 0;
--> statement-breakpoint
UPDATE device_state SET pull_cursor = 0;
