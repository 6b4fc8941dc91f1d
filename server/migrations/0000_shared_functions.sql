CREATE EXTENSION IF NOT EXISTS pgcrypto;
--> statement-breakpoint
-- Names that differ only in case or outer spaces share a key, whatever the database's locale.
-- A Turkish keyboard capitalizes i as İ, so all four i's count as one.
CREATE FUNCTION username_key(username text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN encode(sha256(convert_to(
  lower(translate(normalize(btrim(username), NFC), 'İIı', 'iii') COLLATE "und-x-icu"), 'UTF8')), 'hex');
--> statement-breakpoint
-- Abbreviations and offsets such as +03 are refused: they know nothing of daylight saving.
CREATE FUNCTION is_time_zone(zone text) RETURNS boolean
LANGUAGE sql STABLE STRICT
RETURN zone ~ '^(UTC$|[A-Z][a-z]+/)' AND EXISTS (SELECT FROM pg_timezone_names WHERE name = zone);
--> statement-breakpoint
CREATE FUNCTION are_bssids(bssids text[]) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT
RETURN NOT EXISTS (
  SELECT FROM unnest(bssids) AS bssid
  WHERE bssid IS NULL OR btrim(bssid) !~* '^[0-9a-f]{1,2}([:-][0-9a-f]{1,2}){5}$');
--> statement-breakpoint
-- For a BEFORE UPDATE OR DELETE OR TRUNCATE trigger on a table that is only ever added to.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % cannot be changed or deleted', TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END $$;
