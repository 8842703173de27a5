CREATE INDEX "booking_series_resource_index" ON "booking_series" USING btree ("resource_id");--> statement-breakpoint
CREATE INDEX "bookings_resource_index" ON "bookings" USING btree ("resource_id","starts_at");--> statement-breakpoint
CREATE INDEX "buildings_creator_index" ON "buildings" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "closures_resource_index" ON "closures" USING btree ("resource_id","ends_at");