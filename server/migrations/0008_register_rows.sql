-- What Drizzle's schema cannot express: the register's rows, and the trigger that keeps them.
CREATE FUNCTION register_paid(request requests) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF request.type <> 'expense' OR request.status <> 'approved' OR request.voided_at IS NOT NULL THEN RETURN NULL; END IF;
  RETURN (
    SELECT CASE WHEN origin IS NULL OR origin IN ('command', 'app') THEN paid_on IS NOT NULL END
    FROM payables LEFT JOIN batches ON (batches.org_id, number) = (payables.org_id, batch) WHERE claim_id = request.id);
END $$;
--> statement-breakpoint
CREATE FUNCTION register_in_force(request requests) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT request.voided_at IS NULL AND request.replaced_by_id IS NULL AND request.cancelled_at IS NULL
$$;
--> statement-breakpoint
-- For a submitted trip or claim. A returned one may be being edited, so its content comes from its round.
CREATE FUNCTION register_rows(request requests) RETURNS SETOF register LANGUAGE sql STABLE AS $$
  SELECT request.id, request.org_id, request.employee_id, part.department_id, request.submitted_at, request.type,
    part.is_first, register_in_force(request), (rounds.headline ->> 'overStandard')::boolean,
    request.reductions IS NOT NULL, register_paid(request), request.status, part.cost_centre,
    part.total, hotel, transport, meal, other, entertainment,
    concat_ws(E'\n', CASE request.type WHEN 'trip' THEN 'tr' ELSE 'ex' END || request.serial,
      CASE request.status WHEN 'returned' THEN rounds.search_text ELSE request.search_text END,
      (SELECT string_agg(search_text, E'\n') FROM readings WHERE file_id = ANY (ARRAY(
        SELECT unnest(receipt_file_ids) FROM claim_lines WHERE request_id = request.id AND round = request.round))))
  FROM rounds, LATERAL (
    SELECT department_id, min(position) = 1 AS is_first, cost_centre, sum(approved) AS total,
      sum(approved) FILTER (WHERE category = 'hotel') AS hotel,
      sum(approved) FILTER (WHERE category = 'transport') AS transport,
      sum(approved) FILTER (WHERE category = 'meal') AS meal,
      sum(approved) FILTER (WHERE category = 'other') AS other,
      sum(approved) FILTER (WHERE category = 'entertainment') AS entertainment
    FROM claim_lines,
      LATERAL (SELECT coalesce((request.reductions -> line_id::text ->> 'baseAmount')::numeric, base_amount) AS approved) line
    WHERE request_id = request.id AND round = request.round GROUP BY department_id, cost_centre
    UNION ALL
    SELECT department_id, true, coalesce(nullif(rounds.fields ->> 'costCentre', ''), cost_centre),
      (rounds.headline ->> 'total')::numeric, NULL, NULL, NULL, NULL, NULL
    FROM employees JOIN departments ON departments.id = department_id
    WHERE request.type = 'trip' AND employees.id = request.employee_id
  ) part
  WHERE rounds.request_id = request.id AND rounds.round = request.round
$$;
--> statement-breakpoint
CREATE FUNCTION keep_register() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.round = OLD.round AND NEW.reductions::text IS NOT DISTINCT FROM OLD.reductions::text THEN
    UPDATE register SET status = NEW.status, in_force = register_in_force(NEW), paid = register_paid(NEW)
    WHERE request_id = NEW.id;
  ELSE
    IF OLD.round > 0 THEN DELETE FROM register WHERE request_id = NEW.id; END IF;
    INSERT INTO register SELECT * FROM register_rows(NEW);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Triggers fire in the order of their names, so an approved claim is payable by now.
-- Only an approved request goes out of force.
CREATE TRIGGER requests_registered
  AFTER UPDATE OF status, round, reductions, voided_at, replaced_by_id, cancelled_at ON requests FOR EACH ROW
  WHEN (NEW.type <> 'leave' AND (NEW.status <> OLD.status OR NEW.reductions IS NOT NULL OR NEW.status = 'approved'))
  EXECUTE FUNCTION keep_register();
--> statement-breakpoint
UPDATE readings SET search_text = nullif(lower(translate(normalize(
  concat_ws(E'\n', facts ->> 'seller', facts ->> 'invoiceNumber'), NFKD), '-''', '')), '')
WHERE facts IS NOT NULL;
--> statement-breakpoint
INSERT INTO register SELECT entry.* FROM requests, register_rows(requests) entry
WHERE requests.type <> 'leave' AND requests.round > 0 ORDER BY entry.submitted_at;
--> statement-breakpoint
ANALYZE register;
