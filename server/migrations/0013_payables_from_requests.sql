-- What Drizzle's schema cannot express.
CREATE FUNCTION add_payable() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO payables (claim_id, org_id, serial) VALUES (NEW.id, NEW.org_id, NEW.serial) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER claims_become_payable AFTER INSERT OR UPDATE OF status ON requests
  FOR EACH ROW WHEN (NEW.type = 'expense' AND NEW.status = 'approved') EXECUTE FUNCTION add_payable();
--> statement-breakpoint
INSERT INTO payables (claim_id, org_id, serial, batch)
SELECT id, org_id, serial, export_batch FROM requests WHERE type = 'expense' AND status = 'approved';
--> statement-breakpoint
INSERT INTO batches (org_id, number, origin, made_at, written_at, count, total)
SELECT org_id, export_batch, 'migrated', min(exported_at), min(exported_at), count(*), sum((headline ->> 'total')::numeric)
FROM requests WHERE export_batch IS NOT NULL GROUP BY org_id, export_batch;
