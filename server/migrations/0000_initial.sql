CREATE TABLE "artworks" (
	"key" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"is_counted" boolean DEFAULT false NOT NULL,
	"blurhash" text NOT NULL,
	"colors" text[] NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audio_copies" (
	"track_id" uuid NOT NULL,
	"copy" text NOT NULL,
	"file_key" text NOT NULL,
	"size_bytes" bigint DEFAULT 0 NOT NULL,
	"content_hash" text,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "audio_copies_track_id_copy_pk" PRIMARY KEY("track_id","copy")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_id" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_active_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crash_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"report" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deferred_artworks" (
	"track_id" uuid PRIMARY KEY NOT NULL,
	"artwork_key" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mixes" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"track_ids" uuid[] NOT NULL,
	"source_hash" text NOT NULL,
	"checked_revision" bigint NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mixes_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "playback_states" (
	"user_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"device_name" text NOT NULL,
	"track_id" uuid NOT NULL,
	"position_ms" integer NOT NULL,
	"is_playing" boolean NOT NULL,
	"queue_track_ids" uuid[] NOT NULL,
	"original_order" uuid[],
	"queue_index" integer NOT NULL,
	"shuffle" boolean NOT NULL,
	"repeat" text NOT NULL,
	"play_id" uuid,
	"heard_ms" integer,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "playback_states_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "plays" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "plays_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "playlist_entries" (
	"playlist_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"track_id" uuid,
	"position" text,
	"stamp" bigint NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "playlist_entries_playlist_id_id_pk" PRIMARY KEY("playlist_id","id")
);
--> statement-breakpoint
CREATE TABLE "playlists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"name_stamp" bigint NOT NULL,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_histories" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"history" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"tier" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "clamped_edits" (
	"user_id" uuid NOT NULL,
	"edit_hash" text NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "clamped_edits_user_id_edit_hash_pk" PRIMARY KEY("user_id","edit_hash")
);
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"revision" bigint NOT NULL,
	"content_hash" text,
	CONSTRAINT "tombstones_id_user_id_record_type_pk" PRIMARY KEY("id","user_id","record_type")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"album_artist" text,
	"album" text NOT NULL,
	"album_key" text NOT NULL,
	"track_no" integer,
	"disc_no" integer,
	"year" integer,
	"genre" text,
	"composer" text,
	"duration_ms" integer NOT NULL,
	"format" text NOT NULL,
	"playable_format" text NOT NULL,
	"codec" text NOT NULL,
	"sample_rate" integer,
	"bit_depth" integer,
	"channel_count" integer,
	"bitrate" integer,
	"replay_gain" jsonb,
	"size_bytes" bigint NOT NULL,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"folder" text,
	"content_hash" text NOT NULL,
	"artwork_key" uuid,
	"lyrics" text,
	"lyric_timings" integer[],
	"chapters" jsonb,
	"detail_version" integer DEFAULT 0 NOT NULL,
	"is_favorite" boolean DEFAULT false NOT NULL,
	"play_count" integer DEFAULT 0 NOT NULL,
	"last_played_at" timestamp (3) with time zone,
	"resume_position_ms" integer,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "tracks_hash_index" UNIQUE NULLS NOT DISTINCT("content_hash","user_id","deleted_at")
);
--> statement-breakpoint
CREATE TABLE "upload_parts" (
	"upload_id" uuid NOT NULL,
	"start_offset" bigint NOT NULL,
	"end_offset" bigint NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "upload_parts_upload_id_end_offset_pk" PRIMARY KEY("upload_id","end_offset")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"folder" text,
	"size_bytes" bigint NOT NULL,
	"content_hash" text NOT NULL,
	"received_bytes" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'uploading' NOT NULL,
	"error" jsonb,
	"last_active_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"used_bytes" bigint DEFAULT 0 NOT NULL,
	"track_count" integer DEFAULT 0 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"ownership_accepted_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "artworks" ADD CONSTRAINT "artworks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audio_copies" ADD CONSTRAINT "audio_copies_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crash_reports" ADD CONSTRAINT "crash_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deferred_artworks" ADD CONSTRAINT "deferred_artworks_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deferred_artworks" ADD CONSTRAINT "deferred_artworks_artwork_key_artworks_key_fk" FOREIGN KEY ("artwork_key") REFERENCES "public"."artworks"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mixes" ADD CONSTRAINT "mixes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_states" ADD CONSTRAINT "playback_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plays" ADD CONSTRAINT "plays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_entries" ADD CONSTRAINT "playlist_entries_playlist_id_playlists_id_fk" FOREIGN KEY ("playlist_id") REFERENCES "public"."playlists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_entries" ADD CONSTRAINT "playlist_entries_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlists" ADD CONSTRAINT "playlists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_histories" ADD CONSTRAINT "search_histories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clamped_edits" ADD CONSTRAINT "clamped_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_artwork_key_artworks_key_fk" FOREIGN KEY ("artwork_key") REFERENCES "public"."artworks"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_parts" ADD CONSTRAINT "upload_parts_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "artworks_hash_index" ON "artworks" USING btree ("user_id","content_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "crash_reports_user_index" ON "crash_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deferred_artworks_key_index" ON "deferred_artworks" USING btree ("artwork_key");--> statement-breakpoint
CREATE INDEX "playlist_entries_track_index" ON "playlist_entries" USING btree ("track_id");--> statement-breakpoint
CREATE INDEX "playlists_revision_index" ON "playlists" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_checkpoints_revision_index" ON "sync_checkpoints" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "tombstones_hash_index" ON "tombstones" USING btree ("content_hash","user_id");--> statement-breakpoint
CREATE INDEX "tombstones_revision_index" ON "tombstones" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "tracks_revision_index" ON "tracks" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "tracks_artwork_index" ON "tracks" USING btree ("artwork_key");--> statement-breakpoint
CREATE INDEX "tracks_deleted_index" ON "tracks" USING btree ("user_id","deleted_at","size_bytes") WHERE "tracks"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "uploads_hash_index" ON "uploads" USING btree ("user_id","content_hash");--> statement-breakpoint
CREATE INDEX "uploads_reservation_index" ON "uploads" USING btree ("user_id") WHERE "uploads"."status" IN ('uploading', 'processing');