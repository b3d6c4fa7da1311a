CREATE TABLE "exchange_rates" (
	"org_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"from" date NOT NULL,
	"rate" numeric NOT NULL,
	CONSTRAINT "exchange_rates_key" PRIMARY KEY("org_id","currency","from")
);
--> statement-breakpoint
CREATE TABLE "city_standards" (
	"org_id" uuid NOT NULL,
	"city_id" uuid NOT NULL,
	"grade" text NOT NULL,
	"category" text NOT NULL,
	"limit_amount" numeric NOT NULL,
	CONSTRAINT "city_standards_key" PRIMARY KEY("org_id","city_id","grade","category")
);
--> statement-breakpoint
ALTER TABLE "claim_lines" ADD COLUMN "charged_amount" numeric;--> statement-breakpoint
ALTER TABLE "claim_lines" ADD COLUMN "attendees" integer;--> statement-breakpoint
ALTER TABLE "exchange_rates" ADD CONSTRAINT "exchange_rates_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_standards" ADD CONSTRAINT "city_standards_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_standards" ADD CONSTRAINT "city_standards_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;