CREATE TYPE "public"."request_type" AS ENUM('trip', 'expense', 'leave');--> statement-breakpoint
CREATE SEQUENCE "public"."request_serials" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounts" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text,
	"language" text,
	"notify_by_email" boolean DEFAULT true NOT NULL,
	"notify_by_push" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"reverified_until" timestamp (3) with time zone,
	"device_secret_hash" text
);
--> statement-breakpoint
CREATE TABLE "sign_in_guards" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"failures" json NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"code_requests" json NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"code_tries" integer NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dashboards" (
	"org_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"cards" json NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dashboards_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_id" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "indicator_values" (
	"org_id" uuid NOT NULL,
	"indicator" text NOT NULL,
	"period" text NOT NULL,
	"value" numeric NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "indicator_values_key" PRIMARY KEY("org_id","indicator","period")
);
--> statement-breakpoint
CREATE TABLE "chain_steps" (
	"org_id" uuid NOT NULL,
	"request_type" text NOT NULL,
	"order" integer NOT NULL,
	"approver_role" text NOT NULL,
	"amount_over" numeric,
	CONSTRAINT "chain_steps_key" PRIMARY KEY("org_id","request_type","order")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_zh" text,
	"tier" integer NOT NULL,
	CONSTRAINT "cities_name" UNIQUE("org_id","name")
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	"cost_centre" text NOT NULL,
	"head_id" uuid,
	CONSTRAINT "departments_code" UNIQUE("org_id","code")
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"department_id" uuid NOT NULL,
	"grade" text NOT NULL,
	"manager_id" uuid,
	"roles" text[] NOT NULL,
	"approves_as" text,
	"active" boolean NOT NULL,
	CONSTRAINT "employees_code" UNIQUE("org_id","code"),
	CONSTRAINT "employees_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "holidays_key" PRIMARY KEY("org_id","date")
);
--> statement-breakpoint
CREATE TABLE "leave_entitlements" (
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"entitled" numeric NOT NULL,
	"used" numeric NOT NULL,
	CONSTRAINT "leave_entitlements_key" PRIMARY KEY("employee_id","leave_type_id","year")
);
--> statement-breakpoint
CREATE TABLE "leave_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_zh" text,
	"annual_days" numeric NOT NULL,
	"allow_half_day" boolean NOT NULL,
	"requires_attachment" boolean NOT NULL,
	CONSTRAINT "leave_types_name" UNIQUE("org_id","name")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"industry" text NOT NULL,
	"base_currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	CONSTRAINT "organisations_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "standards" (
	"org_id" uuid NOT NULL,
	"grade" text NOT NULL,
	"city_tier" integer NOT NULL,
	"category" text NOT NULL,
	"limit_amount" numeric NOT NULL,
	"unit" text NOT NULL,
	"transport_class" text,
	CONSTRAINT "standards_key" PRIMARY KEY("org_id","grade","city_tier","category")
);
--> statement-breakpoint
CREATE TABLE "payslips" (
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"period" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "payslips_key" PRIMARY KEY("employee_id","period")
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"request_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"action" text NOT NULL,
	"round" integer NOT NULL,
	"step" integer NOT NULL,
	"role" text,
	"actor_id" uuid,
	"comment" text,
	"detail" json,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "actions_key" PRIMARY KEY("request_id","version")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"request_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"type" "request_type" NOT NULL,
	"open" boolean NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"decision" text,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "assignments_key" PRIMARY KEY("request_id","approver_id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"file_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"org_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	CONSTRAINT "attachments_key" PRIMARY KEY("file_id","request_id","round")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"employee_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"event" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"comment" text,
	"at" timestamp (3) with time zone NOT NULL,
	"mail_due_at" timestamp (3) with time zone,
	"mail_attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"employee_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "replies_key" PRIMARY KEY("employee_id","key")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"type" "request_type" NOT NULL,
	"serial" integer,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"round" integer NOT NULL,
	"current_step" integer NOT NULL,
	"fields" json NOT NULL,
	"headline" json NOT NULL,
	"search_text" text NOT NULL,
	"first_day" date,
	"last_day" date,
	"trip_id" uuid,
	"route" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"waiting_since" timestamp (3) with time zone,
	"export_batch" integer,
	"exported_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"request_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"fields" json NOT NULL,
	"headline" json NOT NULL,
	"search_text" text NOT NULL,
	"assessment" json NOT NULL,
	"files" json NOT NULL,
	CONSTRAINT "rounds_key" PRIMARY KEY("request_id","round")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboards" ADD CONSTRAINT "dashboards_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboards" ADD CONSTRAINT "dashboards_owner_id_employees_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_employees_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indicator_values" ADD CONSTRAINT "indicator_values_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chain_steps" ADD CONSTRAINT "chain_steps_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cities" ADD CONSTRAINT "cities_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_entitlements" ADD CONSTRAINT "leave_entitlements_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_entitlements" ADD CONSTRAINT "leave_entitlements_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_entitlements" ADD CONSTRAINT "leave_entitlements_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_types" ADD CONSTRAINT "leave_types_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standards" ADD CONSTRAINT "standards_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_employee" ON "sessions" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "assignments_pending" ON "assignments" USING btree ("approver_id","type","opened_at","request_id") WHERE open;--> statement-breakpoint
CREATE INDEX "assignments_closed" ON "assignments" USING btree ("approver_id","decided_at","request_id") WHERE not open;--> statement-breakpoint
CREATE INDEX "assignments_decided" ON "assignments" USING btree ("approver_id","type","decided_at","request_id") WHERE not open and decided_at is not null;--> statement-breakpoint
CREATE INDEX "attachments_by_content" ON "attachments" USING btree ("sha256","org_id","owner_id");--> statement-breakpoint
CREATE INDEX "notifications_by_employee" ON "notifications" USING btree ("employee_id","id");--> statement-breakpoint
CREATE INDEX "notifications_mail_due" ON "notifications" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "replies_by_age" ON "replies" USING btree ("at");--> statement-breakpoint
CREATE INDEX "requests_by_owner" ON "requests" USING btree ("employee_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_in_progress" ON "requests" USING btree ("org_id","employee_id","type") WHERE status in ('pending', 'returned');--> statement-breakpoint
CREATE INDEX "requests_payable" ON "requests" USING btree ("org_id","export_batch","serial") WHERE type = 'expense' and status = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "requests_serial" ON "requests" USING btree ("serial") WHERE serial is not null;