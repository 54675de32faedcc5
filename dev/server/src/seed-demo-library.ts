import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Api } from "@cratewell/api/api";
import { hasErrorCode } from "@cratewell/api/api-error";
import type { Track } from "@cratewell/models/track";
import { hasAudioExtension } from "@cratewell/models/upload";
import { sub } from "date-fns/sub";
import { generateKeyBetween } from "fractional-indexing";
import pMap from "p-map";
import {
	DEMO_FAVORITES,
	DEMO_PLAY_COUNTS,
	DEMO_PLAYLISTS,
} from "./demo-activity";
import type { RunStep } from "./seed-journal";
import { uploadFile } from "./upload-file";
import { waitUntil } from "./wait-until";

const LIBRARY_DIRECTORY = fileURLToPath(
	new URL("../../demo/library", import.meta.url),
);
const UPLOAD_CONCURRENCY = 4;

async function uploadDemoTrack(api: Api, relativePath: string): Promise<void> {
	try {
		const { error } = await uploadFile(
			api,
			join(LIBRARY_DIRECTORY, relativePath),
			dirname(relativePath),
		);
		if (error)
			throw new Error(
				`Upload of ${relativePath} failed: ${error.message}`,
			);
	} catch (error) {
		if (!hasErrorCode(error, "already_in_library")) throw error;
		// An interrupted run sent the file, which may still be processing.
		await waitUntil(`${relativePath} is in the library`, async () => {
			const { tracks } = await api.library.getChanges({});
			return tracks.some(
				(track) => track.fileName === basename(relativePath),
			);
		});
	}
}

/** Returns the tracks in the order of `titles`, without the deleted or renamed ones. */
async function findTracks(api: Api, titles: string[]): Promise<Track[]> {
	const { tracks } = await api.library.getChanges({});
	return titles.flatMap(
		(title) => tracks.find((track) => track.title === title) ?? [],
	);
}

async function addPlaylist(
	api: Api,
	name: string,
	titles: string[],
): Promise<void> {
	const { playlists } = await api.library.getChanges({});
	const existingPlaylist = playlists.find(
		(playlist) => playlist.name === name,
	);
	if (existingPlaylist?.entries.length) return;
	const playlistId = existingPlaylist?.id ?? randomUUID();
	const editedAt = new Date().toISOString();
	let position: string | null = null;
	const entries = (await findTracks(api, titles)).map((track) => {
		position = generateKeyBetween(position, null);
		return { id: randomUUID(), trackId: track.id, position };
	});
	await api.library.savePlaylist(playlistId, { name, editedAt });
	await api.library.editPlaylistEntries(playlistId, {
		editedAt,
		put: entries,
		remove: [],
	});
}

async function addFavorites(api: Api): Promise<void> {
	const editedAt = new Date().toISOString();
	for (const track of await findTracks(api, DEMO_FAVORITES))
		await api.library.editTrack(track.id, { isFavorite: true, editedAt });
}

async function addPlays(api: Api): Promise<void> {
	const tracks = await findTracks(api, Object.keys(DEMO_PLAY_COUNTS));
	for (const [trackIndex, track] of tracks.entries()) {
		const expectedCount = DEMO_PLAY_COUNTS[track.title] ?? 0;
		for (let count = track.playCount; count < expectedCount; count++) {
			const playedAt = sub(new Date(), {
				days: count,
				hours: trackIndex + 1,
			});
			await api.library.recordPlay(track.id, {
				playId: randomUUID(),
				playedAt: playedAt.toISOString(),
			});
		}
	}
}

/**
 * Uploads dev/demo/library through the public API, then adds playlists, favorites and plays.
 * The account must have accepted the ownership statement. Every step is idempotent.
 */
export async function seedDemoLibrary(
	api: Api,
	runStep: RunStep = (_name, action) => action(),
): Promise<void> {
	const paths = await readdir(LIBRARY_DIRECTORY, { recursive: true });
	await pMap(
		paths.filter(hasAudioExtension).sort(),
		(path) => runStep(`upload ${path}`, () => uploadDemoTrack(api, path)),
		{ concurrency: UPLOAD_CONCURRENCY },
	);
	for (const [name, titles] of Object.entries(DEMO_PLAYLISTS))
		await runStep(`add playlist ${name}`, () =>
			addPlaylist(api, name, titles),
		);
	await runStep("add favorites", () => addFavorites(api));
	await runStep("add plays", () => addPlays(api));
}
