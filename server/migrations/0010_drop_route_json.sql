ALTER TABLE "replies" RENAME TO "idempotency_keys";--> statement-breakpoint
ALTER TABLE "actions" RENAME COLUMN "version" TO "position";--> statement-breakpoint
DROP INDEX "replies_by_age";--> statement-breakpoint
ALTER TABLE "idempotency_keys" DROP CONSTRAINT "replies_key";--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_key" PRIMARY KEY("employee_id","key");--> statement-breakpoint
CREATE INDEX "idempotency_keys_by_age" ON "idempotency_keys" USING btree ("at");--> statement-breakpoint
ALTER TABLE "requests" DROP COLUMN "route";
