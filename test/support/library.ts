import { randomUUID } from "node:crypto";
import type { SyncPage } from "@cratewell/models/sync";
import type { TestAccount } from "./accounts";

type Client = Pick<TestAccount, "api">;

const FIRST_STAMP_MS = Date.parse("2024-01-01T00:00:00Z");

/** An edit time in the past. A higher `sequenceNumber` is later. */
export function createStamp(sequenceNumber: number): string {
	return new Date(FIRST_STAMP_MS + sequenceNumber * 1_000).toISOString();
}

export async function fetchSyncPages(
	{ api }: Client,
	since?: string,
): Promise<SyncPage[]> {
	const page = await api.library.getChanges({ since });
	return page.hasMore
		? [page, ...(await fetchSyncPages({ api }, page.cursor))]
		: [page];
}

export function createEntry(trackId: string, position: string) {
	return { id: randomUUID(), trackId, position };
}

/** Creates a playlist of `trackIds`, edited at `createStamp(0)`. */
export async function createPlaylist({ api }: Client, trackIds: string[] = []) {
	const editedAt = createStamp(0);
	const { id } = await api.library.savePlaylist(randomUUID(), {
		name: "Road trip",
		editedAt,
	});
	return api.library.editPlaylistEntries(id, {
		editedAt,
		put: trackIds.map((trackId, index) =>
			createEntry(trackId, `f${String(index).padStart(6, "0")}`),
		),
		remove: [],
	});
}
