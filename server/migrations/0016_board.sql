CREATE TABLE "activity_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"building_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"member_id" uuid,
	"resource_id" uuid,
	"previous_resource_id" uuid,
	"facts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_previous_resource_id_resources_id_fk" FOREIGN KEY ("previous_resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_entries_building_index" ON "activity_entries" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "activity_entries_subject_index" ON "activity_entries" USING btree ("building_id","subject","sequence");--> statement-breakpoint
CREATE INDEX "activity_entries_actor_index" ON "activity_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "activity_entries_member_index" ON "activity_entries" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "activity_entries_resource_index" ON "activity_entries" USING btree ("resource_id");--> statement-breakpoint
CREATE INDEX "activity_entries_previous_resource_index" ON "activity_entries" USING btree ("previous_resource_id");