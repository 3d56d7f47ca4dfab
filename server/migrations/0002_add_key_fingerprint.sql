CREATE TABLE "key_fingerprints" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "key_fingerprints_id_check" CHECK (id = 1)
);
