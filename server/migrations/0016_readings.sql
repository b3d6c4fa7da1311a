CREATE TABLE "invoice_keys" (
	"file_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "invoice_keys_key" PRIMARY KEY("file_id","key")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"facts" json,
	"read_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "pages" integer;--> statement-breakpoint
ALTER TABLE "invoice_keys" ADD CONSTRAINT "invoice_keys_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invoice_keys_by_key" ON "invoice_keys" USING btree ("org_id","key");