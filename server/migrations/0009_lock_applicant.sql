-- Locks the owner of the request, or else the employee. A function keeps its plan, so it can be sent with BEGIN.
CREATE FUNCTION lock_applicant(organisation uuid, employee uuid, request uuid DEFAULT NULL) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(hashtextextended(organisation::text, 0)),
    pg_advisory_xact_lock(hashtextextended(coalesce(
      (SELECT employee_id FROM requests WHERE id = request AND (org_id = organisation) IS TRUE), employee)::text, 0));
END $$;
