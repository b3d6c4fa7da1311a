CREATE TABLE "indicator_access" (
	"org_id" uuid NOT NULL,
	"indicator" text NOT NULL,
	"audience" text NOT NULL,
	CONSTRAINT "indicator_access_key" PRIMARY KEY("org_id","indicator")
);
--> statement-breakpoint
ALTER TABLE "indicator_access" ADD CONSTRAINT "indicator_access_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;