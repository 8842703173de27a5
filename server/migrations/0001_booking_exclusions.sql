CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT bookings_resource_overlap_exclusion
  EXCLUDE USING gist (resource_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status = 'confirmed');
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT bookings_parking_overlap_exclusion
  EXCLUDE USING gist (user_id WITH =, building_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status = 'confirmed' AND parking_date IS NOT NULL);
