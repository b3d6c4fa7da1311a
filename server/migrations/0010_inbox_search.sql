ALTER TABLE "assignments" ADD COLUMN "applicant_id" uuid;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "search_text" text;--> statement-breakpoint
ALTER TABLE assignments DISABLE TRIGGER assignments_tallied;--> statement-breakpoint
-- A returned request may be being edited, so its text comes from its round.
UPDATE assignments SET applicant_id = employee_id, search_text = concat(
  CASE requests.type WHEN 'trip' THEN 'tr' WHEN 'expense' THEN 'ex' ELSE 'lv' END, serial, E'\n',
  CASE status WHEN 'returned' THEN (SELECT search_text FROM rounds WHERE rounds.request_id = requests.id AND round = requests.round)
    ELSE requests.search_text END)
FROM requests WHERE requests.id = request_id;--> statement-breakpoint
ALTER TABLE assignments ENABLE TRIGGER assignments_tallied;--> statement-breakpoint
ALTER TABLE "assignments" ALTER COLUMN "applicant_id" SET NOT NULL, ALTER COLUMN "search_text" SET NOT NULL;
