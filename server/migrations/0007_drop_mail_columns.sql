DROP INDEX "notifications_mail_due";--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "mail_due_at";--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "mail_attempts";