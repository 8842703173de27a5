CREATE TABLE "floor_plan_pins" (
	"resource_id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "floor_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"floor" text NOT NULL,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unmet_parking_demand" (
	"building_id" uuid NOT NULL,
	"date" date NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "unmet_parking_demand_building_id_date_pk" PRIMARY KEY("building_id","date")
);
--> statement-breakpoint
ALTER TABLE "floor_plan_pins" ADD CONSTRAINT "floor_plan_pins_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floor_plan_pins" ADD CONSTRAINT "floor_plan_pins_plan_id_floor_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."floor_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floor_plans" ADD CONSTRAINT "floor_plans_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unmet_parking_demand" ADD CONSTRAINT "unmet_parking_demand_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "floor_plan_pins_plan_index" ON "floor_plan_pins" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "floor_plans_floor_unique" ON "floor_plans" USING btree ("building_id",lower("floor"));