ALTER TABLE "requests" ADD COLUMN "replaces_id" uuid;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "replaced_by_id" uuid;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_change" ON "requests" USING btree ("replaces_id") WHERE replaces_id is not null and status in ('pending', 'approved');