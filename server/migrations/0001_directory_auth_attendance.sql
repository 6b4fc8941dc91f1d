CREATE TYPE "public"."attendance_type" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('staff', 'supervisor', 'warehouse', 'approver');--> statement-breakpoint
CREATE TABLE "attendance_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"type" "attendance_type" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"ssid" text,
	"bssid" text,
	"distance_m" double precision NOT NULL,
	"verified" boolean NOT NULL,
	"device_id" text NOT NULL,
	CONSTRAINT "attendance_one_record_a_turn" UNIQUE("user_id","seq"),
	CONSTRAINT "attendance_alternates" CHECK ("attendance_records"."seq" > 0 and ("attendance_records"."seq" % 2 = 1) = ("attendance_records"."type" = 'in'))
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"username_key" text PRIMARY KEY NOT NULL,
	"in_a_row" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"assignee_may_close" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer DEFAULT 150 NOT NULL,
	"allowed_ssids" text[] NOT NULL,
	"allowed_bssids" text[] DEFAULT '{}' NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "latitude_within_90" CHECK ("facilities"."lat" between -90 and 90),
	CONSTRAINT "longitude_within_180" CHECK ("facilities"."lng" between -180 and 180),
	CONSTRAINT "radius_above_0" CHECK ("facilities"."radius_m" > 0),
	CONSTRAINT "time_zone_like_europe_istanbul" CHECK (is_time_zone("facilities"."time_zone")),
	CONSTRAINT "bssids_of_six_octets" CHECK (are_bssids("facilities"."allowed_bssids"))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"critical_level" numeric(15, 3) NOT NULL,
	CONSTRAINT "products_code_unique" UNIQUE("code"),
	CONSTRAINT "critical_level_from_0" CHECK ("products"."critical_level" between 0 and 1e12)
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"supervisor_id" uuid,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"full_name" text NOT NULL,
	"roles" "user_role"[] NOT NULL,
	"unit_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"phone_for_signature" text,
	"signer_serial" text,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"facility_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_supervisor_id_users_id_fk" FOREIGN KEY ("supervisor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_parent_id_units_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warehouses" ADD CONSTRAINT "warehouses_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attendance_records_user_id_at_index" ON "attendance_records" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "units_supervisor_id_index" ON "units" USING btree ("supervisor_id");--> statement-breakpoint
CREATE INDEX "units_parent_id_index" ON "units" USING btree ("parent_id");--> statement-breakpoint
CREATE UNIQUE INDEX "username_unique_without_case" ON "users" USING btree (username_key("username"));--> statement-breakpoint
CREATE INDEX "users_unit_id_index" ON "users" USING btree ("unit_id");--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON attendance_records
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- The unit itself at depth 0, then each unit above it. A loop of parents ends the walk.
CREATE FUNCTION unit_chain(of_unit uuid) RETURNS TABLE (unit_id uuid, depth integer)
LANGUAGE sql STABLE ROWS 4
BEGIN ATOMIC
  WITH RECURSIVE chain AS (
    SELECT id, parent_id, 0 AS depth FROM units WHERE id = of_unit
    UNION ALL
    SELECT units.id, units.parent_id, chain.depth + 1 FROM units JOIN chain ON units.id = chain.parent_id
  ) CYCLE id SET looped USING walked
  SELECT id, depth FROM chain WHERE NOT looped;
END;
--> statement-breakpoint
-- A unit's named supervisor counts only while active and holding the role.
CREATE VIEW acting_supervisors AS
SELECT units.id AS unit_id, users.id AS user_id
FROM units JOIN users ON users.id = units.supervisor_id
WHERE users.active AND 'supervisor' = ANY (users.roles);
--> statement-breakpoint
CREATE FUNCTION unit_managers(of_unit uuid) RETURNS TABLE (user_id uuid, unit_id uuid, depth integer)
LANGUAGE sql STABLE ROWS 4
BEGIN ATOMIC
  SELECT acting.user_id, chain.unit_id, chain.depth
  FROM unit_chain(of_unit) AS chain JOIN acting_supervisors AS acting USING (unit_id);
END;
--> statement-breakpoint
-- In PL/pgSQL so that its plan is kept between calls: most lists begin with it.
CREATE FUNCTION managed_units(manager uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 4 AS $$
BEGIN
  RETURN QUERY
  WITH RECURSIVE managed (id) AS (
    SELECT unit_id FROM acting_supervisors WHERE user_id = manager
    UNION
    SELECT units.id FROM units JOIN managed ON units.parent_id = managed.id
  )
  SELECT id FROM managed;
END $$;
--> statement-breakpoint
-- Gives the person's id.
CREATE FUNCTION unlock_user(of_username text) RETURNS uuid LANGUAGE plpgsql AS $$
DECLARE
  person uuid := (SELECT id FROM users WHERE username_key(username) = username_key(of_username));
BEGIN
  IF person IS NULL THEN
    RAISE EXCEPTION 'There is no user named %', of_username;
  END IF;
  DELETE FROM sign_in_failures WHERE username_key = username_key(of_username);
  RETURN person;
END $$;
--> statement-breakpoint
CREATE FUNCTION set_password(of_username text, new_password text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  person uuid := unlock_user(of_username);
  composed text := normalize(coalesce(new_password, ''), NFC);
BEGIN
  IF length(composed) < 10 OR octet_length(composed) > 72 THEN
    RAISE EXCEPTION 'A password has at least 10 characters and at most 72 bytes';
  END IF;
  INSERT INTO passwords (user_id, hash) VALUES (person, crypt(composed, gen_salt('bf', 10)))
  ON CONFLICT (user_id) DO UPDATE SET hash = excluded.hash;
  DELETE FROM sessions WHERE user_id = person;
END $$;
--> statement-breakpoint
CREATE VIEW warehouse_keepers AS
SELECT warehouses.id AS warehouse_id, users.id AS user_id
FROM warehouses JOIN users USING (facility_id)
WHERE users.active AND 'warehouse' = ANY (users.roles);
--> statement-breakpoint
CREATE VIEW setup_problems (kind, name, problem) AS
SELECT 'user', username, 'has no password, so cannot sign in'
FROM users WHERE active AND NOT EXISTS (SELECT FROM passwords WHERE user_id = users.id)
UNION ALL
SELECT 'user', username, 'has no supervisor above them, so cannot ask for leave'
FROM users
WHERE active AND NOT EXISTS (SELECT FROM unit_managers(users.unit_id) WHERE user_id <> users.id)
UNION ALL
SELECT 'user', username, 'has no ' || needed.name || ', so cannot sign documents or approve leave'
FROM users, LATERAL (VALUES ('phone_for_signature', phone_for_signature), ('signer_serial', signer_serial))
  AS needed (name, value)
WHERE active AND roles && '{approver,supervisor}' AND coalesce(btrim(needed.value), '') = ''
UNION ALL
SELECT 'unit', name, 'has no active supervisor, and neither has any unit above it'
FROM units WHERE NOT EXISTS (SELECT FROM unit_managers(units.id))
UNION ALL
SELECT 'unit', units.name, 'is supervised by ' || username || ', who lacks the supervisor role'
FROM units JOIN users ON users.id = units.supervisor_id WHERE 'supervisor' <> ALL (roles)
UNION ALL
SELECT 'unit', name, 'is above itself: its parents form a loop'
FROM units WHERE id IN (SELECT unit_id FROM unit_chain(units.parent_id))
UNION ALL
SELECT 'facility', name, 'has no allowed SSID, so nobody can clock in there'
FROM facilities WHERE NOT EXISTS (SELECT FROM unnest(allowed_ssids) AS ssid WHERE ssid <> '')
UNION ALL
SELECT 'warehouse', name, 'has no keeper: nobody active at its facility holds the warehouse role'
FROM warehouses WHERE id NOT IN (SELECT warehouse_id FROM warehouse_keepers)
ORDER BY 1, 2, 3;
