import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import fc from "fast-check";
import { atom } from "jotai/vanilla";
import { describe, expect, test, vi } from "vitest";
import type { BrowseItem, BrowseTree } from "./browse-item";
import { createBrowseTreeAtom } from "./browse-tree";
import { playBrowseItem, playVoiceQuery } from "./car-playback";
import { nestByLetterRange } from "./letter-ranges";

const LABELS = {
	sections: {},
	empty: "Empty",
	emptyOffline: "No downloads",
	shuffle: "Shuffle",
	allSongs: "All songs",
	formatSongCount: String,
};
const TRACKS = [
	{ title: "Deep End", album: "Off Season", artist: "Lido", trackNo: 1 },
	{ title: "Vacancy", album: "Off Season", artist: "Lido", trackNo: 2 },
	{ title: "Halftone", album: "Afterimage", artist: "Lido" },
	{ title: "Season", album: "Long Way West", artist: "Marigold" },
];

async function launchCar(tracks: object[], itemLimit?: number) {
	const app = await launchOfflineLibrary(tracks);
	const { store, library } = app;
	const downloads = {
		isLoadedAtom: atom(true),
		isOfflineAtom: atom(false),
		downloadedIdsAtom: atom(new Set()),
		waitUntilLoaded: async () => {},
	};
	const player = {
		currentTrackAtom: atom(undefined),
		waitUntilRestored: async () => {},
		playTracks: vi.fn(),
		shuffleTracks: vi.fn(),
	};
	const account = { store, library, downloads, player };
	const treeAtom = createBrowseTreeAtom(atom(account), LABELS, itemLimit);
	const getTree = () => store.get(treeAtom);
	return {
		...app,
		account,
		player,
		getTree,
		listTitles: (listId: string) =>
			getTree()[listId].map(({ title }) => title),
		goOffline(downloadedIds: string[]) {
			store.set(downloads.downloadedIdsAtom, new Set(downloadedIds));
			store.set(downloads.isOfflineAtom, true);
		},
	};
}

function listLeaves(
	tree: BrowseTree,
	listId: string,
	depth = 1,
): (BrowseItem & { depth: number })[] {
	return tree[listId].flatMap((item) =>
		item.kind === "list"
			? listLeaves(tree, item.id, depth + 1)
			: { ...item, depth },
	);
}

function createItems(titles: string[]): BrowseItem[] {
	return titles.map((title, index) => ({
		id: String(index),
		kind: "playable",
		title,
		subtitle: "",
	}));
}

describe("letter ranges", () => {
	test("keep every item, in order, in lists within the limit", () => {
		fc.assert(
			fc.property(
				fc.array(fc.string(), { maxLength: 300, size: "max" }),
				fc.integer({ min: 2, max: 30 }),
				(titles, limit) => {
					const items = createItems(titles);
					const tree = nestByLetterRange("root", items, limit);
					expect(listLeaves(tree, "root")).toMatchObject(items);
					for (const rows of Object.values(tree))
						expect(rows.length).toBeLessThanOrEqual(limit);
				},
			),
			{ seed: 7, numRuns: 50 },
		);
	});

	test("are named by the fewest letters that tell them apart", () => {
		const titles = ["Abba", "The Beatles", "Björk", "Can", "Élan", "Zappa"];

		const { root } = nestByLetterRange("root", createItems(titles), 3);

		expect(root.map(({ title }) => title)).toEqual(["A – B", "C – Z"]);
	});

	test("use more letters where one letter spans two ranges", () => {
		const titles = ["Abba", "The Beatles", "Björk", "Élan"];

		const { root } = nestByLetterRange("root", createItems(titles), 2);

		expect(root.map(({ title }) => title)).toEqual(["A – Be", "Bj – E"]);
	});
});

describe("the browse tree", () => {
	test("reaches every album of 20,000 tracks in three lists of 12 rows", async () => {
		const albumCount = 1_700;
		const { getTree } = await launchCar(
			Array.from({ length: 20_000 }, (_, index) => ({
				album: `Album ${index % albumCount}`,
			})),
			12,
		);

		const albums = listLeaves(getTree(), "albums");

		expect(albums).toHaveLength(albumCount);
		expect(Math.max(...albums.map(({ depth }) => depth))).toBe(3);
		for (const rows of Object.values(getTree()))
			expect(rows.length).toBeLessThanOrEqual(12);
	});

	test("opens an artist with several albums, and plays any other", async () => {
		const { getTree, listTitles } = await launchCar(TRACKS);

		const [lido, marigold] = getTree().artists;

		expect(listTitles(lido.id)).toEqual([
			"All songs",
			"Afterimage",
			"Off Season",
		]);
		expect(marigold.kind).toBe("playable");
	});

	test("follows edits", async () => {
		const { library, trackIds, listTitles } = await launchCar([
			{ title: "Deep End", isFavorite: true },
		]);
		expect(listTitles("favorites")).toEqual(["Shuffle", "Deep End"]);

		await library.editor.editTracks(trackIds, { title: "Shallow End" });

		expect(listTitles("favorites")).toEqual(["Shuffle", "Shallow End"]);
	});

	test("lists only downloads while offline, and says why a list is empty", async () => {
		const { trackIds, listTitles, goOffline } = await launchCar(TRACKS);

		goOffline([trackIds[0]]);

		expect(listTitles("albums")).toEqual(["Off Season"]);
		expect(listTitles("artists")).toEqual(["Lido"]);
		expect(listTitles("favorites")).toEqual(["No downloads"]);
	});
});

describe("picking a row", () => {
	test("queues all of a list that the car shows only in part", async () => {
		const lastPlayedAt = "2024-05-01T00:00:00.000Z";
		const { account, player, getTree } = await launchCar(
			Array.from({ length: 30 }, () => ({ lastPlayedAt })),
			12,
		);

		await playBrowseItem(account, getTree().recentlyPlayed[2].id);

		const [trackIds, startIndex] = player.playTracks.mock.lastCall;
		expect(trackIds).toHaveLength(30);
		expect(startIndex).toBe(2);
	});

	test("Shuffle shuffles the favorites", async () => {
		const { account, player, getTree, trackIds } = await launchCar([
			{ isFavorite: true },
			{ isFavorite: false },
		]);

		await playBrowseItem(account, getTree().favorites[0].id);

		expect(player.shuffleTracks).toHaveBeenCalledWith([trackIds[0]]);
	});
});

describe("a voice request", () => {
	test.each([
		["off season", ["Deep End", "Vacancy"], undefined],
		["marigold", ["Season"], undefined],
		["season", ["Season"], 0],
		["vacancy by lido", ["Deep End", "Vacancy"], 1],
	])("for %j plays the best match", async (query, titles, startIndex) => {
		const { account, player, getTitles } = await launchCar(TRACKS);

		await playVoiceQuery(account, query);

		const [trackIds, actualIndex] = player.playTracks.mock.lastCall;
		expect([getTitles(trackIds), actualIndex]).toEqual([
			titles,
			startIndex,
		]);
	});

	test("with no match leaves the queue alone", async () => {
		const { account, player } = await launchCar(TRACKS);

		await playVoiceQuery(account, "polka");

		expect(player.playTracks).not.toHaveBeenCalled();
	});

	test("with no words shuffles the library", async () => {
		const { account, player } = await launchCar(TRACKS);

		await playVoiceQuery(account, "");

		expect(player.shuffleTracks.mock.lastCall[0]).toHaveLength(4);
	});
});
