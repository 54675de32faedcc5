import { readFile } from "node:fs/promises";
import sharp from "sharp";
import type { TestAccount } from "../support/accounts";
import { getFixturePath, uploadTrack } from "../support/fixtures";
import { expect, test } from "./support/fixtures";
import {
	dropFiles,
	getUploadRow,
	writeMusicDirectory,
} from "./support/uploads";

const SONG_PATH = getFixturePath("disc1-track1.mp3");

async function fetchOnlyTrack({ api }: TestAccount) {
	const [track] = (await api.library.getChanges({})).tracks;
	return track && api.library.getTrack(track.id);
}

test("a cover, an .lrc file and a cue sheet beside a song become its artwork, lyrics and chapters", async ({
	signedInPage: page,
	account,
}) => {
	const directory = await writeMusicDirectory({
		"Live/CD1/Set.mp3": await readFile(SONG_PATH),
		"Live/CD1/set.LRC": "\ufeff[ar:Someone]\r\n[00:00.50]First line\r\n",
		"Live/CD1/Set.cue": [
			'FILE "Set.wav" WAVE',
			"  TRACK 01 AUDIO",
			'    TITLE "Opening"',
			"    INDEX 01 00:00:00",
			"  TRACK 02 AUDIO",
			'    TITLE "Encore"',
			"    INDEX 01 00:01:00",
		].join("\r\n"),
		"Live/cover.jpg": await sharp({
			create: { width: 64, height: 64, channels: 3, background: "teal" },
		})
			.jpeg()
			.toBuffer(),
	});
	await dropFiles(page, [directory]);

	await expect(page.getByRole("checkbox")).toHaveText([
		"1 added",
		"3 extras added",
	]);
	await expect
		.poll(() => fetchOnlyTrack(account))
		.toMatchObject({
			artworkKey: expect.any(String),
			lyrics: "First line",
			lyricTimings: [500],
			chapters: [
				{ title: "Opening", startMs: 0 },
				{ title: "Encore", startMs: 1_000 },
			],
		});
});

test("an .m3u file becomes a playlist, with a report of the lines that matched nothing", async ({
	signedInPage: page,
}) => {
	const directory = await writeMusicDirectory({
		"Album/01 Song.mp3": await readFile(SONG_PATH),
		"Road trip.m3u":
			"D:\\MP3\\album\\01 song.mp3\r\nD:\\MP3\\Lost\\02.mp3\r\n",
	});
	await dropFiles(page, [directory]);
	await getUploadRow(page, "Road trip.m3u")
		.getByRole("button", { name: "1 line matched no song" })
		.click();
	await expect(page.getByRole("dialog")).toContainText(
		"D:\\MP3\\Lost\\02.mp3",
	);

	await page.goto("/playlists");
	await expect(
		page.getByRole("link", { name: "Road trip, 1 song" }),
	).toBeVisible();
});

test("a playlist exports as M3U8", async ({ signedInPage: page, account }) => {
	const track = await uploadTrack(account, SONG_PATH, "Music/Album");
	const playlistId = crypto.randomUUID();
	const editedAt = new Date().toISOString();
	await account.api.library.savePlaylist(playlistId, {
		name: "AC/DC",
		editedAt,
	});
	await account.api.library.editPlaylistEntries(playlistId, {
		put: [{ id: crypto.randomUUID(), trackId: track.id, position: "a0" }],
		remove: [],
		editedAt,
	});
	await page.goto("/playlists");
	await page
		.getByRole("link", { name: "AC/DC, 1 song" })
		.click({ button: "right" });
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		page.getByRole("menuitem", { name: "Export as M3U8" }).click(),
	]);

	expect(download.suggestedFilename()).toBe("AC_DC.m3u8");
	expect(await readFile(await download.path(), "utf8")).toContain(
		`,${track.artist} - ${track.title}\nMusic/Album/disc1-track1.mp3\n`,
	);
});
