import { readFile } from "node:fs/promises";
import {
	uploadFile,
	waitUntilProcessed,
} from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { listStoredKeys } from "@cratewell/test/support/stored-keys";
import { useTestServer } from "@cratewell/test/support/test-server";
import { createUpload, sendPart } from "@cratewell/test/support/uploads";
import sharp from "sharp";
import { afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import expectations from "../../../test/fixtures/audio-expectations.json";
import { ParserPool } from "../parser/parser-pool";
import { Storage } from "../storage/storage";
import { IngestService } from "./ingest.service";

const DURATION_TOLERANCE_MS = 250;

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

/** Runs `action` while the next upload is processing. */
function runDuringIngest(action: () => Promise<unknown>) {
	const pool = server.app.get(ParserPool);
	const runTask = pool.runTask.bind(pool);
	vi.spyOn(pool, "runTask").mockImplementationOnce(async (...task) => {
		await action();
		return runTask(...task);
	});
}

describe("the fixtures", () => {
	const tracksByFile = new Map();
	const readyCases = expectations.filter(
		({ outcome }) => outcome === "ready",
	);
	let account: Awaited<ReturnType<typeof signUp>>;

	beforeAll(async () => {
		account = await signUp(server);
		await Promise.all(
			readyCases.map(async ({ file }) =>
				tracksByFile.set(
					file,
					await uploadTrack(account, getFixturePath(file)),
				),
			),
		);
	});

	it.each(readyCases)("$file: $about", ({ file, expect: expected }) => {
		const track = tracksByFile.get(file);
		const {
			durationMs,
			hasArtwork,
			coverColor: _coverColor,
			lyricsContain = "",
			artistContains = [],
			...tags
		} = expected;
		expect(track).toMatchObject(tags);
		expect(Math.abs(track.durationMs - durationMs)).toBeLessThanOrEqual(
			DURATION_TOLERANCE_MS,
		);
		expect(track.artworkKey !== null).toBe(hasArtwork);
		expect(track.lyrics ?? "").toContain(lyricsContain);
		for (const name of artistContains) expect(track.artist).toContain(name);
	});

	it.each(readyCases.filter((entry) => entry.expect.coverColor))(
		"$file has a $expect.coverColor cover",
		async ({ file, expect: { coverColor } }) => {
			const { body } = await account.http.get(
				`/api/artwork/${tracksByFile.get(file).artworkKey}?size=small`,
			);
			const { dominant } = await sharp(body).stats();
			expect(dominant.r > dominant.b ? "red" : "blue").toBe(coverColor);
		},
	);

	it.each(readyCases.filter((entry) => entry.albumGroup))(
		"$file shares its album with the rest of $albumGroup only",
		({ file, albumGroup }) => {
			const { albumKey } = tracksByFile.get(file);
			expect(
				readyCases.filter(
					(entry) =>
						tracksByFile.get(entry.file).albumKey === albumKey,
				),
			).toEqual(
				readyCases.filter((entry) => entry.albumGroup === albumGroup),
			);
		},
	);

	it.each(expectations.filter(({ outcome }) => outcome === "refused"))(
		"$file is refused: $about",
		async ({ file }) => {
			await expect(
				uploadTrack(account, getFixturePath(file)),
			).rejects.toThrow(/Unsupported format|is empty/);
		},
	);
});

describe("the ingest job", () => {
	const path = getFixturePath("live-1.mp3");

	it("stores chapters and lyric timings", async () => {
		const account = await signUp(server);
		const concert = await uploadTrack(
			account,
			getFixturePath("chapters.mp3"),
		);
		const song = await uploadTrack(
			account,
			getFixturePath("sylt-syllables.mp3"),
		);
		expect(concert.chapters[1]).toEqual({
			title: "The Hit",
			startMs: 1000,
		});
		expect(song).toMatchObject({
			hasChapters: false,
			lyricTimings: [100, 1000],
		});
	});

	it("keeps no file and no usage for a failed upload", async () => {
		const { api, http, user } = await signUp(server);
		await uploadFile(api, getFixturePath("text.mp3"));
		await waitUntil(
			"the file is deleted",
			async () => (await listStoredKeys(server, user.id)).length === 0,
		);
		expect((await http.get("/api/me")).body.usedBytes).toBe(0);
	});

	it("counts a track once if two runs overlap", async () => {
		const account = await signUp(server);
		runDuringIngest(async () => {
			const [key] = await listStoredKeys(server, account.user.id);
			const uploadId = key.split("/").at(-2);
			await server.app.get(IngestService).ingestUpload(uploadId, {
				isLast: false,
				signal: new AbortController().signal,
			});
		});
		const runs = vi.spyOn(server.app.get(IngestService), "ingestUpload");
		const track = await uploadTrack(account, path);
		await runs.mock.results[0].value;
		expect((await account.http.get("/api/me")).body.usedBytes).toBe(
			track.sizeBytes,
		);
	});

	it("tries again after a storage failure", async () => {
		const { api } = await signUp(server);
		vi.spyOn(
			server.app.get(Storage),
			"withLocalFile",
		).mockRejectedValueOnce(new Error("Simulated storage failure"));
		expect((await uploadFile(api, path)).status).toBe("ready");
	});

	it("reports a duplicate if the same file is restored meanwhile", async () => {
		const { api, http } = await signUp(server);
		const { id } = await uploadTrack({ api }, path);
		await http.delete(`/api/tracks/${id}`).expect(204);
		const content = await readFile(path);
		const upload = await createUpload({ api }, content);
		await api.library.restoreDeletedTracks({ trackIds: [id] });
		await sendPart(upload.uploadUrl, content);
		const { error } = await waitUntilProcessed(api, upload.id);
		expect(error.code).toBe("already_in_library");
	});

	it("leaves no file if the account is deleted meanwhile", async () => {
		const { api, user } = await signUp(server);
		runDuringIngest(() =>
			server.runQuery("DELETE FROM users WHERE id = $1", [user.id]),
		);
		const runs = vi.spyOn(server.app.get(IngestService), "ingestUpload");
		const content = await readFile(getFixturePath("png-cover.m4a"));
		const { uploadUrl } = await createUpload({ api }, content);
		await sendPart(uploadUrl, content);
		const run = await waitUntil(
			"the job starts",
			() => runs.mock.results[0],
		);
		await run.value;
		expect(await listStoredKeys(server, user.id)).toEqual([]);
	});
});
