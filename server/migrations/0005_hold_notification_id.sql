ALTER TABLE "closures" ADD COLUMN "notification_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
-- The inbox entries of existing holds have the closure's id.
UPDATE "closures" SET "notification_id" = "id";
