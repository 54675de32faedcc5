import { waitUntil } from "@cratewell/dev-server/wait-until";
import { LIMITS } from "@cratewell/models/limits";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { createStamp } from "@cratewell/test/support/library";
import { listStoredKeys } from "@cratewell/test/support/stored-keys";
import { useTestServer } from "@cratewell/test/support/test-server";
import { ModuleRef } from "@nestjs/core";
import { isBlurhashValid } from "blurhash";
import sharp from "sharp";
import { afterEach, describe, expect, it, vi } from "vitest";
import {
	CoverParserPool,
	ParserFailedException,
	ParserPool,
} from "../parser/parser-pool";
import { AccountStatusService } from "../signed-url/account-status.service";
import { Storage } from "../storage/storage";
import { getImageKey } from "../storage/storage-keys";
import { ArtworkModule } from "./artwork.module";
import { ArtworkService } from "./artwork.service";
import { ArtworkCleanupService } from "./artwork-cleanup.service";
import { hashImage } from "./hash-image";

const SAME_COVER_PATHS = [
	"apev2-cover.mp3",
	"id3-unsynchronised.mp3",
	"id3v24-plain-lengths.mp3",
].map(getFixturePath);

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

function createImage(background: string, width = 40, height = width) {
	return sharp({ create: { width, height, channels: 3, background } })
		.png()
		.toBuffer();
}

async function createLibrary(paths = [getFixturePath("png-cover.m4a")]) {
	const account = await signUp(server);
	const tracks = await Promise.all(
		paths.map((path) => uploadTrack(account, path)),
	);
	const [track] = tracks;
	return {
		...account,
		track,
		tracks,
		getUsedBytes: async () =>
			(await account.http.get("/api/me")).body.usedBytes,
		setFreeBytes: (freeBytes: number) =>
			server.runQuery("UPDATE users SET used_bytes = $2 WHERE id = $1", [
				account.user.id,
				account.user.quotaBytes - freeBytes,
			]),
		putCover: (image: Buffer, editedAt = createStamp(1)) =>
			account.http
				.put(`/api/tracks/${track.id}/artwork`)
				.query({ editedAt })
				.type("image/png")
				.send(image),
		async createGrantedUrl() {
			const { grant } = await account.api.artwork.getGrant();
			return account.api.artwork.buildSignedUrl(
				track.artworkKey,
				"small",
				grant,
			);
		},
	};
}

async function runCleanupAfterGracePeriod() {
	await server.runQuery(
		"UPDATE artworks SET last_used_at = now() - interval '2 hours'",
	);
	await server.app.get(ArtworkCleanupService).deleteUnusedArtwork();
}

describe("an embedded cover", () => {
	it("is rendered once for tracks that arrive together", async () => {
		const runTask = vi.spyOn(server.app.get(ParserPool), "runTask");
		const { tracks } = await createLibrary(SAME_COVER_PATHS);
		expect(new Set(tracks.map((track) => track.artworkKey)).size).toBe(1);
		expect(
			runTask.mock.calls.filter(([name]) => name === "renderArtwork"),
		).toHaveLength(1);
	});

	it("is rendered once by two processes", async () => {
		const { user } = await signUp(server);
		const image = await createImage("teal");
		const moduleRef = server.app
			.select(ArtworkModule)
			.get(ModuleRef, { strict: true });
		const services = [
			await moduleRef.create(ArtworkService),
			await moduleRef.create(ArtworkService),
		];
		const runTask = vi.spyOn(server.app.get(ParserPool), "runTask");
		await Promise.all(
			services.map((service) =>
				service.findOrCreateArtwork(user.id, {
					contentHash: hashImage(image),
					readImage: async () => image,
				}),
			),
		);
		expect(runTask).toHaveBeenCalledOnce();
	});

	it("does not fail its track if its parser fails", async () => {
		const pool = server.app.get(ParserPool);
		const runTask = pool.runTask.bind(pool);
		vi.spyOn(pool, "runTask").mockImplementation((name, ...rest) =>
			name === "readCover"
				? Promise.reject(new ParserFailedException("timeout"))
				: runTask(name, ...rest),
		);
		const { track } = await createLibrary();
		expect(track).toMatchObject({ status: "ready", artworkKey: null });
	});

	it("counts in usage until its last track is deleted", async () => {
		const { http, tracks, getUsedBytes } = await createLibrary(
			SAME_COVER_PATHS.slice(1),
		);
		await http.delete(`/api/tracks/${tracks[0].id}`);
		expect(await getUsedBytes()).toBeGreaterThan(tracks[1].sizeBytes);
		await http.delete(`/api/tracks/${tracks[1].id}`);
		expect(await getUsedBytes()).toBe(0);
	});

	it("cannot be set again by its key on a full account", async () => {
		const { api, track, setFreeBytes } = await createLibrary();
		const setCover = (artworkKey: string | null, editedAt: string) =>
			api.library.editTrack(track.id, { artworkKey, editedAt });
		await setCover(null, createStamp(1));
		await setFreeBytes(0);
		const edit = setCover(track.artworkKey, createStamp(2));
		await expect(edit).rejects.toMatchObject({ code: "quota_exceeded" });
	});

	it("is not found by another account", async () => {
		const { track } = await createLibrary();
		const { http } = await signUp(server);
		await http.get(`/api/artwork/${track.artworkKey}`).expect(404);
	});
});

describe("PUT /tracks/:id/artwork", () => {
	it("serves three sizes in the image's proportions", async () => {
		const { http, putCover } = await createLibrary();
		const { body: track } = await putCover(
			await createImage("red", 2400, 1200),
		);
		for (const [size, width] of Object.entries({
			small: 168,
			medium: 512,
			large: 1200,
		})) {
			const { body } = await http
				.get(`/api/artwork/${track.artworkKey}?size=${size}`)
				.expect("content-type", "image/webp");
			expect(await sharp(body).metadata()).toMatchObject({
				width,
				height: width / 2,
			});
		}
	});

	it("syncs a blurhash and five colours, the dominant first", async () => {
		const { api, putCover } = await createLibrary();
		await putCover(
			await sharp(await createImage("blue", 32, 24))
				.extend({ top: 8, background: "red" })
				.toBuffer(),
		);
		const [artwork] = (await api.library.getChanges({})).artworks;
		expect(isBlurhashValid(artwork.blurhash).result).toBe(true);
		expect(artwork.colors).toEqual([
			"#0000ff",
			"#ff0000",
			"#0000ff",
			"#ff0000",
			"#0000ff",
		]);
	});

	it("accepts a 16-bit greyscale image with transparency", async () => {
		const { putCover } = await createLibrary();
		const image = sharp(await createImage("grey"))
			.ensureAlpha(0.5)
			.toColourspace("grey16");
		await putCover(await image.toBuffer()).expect(200);
	});

	it("counts the new cover in place of the old one", async () => {
		const { track, putCover, getUsedBytes } = await createLibrary();
		const image = await createImage("red");
		await putCover(image).expect(200);
		expect(await getUsedBytes()).toBe(track.sizeBytes + image.length);
	});

	it("keeps the cover of a later edit", async () => {
		const { putCover } = await createLibrary();
		const later = await putCover(await createImage("red"), createStamp(2));
		const { body } = await putCover(
			await createImage("green"),
			createStamp(1),
		);
		expect(body).toMatchObject({
			artworkKey: later.body.artworkKey,
			isArtworkApplied: false,
		});
	});

	it("refuses a larger cover on a full account", async () => {
		const { putCover, setFreeBytes } = await createLibrary();
		await setFreeBytes(0);
		await putCover(await createImage("red", 1000)).expect(
			413,
			/quota_exceeded/,
		);
	});

	it("accepts a smaller cover on a full account", async () => {
		const { putCover, setFreeBytes } = await createLibrary();
		await setFreeBytes(0);
		await putCover(await createImage("red", 1)).expect(200);
	});

	it.each([
		"",
		"text",
		'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
	])("refuses the body %j", async (body) => {
		const { putCover } = await createLibrary();
		await putCover(Buffer.from(body)).expect(415, /unsupported_format/);
	});

	it("refuses an image over the byte limit", async () => {
		const { track, token } = await createLibrary();
		const response = await fetch(
			`${server.url}/api/tracks/${track.id}/artwork?editedAt=${createStamp(1)}`,
			{
				method: "PUT",
				headers: { authorization: `Bearer ${token}` },
				body: Buffer.alloc(LIMITS.artworkBytes + 1),
			},
		);
		expect((await response.json()).code).toBe("file_too_large");
	});

	it("refuses an image over the pixel limit", async () => {
		const { putCover } = await createLibrary();
		await putCover(await createImage("red", 7100)).expect(
			413,
			/file_too_large/,
		);
	});
});

describe("a size that is rendered on first view", () => {
	it("is stored for later views", async () => {
		const { http, user, track } = await createLibrary();
		await http.get(`/api/artwork/${track.artworkKey}?size=large`);
		expect(
			await listStoredKeys(server, user.id, track.artworkKey),
		).toContain(getImageKey(user.id, track.artworkKey, "large"));
	});

	it("does not count in usage", async () => {
		const { http, track, getUsedBytes } = await createLibrary();
		const usedBytes = await getUsedBytes();
		await http
			.get(`/api/artwork/${track.artworkKey}?size=large`)
			.expect(200);
		expect(await getUsedBytes()).toBe(usedBytes);
	});

	it("falls back to the small size if its parser fails", async () => {
		const { http, track } = await createLibrary();
		vi.spyOn(server.app.get(CoverParserPool), "runTask").mockRejectedValue(
			new ParserFailedException("timeout"),
		);
		const path = `/api/artwork/${track.artworkKey}`;
		const { body } = await http.get(`${path}?size=large`).expect(200);
		expect(body).toEqual((await http.get(`${path}?size=small`)).body);
	});

	it("is served when the storage is full", async () => {
		const { http, track } = await createLibrary();
		vi.spyOn(server.app.get(Storage), "writeObject").mockRejectedValue(
			new Error("ENOSPC"),
		);
		await http
			.get(`/api/artwork/${track.artworkKey}?size=large`)
			.expect(200);
	});

	it("leaves no file if the account is deleted during the rendering", async () => {
		const { api, http, user, track } = await createLibrary();
		vi.spyOn(server.app.get(CoverParserPool), "runTask").mockImplementation(
			async () => {
				await api.account.deleteAccount();
				return createImage("red");
			},
		);
		await http.get(`/api/artwork/${track.artworkKey}?size=large`);
		expect(await listStoredKeys(server, user.id, track.artworkKey)).toEqual(
			[],
		);
	});
});

describe("an artwork grant", () => {
	it("reads a cover without a session", async () => {
		const { createGrantedUrl } = await createLibrary();
		const { headers } = await fetch(await createGrantedUrl());
		expect(headers.get("content-type")).toBe("image/webp");
	});

	it("is the same string for days", async () => {
		const { createGrantedUrl } = await createLibrary();
		const now = vi
			.spyOn(Date, "now")
			.mockReturnValue(Date.parse("2026-01-02"));
		const url = await createGrantedUrl();
		now.mockReturnValue(Date.parse("2026-01-07"));
		expect(await createGrantedUrl()).toBe(url);
	});

	it("is refused once it has expired", async () => {
		const { createGrantedUrl } = await createLibrary();
		const now = vi
			.spyOn(Date, "now")
			.mockReturnValue(Date.parse("2020-01-01"));
		const url = await createGrantedUrl();
		now.mockRestore();
		expect((await fetch(url)).status).toBe(403);
	});

	it("is refused if it is changed", async () => {
		const { createGrantedUrl } = await createLibrary();
		expect((await fetch(`${await createGrantedUrl()}9`)).status).toBe(403);
	});

	it("is refused once the account is deleted", async () => {
		const { user, createGrantedUrl } = await createLibrary();
		const url = await createGrantedUrl();
		await fetch(url);
		await server.runQuery("DELETE FROM users WHERE id = $1", [user.id]);
		server.app.get(AccountStatusService).invalidateAccount(user.id);
		expect((await fetch(url)).status).toBe(403);
	});
});

describe("artwork cleanup", () => {
	it("deletes a replaced cover and keeps its replacement", async () => {
		const { user, track, putCover } = await createLibrary();
		const { body } = await putCover(await createImage("red"));
		await runCleanupAfterGracePeriod();
		await waitUntil(
			"the old cover is deleted",
			async () =>
				(await listStoredKeys(server, user.id, track.artworkKey))
					.length === 0,
		);
		expect(
			await listStoredKeys(server, user.id, body.artworkKey),
		).toHaveLength(2);
	});

	it("keeps the cover of a track in Recently deleted", async () => {
		const { api, http, track } = await createLibrary();
		await http.delete(`/api/tracks/${track.id}`);
		await runCleanupAfterGracePeriod();
		await api.library.restoreDeletedTracks({ trackIds: [track.id] });
		await http.get(`/api/artwork/${track.artworkKey}`).expect(200);
	});
});
