CREATE TABLE "batches" (
	"org_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"origin" text NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	"count" integer NOT NULL,
	"total" numeric NOT NULL,
	"written_at" timestamp (3) with time zone,
	"staged_file" text,
	CONSTRAINT "batches_key" PRIMARY KEY("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "paid_lines" (
	"org_id" uuid NOT NULL,
	"batch" integer NOT NULL,
	"claim_number" text NOT NULL,
	"line" integer NOT NULL,
	"employee_code" text NOT NULL,
	"employee_email" text NOT NULL,
	"date" date NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "paid_lines_key" PRIMARY KEY("org_id","batch","claim_number","line")
);
--> statement-breakpoint
CREATE TABLE "payables" (
	"claim_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"serial" integer NOT NULL,
	"batch" integer
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"backup_taken_at" timestamp (3) with time zone NOT NULL,
	"first_lost_batch" integer NOT NULL,
	"next_batch" integer NOT NULL,
	"held_through_serial" integer
);
--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_lines" ADD CONSTRAINT "paid_lines_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restores" ADD CONSTRAINT "restores_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payables_by_batch" ON "payables" USING btree ("org_id","batch","serial");