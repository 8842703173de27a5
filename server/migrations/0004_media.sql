CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"purpose" text NOT NULL,
	"status" text NOT NULL,
	"mime_type" text DEFAULT '' NOT NULL,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"width" integer,
	"height" integer,
	"attachment_type" text,
	"record_id" uuid,
	"building_id" uuid,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_files_owner_index" ON "media_files" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "media_files_record_index" ON "media_files" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "media_files_discarded_index" ON "media_files" USING btree ("id") WHERE status = 'discarded';