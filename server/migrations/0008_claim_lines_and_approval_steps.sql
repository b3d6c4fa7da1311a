CREATE TABLE "approval_steps" (
	"request_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"approver_ids" uuid[] NOT NULL,
	"stand_in" boolean NOT NULL,
	CONSTRAINT "approval_steps_key" PRIMARY KEY("request_id","round","position")
);
--> statement-breakpoint
CREATE TABLE "claim_lines" (
	"request_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"position" integer NOT NULL,
	"line_id" uuid NOT NULL,
	"date" date NOT NULL,
	"category" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"fx_rate" numeric NOT NULL,
	"nights" integer,
	"base_amount" numeric NOT NULL,
	"over_standard" boolean NOT NULL,
	"receipt_file_ids" uuid[] NOT NULL,
	"trip_id" uuid,
	"cost_centre" text NOT NULL,
	"department_id" uuid NOT NULL,
	"department_name" text NOT NULL,
	CONSTRAINT "claim_lines_key" PRIMARY KEY("request_id","round","position")
);
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "chain_roles" text[];--> statement-breakpoint
ALTER TABLE "approval_steps" ADD CONSTRAINT "approval_steps_round" FOREIGN KEY ("request_id","round") REFERENCES "public"."rounds"("request_id","round") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_lines" ADD CONSTRAINT "claim_lines_round" FOREIGN KEY ("request_id","round") REFERENCES "public"."rounds"("request_id","round") ON DELETE no action ON UPDATE no action;