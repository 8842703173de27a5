CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"resource_id" uuid,
	"floor" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"held_for_user_id" uuid,
	CONSTRAINT "closures_period_check" CHECK ("closures"."starts_at" < "closures"."ends_at"),
	CONSTRAINT "closures_scope_check" CHECK ("closures"."resource_id" is null or "closures"."floor" is null)
);
--> statement-breakpoint
ALTER TABLE "buildings" ADD COLUMN "opening_hours" jsonb;--> statement-breakpoint
ALTER TABLE "buildings" ADD COLUMN "max_parking_days_per_week" integer;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_held_for_user_id_users_id_fk" FOREIGN KEY ("held_for_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "closures_period_index" ON "closures" USING btree ("building_id","ends_at","starts_at");--> statement-breakpoint
CREATE INDEX "closures_held_for_index" ON "closures" USING btree ("held_for_user_id") WHERE "closures"."held_for_user_id" is not null;