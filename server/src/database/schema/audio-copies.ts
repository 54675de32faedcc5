import type { AudioCopy } from "@cratewell/models/stream";
import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { tracks } from "./tracks";

/** Converted copies of a track's audio. They are free of quota. */
export const audioCopies = pgTable(
	"audio_copies",
	{
		trackId: uuid()
			.notNull()
			.references(() => tracks.id, { onDelete: "cascade" }),
		copy: text().$type<Exclude<AudioCopy, "original">>().notNull(),
		fileKey: text().notNull(),
		sizeBytes: createBigintColumn().notNull().default(0),
		/** Null until the conversion has finished. */
		contentHash: text(),
		lastUsedAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [primaryKey({ columns: [table.trackId, table.copy] })],
);
export type AudioCopyRow = typeof audioCopies.$inferSelect;
