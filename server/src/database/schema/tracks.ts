import type { AudioFormat, Chapter, ReplayGain } from "@cratewell/models/track";
import type { FieldStamps } from "@cratewell/models/track-edit";
import { isNotNull } from "drizzle-orm";
import {
	boolean,
	index,
	integer,
	jsonb,
	pgTable,
	text,
	unique,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { artworks } from "./artworks";
import { createOwnerColumn } from "./users";

/** Ready tracks. A row with `deletedAt` is in Recently deleted. */
export const tracks = pgTable(
	"tracks",
	{
		id: uuid().primaryKey(),
		userId: createOwnerColumn(),
		revision: createBigintColumn().notNull(),
		title: text().notNull(),
		artist: text().notNull(),
		albumArtist: text(),
		album: text().notNull(),
		albumKey: text().notNull(),
		trackNo: integer(),
		discNo: integer(),
		year: integer(),
		genre: text(),
		composer: text(),
		durationMs: integer().notNull(),
		format: text().$type<AudioFormat>().notNull(),
		playableFormat: text().$type<AudioFormat>().notNull(),
		codec: text().notNull(),
		sampleRate: integer(),
		bitDepth: integer(),
		channelCount: integer(),
		bitrate: integer(),
		seekTable: integer().array(),
		replayGain: jsonb().$type<ReplayGain>(),
		sizeBytes: createBigintColumn().notNull(),
		fileKey: text().notNull(),
		fileName: text().notNull(),
		folder: text(),
		contentHash: text().notNull(),
		artworkKey: uuid().references(() => artworks.key),
		lyrics: text(),
		lyricTimings: integer().array(),
		chapters: jsonb().$type<Chapter[]>(),
		detailVersion: integer().notNull().default(0),
		isFavorite: boolean().notNull().default(false),
		playCount: integer().notNull().default(0),
		lastPlayedAt: createTimestampColumn(),
		resumePositionMs: integer(),
		fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
		addedAt: createTimestampColumn().notNull().defaultNow(),
		deletedAt: createTimestampColumn(),
		/** Set after a restored backup. The days in Recently deleted count from the later of the two times. */
		retentionRestartedAt: createTimestampColumn(),
	},
	(table) => [
		index("tracks_revision_index").on(
			table.userId,
			table.revision,
			table.id,
		),
		index("tracks_artwork_index").on(table.artworkKey),
		// With the size, each deletion sums Recently deleted from the index alone.
		index("tracks_deleted_index")
			.on(table.userId, table.deletedAt, table.sizeBytes)
			.where(isNotNull(table.deletedAt)),
		// One live track for each file. Not a partial index: until ANALYZE has run, the planner takes
		// that for nearly empty and scans all of it for any query with `deleted_at IS NULL`.
		unique("tracks_hash_index")
			.on(table.contentHash, table.userId, table.deletedAt)
			.nullsNotDistinct(),
	],
);
export type TrackRow = typeof tracks.$inferSelect;
