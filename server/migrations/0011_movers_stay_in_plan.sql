-- A plan lists someone who has left its unit only if they have a row in it. Whoever worked there with
-- no day typed gets an off row, which reads like no row, so that their hours still reach payroll.
CREATE FUNCTION keep_mover_in_plans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO shift_days (plan_id, user_id, date, kind)
  SELECT plan.id, OLD.id, min(worked.date), 'off'
  FROM shift_plans AS plan
  JOIN (SELECT (at AT TIME ZONE time_zone)::date AS date
        FROM attendance_records JOIN facilities ON facilities.id = facility_id
        WHERE user_id = OLD.id AND type = 'in') AS worked ON to_char(worked.date, 'YYYY-MM') = plan.month
  WHERE plan.unit_id = OLD.unit_id AND plan.status = 'draft'
    AND plan.month NOT IN (SELECT to_char(date, 'YYYY-MM') FROM shift_days WHERE user_id = OLD.id
                           UNION SELECT to_char(date, 'YYYY-MM') FROM shift_snapshots WHERE user_id = OLD.id)
  GROUP BY plan.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER keep_in_plans AFTER UPDATE OF unit_id ON users
FOR EACH ROW WHEN (OLD.unit_id <> NEW.unit_id) EXECUTE FUNCTION keep_mover_in_plans();
