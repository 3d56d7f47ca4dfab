DROP INDEX `stock_units_serial_suffix`;--> statement-breakpoint
DROP INDEX `stock_units_secondary_serial_suffix`;--> statement-breakpoint
CREATE INDEX `stock_units_serial_suffix` ON `stock_units` (substr(`serial`, -4));--> statement-breakpoint
CREATE INDEX `stock_units_secondary_serial_suffix` ON `stock_units` (substr(`secondary_serial`, -4));--> statement-breakpoint
-- Rewrites stored IMEIs as normalizeSerial does, unless another unit has the result. Ids stay.
CREATE TEMP TABLE imei_rewrites AS
WITH serials AS (
	SELECT serial FROM stock_units
	UNION SELECT secondary_serial FROM stock_units WHERE secondary_serial IS NOT NULL
), compacted AS (
	SELECT serial, replace(replace(replace(replace(
		iif(serial GLOB '*/[0-9][0-9]', substr(serial, 1, length(serial) - 3), serial),
		'-', ''), '–', ''), '/', ''), ':', '') AS compact_text
	FROM serials WHERE length(serial) > 15
), parsed AS (
	SELECT serial, substr(compact_text, -15) AS imei, substr(compact_text, 1, length(compact_text) - 15) AS label
	FROM compacted WHERE length(compact_text) >= 15
)
SELECT min(serial) AS written_serial, imei FROM parsed
WHERE imei NOT GLOB '*[^0-9]*'
	AND imei NOT IN (SELECT serial FROM serials)
	AND (label IN ('IMEI', 'IMEI1', 'IMEI2') OR label = '' AND (
		-- The Luhn sum. The text maps a digit to the digit sum of its double.
		SELECT sum(iif(value % 2, substr(imei, value, 1), substr('0246813579', substr(imei, value, 1) + 1, 1)))
		FROM json_each('[1,2,3,4,5,6,7,8,9,10,11,12,13,14,15]')
	) % 10 = 0)
GROUP BY imei;--> statement-breakpoint
UPDATE stock_units SET serial = imei FROM imei_rewrites WHERE serial = written_serial;--> statement-breakpoint
UPDATE stock_units SET secondary_serial = imei FROM imei_rewrites WHERE secondary_serial = written_serial;--> statement-breakpoint
DROP TABLE imei_rewrites;--> statement-breakpoint
-- The server has units that this device lacks, so its result may differ.
UPDATE device_state SET pull_cursor = 0;
