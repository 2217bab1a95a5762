CREATE TABLE "feed_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"payload" jsonb,
	"fetched_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "feed_cache_expires_at_index" ON "feed_cache" USING btree ("expires_at");