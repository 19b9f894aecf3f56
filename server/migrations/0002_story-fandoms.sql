ALTER TABLE "sync_record" ADD COLUMN "fandoms" json;--> statement-breakpoint
-- JSON operators refuse the escapes of U+0000 and of lone surrogates anywhere in their input.
UPDATE "sync_record"
SET "fandoms" = regexp_replace("record"::text, '\\u(0000|d[89a-f][0-9a-f]{2})', '\\ufffd', 'g')::json #> '{metadata,value,fandoms}'
WHERE "type" = 'story';
