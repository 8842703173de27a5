CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"folder" text NOT NULL,
	"title" text NOT NULL,
	"search_title" text NOT NULL,
	"uploader_id" uuid,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_title_index" ON "documents" USING btree ("building_id","search_title","id");--> statement-breakpoint
CREATE INDEX "documents_folder_index" ON "documents" USING btree ("building_id","folder","search_title","id");--> statement-breakpoint
CREATE INDEX "documents_uploader_index" ON "documents" USING btree ("uploader_id");