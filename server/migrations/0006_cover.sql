CREATE TABLE "away_lists" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"absences" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "away_periods" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"cover_id" uuid
);
--> statement-breakpoint
ALTER TABLE "employees" ALTER COLUMN "approves_as" SET DATA TYPE text[];--> statement-breakpoint
ALTER TABLE "employees" ALTER COLUMN "approves_as" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "approval_steps" ADD COLUMN "covers" json;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "cover_for" uuid;--> statement-breakpoint
ALTER TABLE "away_lists" ADD CONSTRAINT "away_lists_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "away_periods" ADD CONSTRAINT "away_periods_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "away_periods" ADD CONSTRAINT "away_periods_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "away_periods" ADD CONSTRAINT "away_periods_cover_id_employees_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "away_periods_by_end" ON "away_periods" USING btree ("org_id","last_day");--> statement-breakpoint
CREATE INDEX "assignments_by_cover" ON "assignments" USING btree ("cover_for") WHERE cover_for is not null;