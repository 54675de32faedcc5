import { and, eq, sql } from "drizzle-orm";
import type { Transaction } from "../database/database";
import {
	createPlaceholders,
	definePreparedQuery,
} from "../database/prepared-query";
import { artworks } from "../database/schema/artworks";
import { type TrackRow, tracks } from "../database/schema/tracks";
import { uploads } from "../database/schema/uploads";
import { users } from "../database/schema/users";

const INSERTED_COLUMNS = [
	"id",
	"userId",
	"title",
	"artist",
	"albumArtist",
	"album",
	"albumKey",
	"trackNo",
	"discNo",
	"year",
	"genre",
	"composer",
	"durationMs",
	"format",
	"playableFormat",
	"codec",
	"sampleRate",
	"bitDepth",
	"channelCount",
	"bitrate",
	"seekTable",
	"replayGain",
	"sizeBytes",
	"fileKey",
	"fileName",
	"folder",
	"contentHash",
	"artworkKey",
	"lyrics",
	"lyricTimings",
	"chapters",
] as const;
type InsertedColumn = (typeof INSERTED_COLUMNS)[number];

interface InsertResult {
	/** False if the upload has ended or the file is a duplicate. The caller must then roll back. */
	isInserted: boolean;
	isCoverCounted: boolean | null;
}

/** One statement that ends the upload, inserts its track and adds the audio to the account's usage. */
const getInsertQuery = definePreparedQuery((orm) => {
	const values = createPlaceholders(INSERTED_COLUMNS);
	const endedUpload = orm.$with("ended_upload").as(
		orm
			.update(uploads)
			.set({ status: "ready", lastActiveAt: sql`now()` })
			.where(
				and(
					eq(uploads.id, values.id),
					eq(uploads.status, "processing"),
				),
			)
			.returning({ id: uploads.id }),
	);
	const revision = orm
		.select({ revision: users.revision })
		.from(users)
		.where(eq(users.id, values.userId));
	const insertedTrack = orm.$with("inserted_track").as(
		orm
			.insert(tracks)
			.values({ ...values, revision: sql`${revision}` })
			.onConflictDoNothing()
			.returning({ id: tracks.id }),
	);
	const cover = orm
		.select({ isCounted: artworks.isCounted })
		.from(artworks)
		.where(eq(artworks.key, values.artworkKey));
	return orm
		.with(endedUpload, insertedTrack)
		.update(users)
		.set({
			usedBytes: sql`${users.usedBytes} + ${values.sizeBytes}`,
			trackCount: sql`${users.trackCount} + 1`,
		})
		.where(eq(users.id, values.userId))
		.returning({
			isInserted: sql<boolean>`EXISTS (SELECT FROM ${endedUpload}, ${insertedTrack})`,
			isCoverCounted: sql<boolean | null>`${cover}`,
		})
		.prepare("insert_track");
});

/** Call it inside `AccountLockService.writeRevision`. */
export async function insertTrack(
	transaction: Transaction,
	track: Pick<TrackRow, InsertedColumn>,
): Promise<InsertResult | undefined> {
	const [result] = await getInsertQuery(transaction).execute({
		...track,
		// pg would send an array as a PostgreSQL array, not as JSON.
		chapters: track.chapters && JSON.stringify(track.chapters),
	});
	return result;
}
