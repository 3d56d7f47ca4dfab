-- A device that resends an operation gets its stored result, which now has documentSeq.
ALTER TABLE "operation_results" NO FORCE ROW LEVEL SECURITY;
UPDATE "operation_results"
SET "result" = (
	"result"::jsonb
	|| jsonb_build_object('documentSeq', substring("result" ->> 'documentNo' FROM '\d+$')::integer)
)::json
WHERE "result" ->> 'status' = 'applied';
ALTER TABLE "operation_results" FORCE ROW LEVEL SECURITY;
