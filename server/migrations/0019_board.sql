DROP INDEX "activity_entries_building_index";--> statement-breakpoint
DROP INDEX "activity_entries_subject_index";--> statement-breakpoint
CREATE INDEX "activity_entries_building_index" ON "activity_entries" USING btree ("building_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "activity_entries_subject_index" ON "activity_entries" USING btree ("building_id","subject","created_at","sequence");