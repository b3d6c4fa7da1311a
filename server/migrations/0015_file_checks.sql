ALTER TABLE "files" ADD COLUMN "check_at" timestamp (3) with time zone DEFAULT now() + interval '30 days';--> statement-breakpoint
CREATE INDEX "files_by_owner" ON "files" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "files_to_check" ON "files" USING btree ("check_at") WHERE check_at is not null;