CREATE TABLE "building_history" (
	"building_id" uuid NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"opening_hours" jsonb,
	CONSTRAINT "building_history_building_id_valid_until_pk" PRIMARY KEY("building_id","valid_until")
);
--> statement-breakpoint
CREATE TABLE "resource_history" (
	"resource_id" uuid NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"floor" text NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "resource_history_resource_id_valid_until_pk" PRIMARY KEY("resource_id","valid_until")
);
--> statement-breakpoint
-- A resource without a creation time counted for every period, and still does.
UPDATE "resources" SET "created_at" = 'epoch' WHERE "created_at" IS NULL;--> statement-breakpoint
ALTER TABLE "resources" ALTER COLUMN "created_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "building_history" ADD CONSTRAINT "building_history_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resource_history" ADD CONSTRAINT "resource_history_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- The activity log is the only record of earlier deactivations and reactivations.
INSERT INTO "resource_history" ("resource_id", "valid_until", "type", "floor", "active")
SELECT DISTINCT ON (resources.id, entries.created_at)
	resources.id, entries.created_at, resources.type, resources.floor, entries.action = 'resource_deactivated'
FROM activity_entries AS entries JOIN resources ON resources.id = entries.resource_id
WHERE entries.action IN ('resource_deactivated', 'resource_reactivated')
ORDER BY resources.id, entries.created_at, entries.sequence;
