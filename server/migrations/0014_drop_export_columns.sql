DROP INDEX "requests_payable";--> statement-breakpoint
ALTER TABLE "requests" DROP COLUMN "export_batch";--> statement-breakpoint
ALTER TABLE "requests" DROP COLUMN "exported_at";