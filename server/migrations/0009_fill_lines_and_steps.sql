-- Fills the two tables from the JSON that held their rows. Keys are checked once at the end, which is quicker.
ALTER TABLE approval_steps DROP CONSTRAINT approval_steps_round;
--> statement-breakpoint
ALTER TABLE claim_lines DROP CONSTRAINT claim_lines_round;
--> statement-breakpoint
INSERT INTO approval_steps (request_id, round, position, role, approver_ids, stand_in)
SELECT id, round, position, role,
  array(SELECT (person ->> 'id')::uuid FROM json_array_elements(approvers) person), "standIn"
FROM requests, ROWS FROM (json_to_recordset(route -> 'steps') AS (role text, approvers json, "standIn" boolean))
  WITH ORDINALITY step (role, approvers, "standIn", position);
--> statement-breakpoint
UPDATE requests SET chain_roles = array(SELECT json_array_elements_text(route -> 'chainRoles')) WHERE status = 'pending';
--> statement-breakpoint
INSERT INTO claim_lines (request_id, round, position, line_id, date, category, amount, currency, fx_rate, nights,
  base_amount, over_standard, receipt_file_ids, trip_id, cost_centre, department_id, department_name)
SELECT claim.id, rounds.round, line.position, line.id, line.date, line.category, line.amount, line.currency,
  line."fxRate", line.nights, line.base_amount,
  submitted.findings @> jsonb_build_array(jsonb_build_object('lines', jsonb_build_array(line.id))),
  line."receiptFileIds", trip.id,
  coalesce(nullif((SELECT fields ->> 'costCentre' FROM requests WHERE id = trip.id), ''), departments.cost_centre),
  departments.id, departments.name
FROM requests claim
JOIN rounds ON rounds.request_id = claim.id
JOIN employees ON employees.id = claim.employee_id
JOIN departments ON departments.id = employees.department_id,
LATERAL (
  SELECT "tripId", lines, (rounds.assessment -> 'findings')::jsonb AS findings
  FROM json_to_record(rounds.fields) AS ("tripId" uuid, lines json) OFFSET 0
) submitted,
LATERAL (
  -- As core's apportion: the largest line takes the rounding, and what would put it below zero goes to the next.
  SELECT *, greatest(0, round(exact, 2) + CASE WHEN larger IS NULL THEN remainder ELSE least(0, remainder + larger) END) AS base_amount
  FROM (
    SELECT *, sum(round(exact, 2)) OVER (by_size ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS larger,
      round(sum(exact) OVER (), 2) - sum(round(exact, 2)) OVER () AS remainder
    FROM ROWS FROM (json_to_recordset(submitted.lines) AS (id uuid, date date, category text, amount numeric,
        currency text, "fxRate" numeric, nights integer, "receiptFileIds" uuid[]))
      WITH ORDINALITY typed (id, date, category, amount, currency, "fxRate", nights, "receiptFileIds", position),
      LATERAL (SELECT amount * "fxRate" AS exact) converted
    WINDOW by_size AS (ORDER BY exact DESC, position)
  ) ranked
) line,
LATERAL (
  -- Finance already has an exported claim with its linked trip alone, and its batch must read the same.
  SELECT coalesce(submitted."tripId", CASE WHEN claim.export_batch IS NULL THEN (
    SELECT "tripId" FROM json_to_recordset(rounds.assessment -> 'spending') AS ("tripId" uuid, "startDate" date, "endDate" date)
    WHERE line.date BETWEEN "startDate" AND "endDate" - (line.category = 'hotel')::int
    ORDER BY "startDate", "tripId" LIMIT 1) END) AS id OFFSET 0
) trip
WHERE claim.type = 'expense';
--> statement-breakpoint
ALTER TABLE approval_steps ADD CONSTRAINT approval_steps_round FOREIGN KEY (request_id, round) REFERENCES rounds (request_id, round);
--> statement-breakpoint
ALTER TABLE claim_lines ADD CONSTRAINT claim_lines_round FOREIGN KEY (request_id, round) REFERENCES rounds (request_id, round);
--> statement-breakpoint
CREATE TRIGGER claim_lines_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON claim_lines
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Only who is on a step can change.
CREATE TRIGGER approval_steps_fixed BEFORE UPDATE OF request_id, round, position, role OR DELETE OR TRUNCATE ON approval_steps
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- A request that went to other approvers has waited since its step opened.
UPDATE requests SET waiting_since = (
  SELECT at FROM actions WHERE request_id = requests.id AND action IN ('submit', 'approve') ORDER BY version DESC LIMIT 1)
WHERE status = 'pending' AND EXISTS (SELECT FROM actions WHERE request_id = requests.id AND action = 'reassign');
--> statement-breakpoint
UPDATE assignments SET opened_at = waiting_since FROM requests
WHERE open AND requests.id = request_id AND status = 'pending' AND opened_at <> waiting_since;
--> statement-breakpoint
ANALYZE approval_steps, claim_lines;
