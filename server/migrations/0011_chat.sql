DROP INDEX "messages_photo_index";--> statement-breakpoint
CREATE INDEX "chat_mutes_user_index" ON "chat_mutes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "message_reports_reporter_index" ON "message_reports" USING btree ("reporter_id");--> statement-breakpoint
ALTER TABLE "conversation_states" DROP COLUMN "notifies";