CREATE TYPE "public"."plan_status" AS ENUM('draft', 'finalized');--> statement-breakpoint
CREATE TYPE "public"."shift_kind" AS ENUM('shift', 'off', 'leave');--> statement-breakpoint
CREATE TYPE "public"."shift_source" AS ENUM('manual', 'attendance');--> statement-breakpoint
CREATE TABLE "shift_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" "shift_kind" NOT NULL,
	"start" time,
	"end" time,
	"source" "shift_source" DEFAULT 'manual' NOT NULL,
	"typed" jsonb,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"transferred_by" uuid,
	CONSTRAINT "one_row_a_person_and_date" UNIQUE("user_id","date"),
	CONSTRAINT "only_shifts_have_times" CHECK (num_nonnulls("shift_days"."start", "shift_days"."end") = case "shift_days"."kind" when 'shift' then 2 else 0 end),
	CONSTRAINT "only_transfers_have_instants" CHECK (num_nonnulls("shift_days"."starts_at", "shift_days"."ends_at", "shift_days"."transferred_by") = case "shift_days"."source" when 'attendance' then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "shift_notes" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"noted_by" uuid NOT NULL,
	CONSTRAINT "shift_notes_plan_id_user_id_date_pk" PRIMARY KEY("plan_id","user_id","date")
);
--> statement-breakpoint
CREATE TABLE "shift_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"month" text NOT NULL,
	"status" "plan_status" DEFAULT 'draft' NOT NULL,
	"finalized_by" uuid,
	"finalized_by_name" text,
	"finalized_at" timestamp (3) with time zone,
	CONSTRAINT "one_plan_a_month" UNIQUE("unit_id","month"),
	CONSTRAINT "month_like_2027_01" CHECK ("shift_plans"."month" ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'),
	CONSTRAINT "finalized_by_someone" CHECK (num_nonnulls("shift_plans"."finalized_by", "shift_plans"."finalized_at") = case "shift_plans"."status" when 'finalized' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "shift_snapshots" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" "shift_kind" NOT NULL,
	"start" time,
	"end" time,
	"source" "shift_source" DEFAULT 'manual' NOT NULL,
	"typed" jsonb,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"length_ms" bigint NOT NULL,
	"approved_leave" boolean NOT NULL,
	"transferred_by" text,
	"first_in" timestamp (3) with time zone,
	"last_out" timestamp (3) with time zone,
	"in_time" time,
	"out_time" time,
	"late" boolean NOT NULL,
	"early_leave" boolean NOT NULL,
	"absent" boolean NOT NULL,
	"missing_out" boolean NOT NULL,
	"mismatched" boolean NOT NULL,
	"extra_work" jsonb NOT NULL,
	"note" text,
	"username" text NOT NULL,
	"full_name" text NOT NULL,
	"unit_name" text NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "shift_snapshots_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "shift_days" ADD CONSTRAINT "shift_days_plan_id_shift_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."shift_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_days" ADD CONSTRAINT "shift_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_days" ADD CONSTRAINT "shift_days_transferred_by_users_id_fk" FOREIGN KEY ("transferred_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_notes" ADD CONSTRAINT "shift_notes_plan_id_shift_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."shift_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_notes" ADD CONSTRAINT "shift_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_notes" ADD CONSTRAINT "shift_notes_noted_by_users_id_fk" FOREIGN KEY ("noted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_plans" ADD CONSTRAINT "shift_plans_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_plans" ADD CONSTRAINT "shift_plans_finalized_by_users_id_fk" FOREIGN KEY ("finalized_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_snapshots" ADD CONSTRAINT "shift_snapshots_plan_id_shift_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."shift_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_snapshots" ADD CONSTRAINT "shift_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shift_days_plan_id_user_id_index" ON "shift_days" USING btree ("plan_id","user_id");--> statement-breakpoint
CREATE INDEX "shift_snapshots_plan_id_user_id_index" ON "shift_snapshots" USING btree ("plan_id","user_id");--> statement-breakpoint
CREATE FUNCTION guard_shift_plan() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'finalized' THEN
    RAISE EXCEPTION 'The plan for % is finalized and cannot be changed', OLD.month
      USING ERRCODE = 'restrict_violation';
  END IF;
  IF (NEW.unit_id, NEW.month) <> (OLD.unit_id, OLD.month) THEN
    RAISE EXCEPTION 'A plan keeps its unit and month' USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER draft_only BEFORE UPDATE OR DELETE ON shift_plans
FOR EACH ROW EXECUTE FUNCTION guard_shift_plan();
--> statement-breakpoint
-- The lock waits for a Finalize that is under way, and then reads the status that it left.
CREATE FUNCTION guard_day_in_plan() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  plan shift_plans;
BEGIN
  FOR plan IN SELECT * FROM shift_plans WHERE id IN (OLD.plan_id, NEW.plan_id) FOR SHARE LOOP
    IF plan.status = 'finalized' THEN
      RAISE EXCEPTION 'The plan for % is finalized and cannot be changed', plan.month
        USING ERRCODE = 'restrict_violation';
    END IF;
    IF plan.id = NEW.plan_id AND to_char(NEW.date, 'YYYY-MM') <> plan.month THEN
      RAISE EXCEPTION '% is not in the plan''s month', NEW.date USING ERRCODE = 'check_violation';
    END IF;
  END LOOP;
  IF TG_TABLE_NAME = 'shift_days'
    AND EXISTS (SELECT FROM shift_snapshots WHERE user_id = NEW.user_id AND date = NEW.date) THEN
    RAISE EXCEPTION 'This person''s % is finalized and cannot be changed', NEW.date
      USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER draft_only BEFORE INSERT OR UPDATE OR DELETE ON shift_days
FOR EACH ROW EXECUTE FUNCTION guard_day_in_plan();
--> statement-breakpoint
CREATE TRIGGER draft_only BEFORE INSERT OR UPDATE OR DELETE ON shift_notes
FOR EACH ROW EXECUTE FUNCTION guard_day_in_plan();
--> statement-breakpoint
CREATE TRIGGER draft_only BEFORE INSERT OR UPDATE OR DELETE ON shift_snapshots
FOR EACH ROW EXECUTE FUNCTION guard_day_in_plan();
--> statement-breakpoint
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON shift_days
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON shift_notes
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON shift_snapshots
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE VIEW finalized_shift_days AS
SELECT plan.id AS plan_id, plan.month, plan.unit_id, day.unit_name,
       day.user_id, day.username, day.full_name, day.time_zone,
       day.date, day.kind, day.start, day."end", day.starts_at, day.ends_at,
       trim_scale(round(day.length_ms / 3600000.0, 6)) AS planned_hours,
       day.source, day.transferred_by, day.approved_leave,
       (under.typed ->> 'kind')::shift_kind AS typed_kind,
       (under.typed ->> 'start')::time AS typed_start,
       (under.typed ->> 'end')::time AS typed_end,
       day.first_in, day.last_out, day.late, day.early_leave, day.absent, day.missing_out,
       day.mismatched, day.extra_work, day.note,
       plan.finalized_by, plan.finalized_by_name, plan.finalized_at
FROM shift_snapshots AS day
JOIN shift_plans AS plan ON plan.id = day.plan_id
CROSS JOIN LATERAL (
  SELECT CASE WHEN day.source = 'attendance' OR day.approved_leave THEN day.typed
              ELSE jsonb_build_object('kind', day.kind, 'start', day.start, 'end', day."end") END
) AS under (typed)
WHERE plan.status = 'finalized';
