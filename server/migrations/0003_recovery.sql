ALTER TABLE "tracks" ADD COLUMN "retention_restarted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "is_recovered" boolean DEFAULT false NOT NULL;