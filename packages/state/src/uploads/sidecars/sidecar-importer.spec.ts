import { readFileSync } from "node:fs";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath } from "@cratewell/test/support/fixtures";
import { createLibraryDevice } from "@cratewell/test/support/library-app";
import { useTestServer } from "@cratewell/test/support/test-server";
import { launchUploads } from "@cratewell/test/support/upload-app";
import {
	createNoiseFile,
	uploadContent,
} from "@cratewell/test/support/uploads";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

const server = useTestServer();
const LRC = "[00:01.00]Héllo\n[00:02.50]World\n";
const CUE = `FILE "CDImage.wav" WAVE
  TRACK 01 AUDIO
    TITLE "Opening"
    INDEX 01 00:00:00
  TRACK 02 AUDIO
    TITLE "Encore"
    INDEX 01 00:00:30
`;

async function launchApp() {
	const account = await signUp(server);
	const app = await launchUploads(createLibraryDevice(server.url, account));
	async function fetchTrack(trackId: string) {
		await app.library.syncNow();
		return account.api.library.getTrack(trackId);
	}
	return {
		...app,
		account,
		fetchTrack,
		fetchTrackAt: (path: string) => fetchTrack(app.getJob(path).uploadId),
	};
}

function createImage(width: number) {
	return sharp({
		create: { width, height: width, channels: 3, background: "teal" },
	})
		.png()
		.toBuffer();
}

describe("an .lrc file", () => {
	it.each([
		["a plain file", "A/Song.lrc", LRC],
		[
			"a byte-order mark and CRLF",
			"A/Song.lrc",
			`\ufeff${LRC.replaceAll("\n", "\r\n")}`,
		],
		["UTF-16", "A/Song.lrc", Buffer.from(`\ufeff${LRC}`, "utf16le")],
		["another letter case", "A/SONG.LRC", LRC],
		["the audio's extension in its name", "A/Song.wav.lrc", LRC],
	])(
		"becomes timed lyrics, given %s",
		async (_description, path, content) => {
			const app = await launchApp();
			await app.addFiles({
				[path]: content,
				"A/Song.wav": createNoiseFile(),
			});
			await app.waitForStates({ [path]: "done" });
			expect(await app.fetchTrackAt("A/Song.wav")).toMatchObject({
				lyrics: "Héllo\nWorld",
				lyricTimings: [1_000, 2_500],
			});
		},
	);

	it("fails with the cause in a legacy encoding", async () => {
		const app = await launchApp();
		await app.addFiles({
			"a.lrc": Buffer.from(LRC, "latin1"),
			"a.wav": createNoiseFile(),
		});
		await app.waitForStates({ "a.lrc": "failed" });
		expect(app.getJob("a.lrc").reason).toBe("invalidEncoding");
	});

	it("reaches a track that was already in the library under another name", async () => {
		const app = await launchApp();
		const content = createNoiseFile();
		const { id } = await uploadContent(app.account, content);
		await app.addFiles({ "a.lrc": LRC, "a.wav": content });
		await app.waitForStates({ "a.lrc": "done" });
		expect((await app.fetchTrack(id)).lyrics).toBe("Héllo\nWorld");
	});

	it("does not go to a song of the same name in another album", async () => {
		const app = await launchApp();
		await app.addFiles({ "A/01.lrc": LRC, "B/01.wav": createNoiseFile() });
		await app.waitForStates({ "A/01.lrc": "failed" });
		expect(app.getJob("A/01.lrc").reason).toBe("noMatchingTrack");
	});

	it.each([
		["typed", "My own words"],
		["removed", null],
	])(
		"leaves lyrics that the user %s as they are",
		async (_description, lyrics) => {
			const app = await launchApp();
			const { id } = await uploadContent(app.account, createNoiseFile());
			await app.account.api.library.editTrack(id, {
				lyrics,
				editedAt: "2020-01-01T00:00:00Z",
			});
			await app.library.syncNow();
			await app.addFiles({ "noise.lrc": LRC });
			await app.waitForStates({ "noise.lrc": "skipped" });
			expect((await app.fetchTrack(id)).lyrics).toBe(lyrics);
		},
	);

	it("reaches a track whose chapters the user edited", async () => {
		const app = await launchApp();
		const { id } = await uploadContent(app.account, createNoiseFile());
		await app.library.editor.editTracks([id], {
			chapters: [{ title: "Opening", startMs: 0 }],
		});
		await app.library.syncNow();
		await app.addFiles({ "noise.lrc": LRC });
		await app.waitForStates({ "noise.lrc": "done" });
	});
});

describe("a .cue file", () => {
	it.each([
		["was converted to another format", "A/cdimage.flac"],
		["was renamed along with the sheet", "A/Set.wav"],
	])("gives chapters to audio that %s", async (_description, path) => {
		const app = await launchApp();
		await app.addFiles({ "A/Set.cue": CUE, [path]: createNoiseFile() });
		await app.waitForStates({ "A/Set.cue": "done" });
		expect((await app.fetchTrackAt(path)).chapters).toEqual([
			{ title: "Opening", startMs: 0 },
			{ title: "Encore", startMs: 400 },
		]);
	});

	it("is skipped if each file is one track", async () => {
		const app = await launchApp();
		await app.addFiles({
			"A/Set.cue": CUE.replace(
				"  TRACK 02",
				'FILE "2.wav" WAVE\n  TRACK 02',
			),
		});
		await app.waitForStates({ "A/Set.cue": "skipped" });
	});
});

describe("a folder's cover", () => {
	it("serves the disc folders that have none of their own", async () => {
		const app = await launchApp();
		await app.addFiles({
			"A/cover.png": await createImage(40),
			"A/CD1/01.wav": createNoiseFile(),
			"A/Disc 2/01.wav": createNoiseFile(),
			"A/Disc 2/Folder.png": await createImage(20),
		});
		await app.waitForStates({ "A/cover.png": "done" });
		const tracks = [
			await app.fetchTrackAt("A/CD1/01.wav"),
			await app.fetchTrackAt("A/Disc 2/01.wav"),
		];
		expect(
			tracks.map(
				({ artworkKey }) => app.library.getArtwork(artworkKey).width,
			),
		).toEqual([40, 20]);
	});

	it("does not replace embedded artwork", async () => {
		const app = await launchApp();
		await app.addFiles({
			"A/cover.png": await createImage(40),
			"A/01.mp3": readFileSync(getFixturePath("back-then-front.mp3")),
		});
		await app.waitForStates({
			"A/01.mp3": "done",
			"A/cover.png": "skipped",
		});
	});
});
