import type { RepeatMode } from "@cratewell/models/playback";
import {
	boolean,
	integer,
	pgTable,
	primaryKey,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

/** Ids of the plays that have been counted. */
export const plays = pgTable(
	"plays",
	{ userId: createOwnerColumn(), id: uuid().notNull() },
	(table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const playbackStates = pgTable(
	"playback_states",
	{
		userId: createOwnerColumn(),
		deviceId: text().notNull(),
		deviceName: text().notNull(),
		trackId: uuid().notNull(),
		positionMs: integer().notNull(),
		isPlaying: boolean().notNull(),
		queueTrackIds: uuid().array().notNull(),
		originalOrder: uuid().array(),
		queueIndex: integer().notNull(),
		shuffle: boolean().notNull(),
		repeat: text().$type<RepeatMode>().notNull(),
		playId: uuid(),
		heardMs: integer(),
		updatedAt: createTimestampColumn().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);
