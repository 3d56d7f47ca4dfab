ALTER TABLE stock_units NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
-- Rewrites stored IMEIs as normalizeSerial does, unless another unit has the result. Ids stay.
CREATE TABLE imei_rewrites AS
WITH serials AS (
	SELECT business_id, serial FROM stock_units
	UNION SELECT business_id, secondary_serial FROM stock_units WHERE secondary_serial IS NOT NULL
), parsed AS (
	SELECT business_id, serial, captures[1] AS label, captures[2] AS imei
	FROM serials, regexp_match(
		translate(regexp_replace(serial, '/[0-9]{2}$', ''), '-–/:', ''),
		'^(IMEI[12]?)?([0-9]{15})$'
	) AS captures
	WHERE length(serial) > 15
)
SELECT business_id, min(serial COLLATE "C") COLLATE "default" AS written_serial, imei FROM parsed
WHERE imei IS NOT NULL
	AND NOT EXISTS (
		SELECT FROM serials WHERE serials.business_id = parsed.business_id AND serials.serial = parsed.imei
	)
	AND (label IS NOT NULL OR (
		-- The Luhn sum. translate maps a digit to the digit sum of its double.
		SELECT sum(substr(
			CASE WHEN digit_index % 2 = 1 THEN imei ELSE translate(imei, '0123456789', '0246813579') END,
			digit_index, 1
		)::integer)
		FROM generate_series(1, 15) AS digit_index
	) % 10 = 0)
GROUP BY business_id, imei;--> statement-breakpoint
UPDATE stock_units SET serial = imei FROM imei_rewrites
WHERE stock_units.business_id = imei_rewrites.business_id AND serial = written_serial;--> statement-breakpoint
UPDATE stock_units SET secondary_serial = imei FROM imei_rewrites
WHERE stock_units.business_id = imei_rewrites.business_id AND secondary_serial = written_serial;--> statement-breakpoint
DROP TABLE imei_rewrites;--> statement-breakpoint
ALTER TABLE stock_units FORCE ROW LEVEL SECURITY;
