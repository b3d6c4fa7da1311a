CREATE TABLE "inbox_tallies" (
	"approver_id" uuid NOT NULL,
	"type" "request_type" NOT NULL,
	"change" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" DROP CONSTRAINT "attachments_request_id_requests_id_fk";
--> statement-breakpoint
CREATE INDEX "inbox_tallies_by_approver" ON "inbox_tallies" USING btree ("approver_id");--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_round" FOREIGN KEY ("request_id","round") REFERENCES "public"."rounds"("request_id","round") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "requests_counted_days" ON "requests" USING btree ("employee_id","last_day","first_day") WHERE type <> 'leave' and status in ('pending', 'approved');--> statement-breakpoint
CREATE INDEX "requests_by_trip" ON "requests" USING btree ("trip_id") WHERE trip_id is not null;--> statement-breakpoint
-- What Drizzle's schema cannot express.
CREATE FUNCTION tally_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.open THEN INSERT INTO inbox_tallies VALUES (OLD.approver_id, OLD.type, -1); END IF;
  IF NEW.open THEN INSERT INTO inbox_tallies VALUES (NEW.approver_id, NEW.type, 1); END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER assignments_tallied AFTER INSERT OR UPDATE OR DELETE ON assignments
  FOR EACH ROW EXECUTE FUNCTION tally_assignment();
--> statement-breakpoint
INSERT INTO inbox_tallies SELECT approver_id, type, count(*) FROM assignments WHERE open GROUP BY approver_id, type;
