-- A plan lists someone who has left its unit only if they have a row in it. Whoever worked there with
-- no day typed gets an off row, which reads like no row, so that their hours still reach payroll.
-- A month that the new unit has finalized can never take them. There their leave counts too, and the
-- old unit is given a draft if it has no plan yet.
CREATE OR REPLACE FUNCTION keep_mover_in_plans() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  closed_months text[];
  unpaid record;
BEGIN
  -- The lock waits for a Finalize that is under way.
  SELECT coalesce(array_agg(month) FILTER (WHERE status = 'finalized'), '{}') INTO closed_months
  FROM (SELECT month, status FROM shift_plans WHERE unit_id = NEW.unit_id FOR SHARE) AS joined;

  FOR unpaid IN
    SELECT DISTINCT ON (month) month, date, kind
    FROM (SELECT (at AT TIME ZONE time_zone)::date AS date, 'off'::shift_kind AS kind
          FROM attendance_records JOIN facilities ON facilities.id = facility_id
          WHERE user_id = OLD.id AND type = 'in'
          UNION ALL
          SELECT leave_start + generate_series(0, leave_end - leave_start), 'leave'
          FROM requests
          WHERE requester_id = OLD.id AND type = 'leave' AND status = 'approved') AS day,
         to_char(date, 'YYYY-MM') AS month
    WHERE (kind = 'off' OR month = ANY (closed_months))
      AND month NOT IN (SELECT to_char(date, 'YYYY-MM') FROM shift_days WHERE user_id = OLD.id
                        UNION SELECT to_char(date, 'YYYY-MM') FROM shift_snapshots WHERE user_id = OLD.id)
    ORDER BY month, date, kind = 'off'
  LOOP
    IF unpaid.month = ANY (closed_months) THEN
      INSERT INTO shift_plans (unit_id, month) VALUES (OLD.unit_id, unpaid.month) ON CONFLICT DO NOTHING;
    END IF;
    INSERT INTO shift_days (plan_id, user_id, date, kind)
    SELECT id, OLD.id, unpaid.date, unpaid.kind FROM shift_plans
    WHERE unit_id = OLD.unit_id AND month = unpaid.month AND status = 'draft';
  END LOOP;
  RETURN NULL;
END $$;
