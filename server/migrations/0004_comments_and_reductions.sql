ALTER TABLE "requests" ADD COLUMN "question" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "reductions" json;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "approved_total" numeric;