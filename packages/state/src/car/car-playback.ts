import { getAlbumId } from "../library/albums";
import { foldText } from "../library/text-keys";
import { parsePlayableId } from "./browse-item";
import { type CarAccount, createAvailabilityCheck } from "./car-account";

interface SearchMatch {
	name: string;
	trackIds: readonly string[];
	firstTrackId?: string;
}

/** A car can send a command before the library has been read. */
async function waitUntilReady({ player, downloads }: CarAccount) {
	await Promise.all([
		player.waitUntilRestored(),
		downloads.waitUntilLoaded(),
	]);
}

/** Leaves the queue as it is if the list is gone, or no longer holds `firstTrackId`. */
function playList(
	{ player }: CarAccount,
	trackIds: readonly string[] = [],
	firstTrackId?: string,
): void {
	player.playTracks(
		trackIds,
		firstTrackId ? trackIds.indexOf(firstTrackId) : undefined,
	);
}

/** Plays a row of the browse tree, and queues the whole list that it stands for or belongs to. */
export async function playBrowseItem(
	account: CarAccount,
	itemId: string,
): Promise<void> {
	await waitUntilReady(account);
	const { albums, artists, playlists, songs } = account.library;
	const { type, recordId } = parsePlayableId(itemId);
	switch (type) {
		case "album":
			return playList(account, albums.getAlbum(recordId)?.trackIds);
		case "artist":
			return playList(account, artists.getArtist(recordId)?.trackIds);
		case "playlist":
			return playList(account, playlists.getPlaylist(recordId)?.trackIds);
		case "favorites":
		case "recentlyPlayed": {
			const trackIds = account.store.get(songs.getSmartListAtom(type));
			if (recordId) playList(account, trackIds, recordId);
			else account.player.shuffleTracks(trackIds);
		}
	}
}

/** Plays the queue of the previous launch, if there is one. */
export async function resumeQueue(account: CarAccount): Promise<void> {
	await waitUntilReady(account);
	account.player.play();
}

/** Returns the matches that can play now: playlists, then artists, albums and tracks. */
function findMatches(account: CarAccount, query: string): SearchMatch[] {
	const { library, store } = account;
	const { albums, artists, playlists } = library;
	const isAvailable = createAvailabilityCheck(store.get, account);
	const results = library.search.getResults(query);
	const listMatches = [
		...results.playlistIds.flatMap((id) => playlists.getPlaylist(id) ?? []),
		...results.artistIds.flatMap((id) => artists.getArtist(id) ?? []),
		...results.albumIds
			.flatMap((id) => albums.getAlbum(id) ?? [])
			.map(({ title, trackIds }) => ({ name: title, trackIds })),
	].filter(({ trackIds }) => trackIds.some(isAvailable));
	const trackMatches = results.trackIds
		.filter(isAvailable)
		.flatMap((id) => library.getTrack(id) ?? [])
		.map((track) => ({
			name: track.title,
			trackIds: albums.getAlbum(getAlbumId(track))?.trackIds ?? [],
			firstTrackId: track.id,
		}));
	return [...listMatches, ...trackMatches];
}

function findBestMatch(
	account: CarAccount,
	query: string,
): SearchMatch | undefined {
	const matches = findMatches(account, query);
	const foldedQuery = foldText(query);
	return (
		matches.find(({ name }) => foldText(name) === foldedQuery) ?? matches[0]
	);
}

/** Plays the best match of a spoken request. An empty `query` ("play music") resumes, or shuffles everything. */
export async function playVoiceQuery(
	account: CarAccount,
	query: string,
): Promise<void> {
	await waitUntilReady(account);
	const { library, player, store } = account;
	if (!query.trim()) {
		if (store.get(player.currentTrackAtom)) player.play();
		else player.shuffleTracks(library.listTracks().map(({ id }) => id));
		return;
	}
	const match =
		findBestMatch(account, query) ??
		// People say "TITLE by ARTIST", and search requires every word.
		findBestMatch(account, query.replace(/ by /gi, " "));
	if (match) playList(account, match.trackIds, match.firstTrackId);
}
