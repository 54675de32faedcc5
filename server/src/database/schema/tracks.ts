import type {
	AudioFormat,
	Chapter,
	ReplayGain,
	TrackFields,
} from "@cratewell/models/track";
import { isNull } from "drizzle-orm";
import {
	boolean,
	index,
	integer,
	jsonb,
	pgTable,
	text,
	uniqueIndex,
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
		/** Epoch milliseconds of the edit that last set each field. */
		fieldStamps: jsonb()
			.$type<Partial<Record<keyof TrackFields, number>>>()
			.notNull()
			.default({}),
		addedAt: createTimestampColumn().notNull().defaultNow(),
		deletedAt: createTimestampColumn(),
	},
	(table) => [
		index("tracks_revision_index").on(
			table.userId,
			table.revision,
			table.id,
		),
		index("tracks_artwork_index").on(table.artworkKey),
		uniqueIndex("tracks_hash_index")
			.on(table.userId, table.contentHash)
			.where(isNull(table.deletedAt)),
	],
);
export type TrackRow = typeof tracks.$inferSelect;
