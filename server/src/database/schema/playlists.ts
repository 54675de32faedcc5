import {
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { tracks } from "./tracks";
import { createOwnerColumn } from "./users";

export const playlists = pgTable(
	"playlists",
	{
		id: uuid().primaryKey(),
		userId: createOwnerColumn(),
		revision: createBigintColumn().notNull(),
		name: text().notNull(),
		/** Epoch milliseconds of the edit that set `name`. */
		nameStamp: createBigintColumn().notNull(),
		/** Entries that are neither removed nor hidden. */
		entryCount: integer().notNull().default(0),
		createdAt: createTimestampColumn().notNull(),
		updatedAt: createTimestampColumn().notNull(),
	},
	(table) => [
		index("playlists_revision_index").on(
			table.userId,
			table.revision,
			table.id,
		),
	],
);

/** A removed entry keeps its row and stamp, with a null `trackId` and `position`. */
export const playlistEntries = pgTable(
	"playlist_entries",
	{
		playlistId: uuid()
			.notNull()
			.references(() => playlists.id, { onDelete: "cascade" }),
		id: uuid().notNull(),
		trackId: uuid().references(() => tracks.id, { onDelete: "cascade" }),
		position: text(),
		/** Epoch milliseconds of the edit that last wrote this entry. */
		stamp: createBigintColumn().notNull(),
		/** True while the track is in Recently deleted. */
		isHidden: boolean().notNull().default(false),
	},
	(table) => [
		primaryKey({ columns: [table.playlistId, table.id] }),
		index("playlist_entries_track_index").on(table.trackId),
	],
);
