import { index, pgTable, uuid } from "drizzle-orm/pg-core";
import { artworks } from "./artworks";
import { tracks } from "./tracks";

/** Embedded covers that did not fit the quota beside their audio. */
export const deferredArtworks = pgTable(
	"deferred_artworks",
	{
		trackId: uuid()
			.primaryKey()
			.references(() => tracks.id, { onDelete: "cascade" }),
		artworkKey: uuid()
			.notNull()
			.references(() => artworks.key, { onDelete: "cascade" }),
	},
	(table) => [index("deferred_artworks_key_index").on(table.artworkKey)],
);
