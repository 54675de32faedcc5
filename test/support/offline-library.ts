import { randomBytes, randomUUID } from "node:crypto";
import { getAlbumKey } from "@cratewell/models/album-key";
import type { SyncPage } from "@cratewell/models/sync";
import type { Track } from "@cratewell/models/track";
import type { User } from "@cratewell/models/user";
import { openAccountStorage } from "@cratewell/state/session/account-context";
import { Replica } from "@cratewell/state/sync/replica";
import { createLibraryDevice, launchLibrary } from "./library-app";

const USER: User = {
	id: randomUUID(),
	email: "listener@example.com",
	plan: "free",
	quotaBytes: 1_000_000_000,
	usedBytes: 0,
	ownershipAcceptedAt: null,
	createdAt: "2024-01-01T00:00:00.000Z",
};

export function createTrack(fields: Partial<Track> = {}): Track {
	const id = fields.id ?? randomUUID();
	const track: Omit<Track, "albumKey"> = {
		id,
		userId: USER.id,
		title: "Title",
		artist: "Artist",
		albumArtist: null,
		album: "Album",
		trackNo: null,
		discNo: null,
		year: null,
		genre: null,
		composer: null,
		durationMs: 180_000,
		format: "mp3",
		playableFormat: "mp3",
		codec: "MP3",
		sampleRate: 44_100,
		bitDepth: null,
		channelCount: 2,
		bitrate: 320_000,
		replayGain: null,
		sizeBytes: 7_200_000,
		fileKey: `${USER.id}/tracks/${id}/original`,
		fileName: "track.mp3",
		folder: null,
		contentHash: randomBytes(32).toString("hex"),
		artworkKey: null,
		hasLyrics: false,
		hasChapters: false,
		detailVersion: 0,
		status: "ready",
		isFavorite: false,
		playCount: 0,
		lastPlayedAt: null,
		resumePositionMs: null,
		addedAt: USER.createdAt,
		...fields,
	};
	return { ...track, albumKey: getAlbumKey(track) };
}

export function createSyncPage(fields: Partial<SyncPage> = {}): SyncPage {
	return {
		tracks: [],
		artworks: [],
		playlists: [],
		deletedTrackIds: [],
		deletedPlaylistIds: [],
		user: USER,
		cursor: randomUUID(),
		hasMore: false,
		...fields,
	};
}

/** Launches the library engine on a device that has stored these tracks, and makes no library request. */
export async function launchOfflineLibrary(trackFields: Partial<Track>[]) {
	const tracks = trackFields.map(createTrack);
	const device = createLibraryDevice("", { user: USER, token: "unused" });
	device.isOffline = true;
	const storage = openAccountStorage(
		device.memoryDevice.createPlatform(),
		USER.id,
	);
	await new Replica(storage).commitPage(createSyncPage({ tracks }), 0);
	const app = await launchLibrary(device);
	return {
		...app,
		trackIds: tracks.map(({ id }) => id),
		getTitles: (trackIds: readonly string[]) =>
			trackIds.map((id) => app.library.getTrack(id)?.title),
	};
}
