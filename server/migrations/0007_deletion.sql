CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"erase_at" timestamp (3) with time zone NOT NULL,
	"erase_messages" boolean NOT NULL,
	"successors" jsonb NOT NULL,
	CONSTRAINT "deletion_requests_user_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "deletion_retry_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"request_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "erasure_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"erased_at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"counts" jsonb NOT NULL,
	"erase_messages" boolean NOT NULL,
	"erased_building_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_retry_tokens" ADD CONSTRAINT "deletion_retry_tokens_request_id_deletion_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."deletion_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deletion_requests_erase_at_index" ON "deletion_requests" USING btree ("erase_at");--> statement-breakpoint
CREATE INDEX "deletion_retry_tokens_request_index" ON "deletion_retry_tokens" USING btree ("request_id");