import { type Track, VARIOUS_ARTISTS } from "@cratewell/models/track";
import { signIn, type TestAccount } from "@cratewell/test/support/accounts";
import { useTestServer } from "@cratewell/test/support/test-server";
import { beforeAll, describe, expect, it } from "vitest";
import {
	DEMO_FAVORITES,
	DEMO_PLAY_COUNTS,
	DEMO_PLAYLISTS,
} from "./demo-activity";
import { DEMO_EMAIL, seedDemoAccount } from "./seed-demo-account";

const server = useTestServer();
let account: TestAccount;
let tracks: Track[];

function runSeed() {
	return seedDemoAccount({
		serverUrl: server.url,
		databaseUrl: server.variables.DATABASE_URL,
		getSignInCode: server.getSignInCode,
	});
}

function fetchLibrary() {
	return account.api.library.getChanges({});
}

function findTrack(title: string) {
	return tracks.find((track) => track.title === title);
}

function findAlbumTracks(album: string) {
	return tracks.filter((track) => track.album === album);
}

beforeAll(async () => {
	await runSeed();
	account = await signIn(server, DEMO_EMAIL);
	({ tracks } = await fetchLibrary());
});

describe("the demo library", () => {
	it("has 45 tracks in 8 albums", () => {
		expect(tracks).toHaveLength(45);
		expect(new Set(tracks.map((track) => track.albumKey)).size).toBe(8);
	});

	it("takes under 8 MB", () => {
		expect(
			tracks.reduce((total, track) => total + track.sizeBytes, 0),
		).toBeLessThan(8_000_000);
	});

	it("has a cover for every album", () => {
		const tracksWithCover = tracks.filter((track) => track.artworkKey);
		expect(
			new Set(tracksWithCover.map((track) => track.albumKey)).size,
		).toBe(8);
	});

	it("has a 10-track album", () => {
		expect(findAlbumTracks("Long Way West")).toHaveLength(10);
	});

	it("has a two-disc album", () => {
		const discNumbers = findAlbumTracks("Waltzes for Small Rooms").map(
			(track) => track.discNo,
		);
		expect(new Set(discNumbers)).toEqual(new Set([1, 2]));
	});

	it("has a compilation with an artist that also has an album", () => {
		expect(findTrack("Sugar Spoon Samba")).toMatchObject({
			albumArtist: VARIOUS_ARTISTS,
			artist: findTrack("Exact Change").albumArtist,
		});
	});

	it("has a track over 6 minutes, with chapters", async () => {
		const track = await account.api.library.getTrack(
			findTrack("One Full Tide").id,
		);
		expect(track.durationMs).toBeGreaterThan(6 * 60_000);
		expect(track.chapters).toHaveLength(6);
	});

	it.each([
		{ title: "Windows Down", format: "mp3", lineCount: 8 },
		{ title: "Bracken Path", format: "m4a", lineCount: 4 },
	])(
		"has timed lyrics in an $format file",
		async ({ title, format, lineCount }) => {
			const track = await account.api.library.getTrack(
				findTrack(title).id,
			);
			expect(track.format).toBe(format);
			expect(track.lyricTimings).toHaveLength(lineCount);
		},
	);

	it("has year, genre and ReplayGain tags", () => {
		expect(findTrack("Deep End")).toMatchObject({
			year: 1984,
			genre: "Synth-pop",
			replayGain: {
				trackGainDb: expect.any(Number),
				albumGainDb: expect.any(Number),
			},
		});
	});

	it.each(Object.entries(DEMO_PLAYLISTS))(
		"has the playlist %s",
		async (name, titles) => {
			const { playlists } = await fetchLibrary();
			expect(
				playlists.find((playlist) => playlist.name === name).trackIds,
			).toEqual(titles.map((title) => findTrack(title).id));
		},
	);

	it("has favorites", () => {
		const favorites = tracks.filter((track) => track.isFavorite);
		expect(new Set(favorites.map((track) => track.title))).toEqual(
			new Set(DEMO_FAVORITES),
		);
	});

	it("has plays", () => {
		const playCounts = Object.fromEntries(
			tracks.map((track) => [track.title, track.playCount]),
		);
		expect(playCounts).toMatchObject(DEMO_PLAY_COUNTS);
	});
});

describe("seeding again", () => {
	it("requests no sign-in code", async () => {
		const lastMessage = server.inbox.getLastMessage(DEMO_EMAIL);
		await runSeed();
		expect(server.inbox.getLastMessage(DEMO_EMAIL)).toBe(lastMessage);
	});

	it("completes an interrupted run without duplicates", async () => {
		await account.api.library.deleteTracks({
			trackIds: [findTrack("Motel Ice").id],
		});
		await server.runQuery("DELETE FROM dev_seed_steps");
		await runSeed();
		const library = await fetchLibrary();
		expect(library.tracks).toHaveLength(45);
		expect(library.playlists).toHaveLength(2);
		expect(library.tracks).toContainEqual(findTrack("Windows Down"));
	});

	it("does not bring back a deleted track or playlist", async () => {
		const { playlists } = await fetchLibrary();
		await account.api.library.deleteTracks({
			trackIds: [findTrack("Salt Flats").id],
		});
		await account.api.library.deletePlaylist(playlists[0].id);
		await runSeed();
		const library = await fetchLibrary();
		expect(library.tracks).toHaveLength(44);
		expect(library.playlists).toHaveLength(1);
	});
});
