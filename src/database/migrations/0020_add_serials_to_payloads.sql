-- A unit's id alone can name another unit on the server once a serial has been corrected.
UPDATE outbox SET payload = json_set(payload, '$.serial', unit.serial)
FROM stock_units AS unit
WHERE operation_type IN ('stock.writeOffUnit', 'stock.restockUnit', 'rma.create')
	AND unit.id = payload ->> 'stockUnitId';--> statement-breakpoint
UPDATE outbox SET payload = json_set(payload, '$.replacementSerial', unit.serial)
FROM stock_units AS unit
WHERE operation_type = 'rma.transition' AND unit.id = payload ->> 'replacementUnitId';--> statement-breakpoint
UPDATE outbox SET payload = json_set(payload, '$.unitReplacements', json((
	SELECT json_group_array(json_patch(replacement.value, json_object('serial', unit.serial)))
	FROM json_each(outbox.payload, '$.unitReplacements') AS replacement
	LEFT JOIN stock_units AS unit ON unit.id = replacement.value ->> 'stockUnitId'
))) WHERE operation_type = 'sale.resolve';--> statement-breakpoint
UPDATE outbox SET payload = json_set(payload, '$.heldSerials', json((
	SELECT json_group_array(unit.serial)
	FROM json_each(outbox.payload, '$.heldUnitIds') AS held_unit_id
	JOIN stock_units AS unit ON unit.id = held_unit_id.value
))) WHERE operation_type IN ('sale.void', 'sale.return');--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(payload, '$.serial', unit.serial)
FROM stock_units AS unit
WHERE operation_type IN ('stock.writeOffUnit', 'stock.restockUnit', 'rma.create')
	AND unit.id = payload ->> 'stockUnitId';--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(payload, '$.replacementSerial', unit.serial)
FROM stock_units AS unit
WHERE operation_type = 'rma.transition' AND unit.id = payload ->> 'replacementUnitId';--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(payload, '$.unitReplacements', json((
	SELECT json_group_array(json_patch(replacement.value, json_object('serial', unit.serial)))
	FROM json_each(rejected_operations.payload, '$.unitReplacements') AS replacement
	LEFT JOIN stock_units AS unit ON unit.id = replacement.value ->> 'stockUnitId'
))) WHERE operation_type = 'sale.resolve';--> statement-breakpoint
UPDATE rejected_operations SET payload = json_set(payload, '$.heldSerials', json((
	SELECT json_group_array(unit.serial)
	FROM json_each(rejected_operations.payload, '$.heldUnitIds') AS held_unit_id
	JOIN stock_units AS unit ON unit.id = held_unit_id.value
))) WHERE operation_type IN ('sale.void', 'sale.return');
