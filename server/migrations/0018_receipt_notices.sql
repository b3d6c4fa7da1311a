CREATE TABLE "receipt_notices" (
	"request_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"notice" json NOT NULL,
	"other_id" uuid,
	"other_round" integer,
	"since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipt_notices_key" PRIMARY KEY("request_id","round","kind","subject")
);
--> statement-breakpoint
ALTER TABLE "payables" ADD COLUMN "receipts" json;--> statement-breakpoint
ALTER TABLE "receipt_notices" ADD CONSTRAINT "receipt_notices_round" FOREIGN KEY ("request_id","round") REFERENCES "public"."rounds"("request_id","round") ON DELETE no action ON UPDATE no action;