import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import { signUp } from "@cratewell/test/support/accounts";
import { createLibraryDevice } from "@cratewell/test/support/library-app";
import { launchUploads } from "@cratewell/test/support/upload-app";
import { createNoiseFile } from "@cratewell/test/support/uploads";
import { describe, expect, it } from "vitest";

const server = useMemoryServer();
const PLAYLIST_PATH = "Music/Lists/Road.m3u";
const TRACKS = [
	{
		title: "Jóga",
		artist: "Björk",
		folder: "Music/Björk",
		fileName: "01 Jóga.flac",
	},
	{ title: "Queen 1", folder: "Music/Queen/Hits", fileName: "01.mp3" },
	{ title: "ABBA 1", folder: "Music/ABBA/Hits", fileName: "01.mp3" },
	{ title: "Pure", folder: "Music/Dance", fileName: "100% Pure.mp3" },
];

async function launchApp() {
	const account = await signUp(server);
	server.seedTracks(account.user.email, TRACKS);
	const app = await launchUploads(createLibraryDevice(server.url, account));
	const listPlaylists = () =>
		app.store
			.get(app.library.playlists.listAtom)
			.map(({ name, trackIds }) => ({
				name,
				titles: trackIds.map((id) => app.library.getTrack(id).title),
			}));
	return { ...app, account, listPlaylists };
}

describe("a playlist file", () => {
	it.each([
		["../Björk/01 Jóga.flac", "Jóga"],
		["\ufeff..\\BJÖRK\\01 jóga.FLAC\r\n", "Jóga"],
		["../Björk/01 Jóga.flac".normalize("NFD"), "Jóga"],
		['"D:\\Old disk\\Björk\\01 Jóga.mp3"', "Jóga"],
		["file:///home/me/Bj%C3%B6rk/01%20J%C3%B3ga.flac", "Jóga"],
		["#EXTINF:305,Björk - Jóga\n/renamed/track.mp3", "Jóga"],
		["/mnt/ABBA/Hits/01.mp3", "ABBA 1"],
		["../Dance/100% Pure.mp3", "Pure"],
	])("matches %j", async (content, title) => {
		const app = await launchApp();
		await app.addFiles({ [PLAYLIST_PATH]: content });
		await app.waitForStates({ [PLAYLIST_PATH]: "done" });
		expect(app.listPlaylists()).toEqual([
			{ name: "Road", titles: [title] },
		]);
	});

	it("reports the lines that match no track, or several", async () => {
		const app = await launchApp();
		await app.addFiles({
			[PLAYLIST_PATH]:
				"#EXTM3U\n../Queen/Hits/01.mp3\n../Gone/01.mp3\n/Hits/01.mp3",
		});
		await app.waitForStates({ [PLAYLIST_PATH]: "done" });
		expect(app.getJob(PLAYLIST_PATH).unmatchedLines).toEqual([
			{ lineNumber: 3, text: "../Gone/01.mp3" },
			{ lineNumber: 4, text: "/Hits/01.mp3" },
		]);
	});

	it("is not imported twice", async () => {
		const app = await launchApp();
		const disk = { [PLAYLIST_PATH]: "../Queen/Hits/01.mp3" };
		await app.addFiles(disk);
		await app.waitForStates({ [PLAYLIST_PATH]: "done" });
		await app.addFiles(disk);
		await app.waitForStates({ [PLAYLIST_PATH]: "duplicate" });
		expect(app.listPlaylists()).toHaveLength(1);
	});

	it("waits for a track that needs more storage", async () => {
		const app = await launchApp();
		server.setSwitches({ isOverQuota: true });
		await app.addFiles({
			"New/Road.m3u": "Fresh.wav",
			"New/Fresh.wav": createNoiseFile(),
		});
		await app.waitForStates({
			"New/Fresh.wav": "overQuota",
			"New/Road.m3u": "awaitingAudio",
		});
		server.resetSwitches();
		server.setPlan(app.account.user.email, "plus");
		await app.waitForStates({ "New/Road.m3u": "done" });
		expect(app.listPlaylists()).toEqual([
			{ name: "Road", titles: ["Fresh"] },
		]);
	});
});
