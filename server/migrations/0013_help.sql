CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"user_id" uuid,
	"topic" text NOT NULL,
	"rating" smallint NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "help_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"user_id" uuid,
	"category" text NOT NULL,
	"location" text NOT NULL,
	"description" text NOT NULL,
	"status" text NOT NULL,
	"assignee_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "help_status_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "help_status_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"status" text NOT NULL,
	"actor_id" uuid,
	"automatic" boolean NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"name" text NOT NULL,
	"floor" text NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_status_changes" ADD CONSTRAINT "help_status_changes_request_id_help_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."help_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_status_changes" ADD CONSTRAINT "help_status_changes_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feedback_building_index" ON "feedback" USING btree ("building_id","created_at");--> statement-breakpoint
CREATE INDEX "feedback_zone_index" ON "feedback" USING btree ("zone_id","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_user_index" ON "feedback" USING btree ("user_id","zone_id","topic","created_at");--> statement-breakpoint
CREATE INDEX "help_requests_building_index" ON "help_requests" USING btree ("building_id","created_at","id");--> statement-breakpoint
CREATE INDEX "help_requests_queue_index" ON "help_requests" USING btree ("building_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "help_requests_user_index" ON "help_requests" USING btree ("user_id","building_id","created_at","id");--> statement-breakpoint
CREATE INDEX "help_requests_assignee_index" ON "help_requests" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "help_requests_resolved_index" ON "help_requests" USING btree ("resolved_at") WHERE "help_requests"."status" = 'resolved';--> statement-breakpoint
CREATE INDEX "help_status_changes_request_index" ON "help_status_changes" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "help_status_changes_actor_index" ON "help_status_changes" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "zones_name_unique" ON "zones" USING btree ("building_id",lower("floor"),lower("name"));