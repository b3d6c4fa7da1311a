CREATE TABLE "register" (
	"request_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"department_id" uuid NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"type" "request_type" NOT NULL,
	"is_first" boolean NOT NULL,
	"in_force" boolean NOT NULL,
	"over_standard" boolean NOT NULL,
	"reduced" boolean NOT NULL,
	"paid" boolean,
	"status" text NOT NULL,
	"cost_centre" text NOT NULL,
	"total" numeric NOT NULL,
	"hotel" numeric,
	"transport" numeric,
	"meal" numeric,
	"other" numeric,
	"entertainment" numeric,
	"search_text" text NOT NULL,
	CONSTRAINT "register_key" PRIMARY KEY("request_id","cost_centre")
);
--> statement-breakpoint
ALTER TABLE "batches" ADD COLUMN "paid_on" date;--> statement-breakpoint
ALTER TABLE "batches" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "search_text" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "register_by_time" ON "register" USING btree ("org_id","submitted_at","request_id");--> statement-breakpoint
CREATE INDEX "register_by_employee" ON "register" USING btree ("employee_id","submitted_at");