import { randomUUID } from "node:crypto";
import {
	buildUploadRequest,
	waitUntilProcessed,
} from "@cratewell/dev-server/upload-file";
import { signUp } from "@cratewell/test/support/accounts";
import { createPlaylist, createStamp } from "@cratewell/test/support/library";
import { STORAGE_BACKENDS } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import { createNoiseFile, sendPart } from "@cratewell/test/support/uploads";
import { unzipArchive } from "@cratewell/test/support/zip";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { Storage } from "../storage/storage";
import { getAudioKey } from "../storage/storage-keys";

const editedAt = createStamp(1);

async function uploadNamedFile({ api }, fileName, folder) {
	const content = createNoiseFile(2_000);
	const { id, uploadUrl } = await api.uploads.createUpload({
		...buildUploadRequest(fileName, content),
		folder,
	});
	await sendPart(uploadUrl, content);
	await waitUntilProcessed(api, id);
	return { id, content };
}

async function downloadExport({ api }, request = {}) {
	const response = await fetch((await api.account.createExport(request)).url);
	return unzipArchive(Buffer.from(await response.arrayBuffer()));
}

describe.each(STORAGE_BACKENDS)("export from $name", ({ variables }) => {
	const server = useTestServer({ variables });

	it("holds byte-identical originals under unsafe and colliding names", async () => {
		const account = await signUp(server);
		const first = await uploadNamedFile(account, "What?.wav", "../Live");
		const second = await uploadNamedFile(account, "what*.wav", "../Live");
		const loose = await uploadNamedFile(account, "Café 夜.wav");
		await account.api.library.editTrack(first.id, { trackNo: 1, editedAt });
		expect(await downloadExport(account)).toEqual({
			"Music/_/Live/What_.wav": first.content,
			"Music/_/Live/what_ (2).wav": second.content,
			"Music/Unknown Artist/Unknown Album/Café 夜.wav": loose.content,
			"library.json": expect.any(Buffer),
		});
	});

	it("writes playlists with paths relative to their file", async () => {
		const account = await signUp(server);
		const first = await uploadNamedFile(account, "a.wav", "Set");
		const second = await uploadNamedFile(account, "b.wav", "Set");
		await createPlaylist(account, [second.id, first.id, second.id]);
		const files = await downloadExport(account);
		expect(
			String(files["Playlists/Road trip.m3u8"]).match(/^[^#\n].*/gm),
		).toEqual([
			"../Music/Set/b.wav",
			"../Music/Set/a.wav",
			"../Music/Set/b.wav",
		]);
	});

	it("writes edits, lyrics and play counts as JSON", async () => {
		const account = await signUp(server);
		const { id } = await uploadNamedFile(account, "a.wav", "Set");
		const fields = {
			title: 'The "Edit"',
			lyrics: "One\nTwo",
			isFavorite: true,
		};
		await account.api.library.editTrack(id, { ...fields, editedAt });
		await account.api.library.recordPlay(id, {
			playId: randomUUID(),
			playedAt: editedAt,
		});
		const files = await downloadExport(account);
		expect(JSON.parse(String(files["library.json"])).tracks).toMatchObject([
			{ ...fields, playCount: 1, path: "Music/Set/a.wav" },
		]);
	});

	it("includes a replaced cover", async () => {
		const account = await signUp(server);
		const { id } = await uploadNamedFile(account, "a.wav", "Set");
		const image = await sharp({
			create: { width: 8, height: 8, channels: 3, background: "teal" },
		})
			.png()
			.toBuffer();
		await account.api.library.replaceArtwork(
			id,
			new Uint8Array(image).buffer,
			editedAt,
		);
		expect((await downloadExport(account))["Music/Set/cover.png"]).toEqual(
			image,
		);
	});

	it("works over quota", async () => {
		const account = await signUp(server);
		const { content } = await uploadNamedFile(account, "a.wav", "Set");
		await server.runQuery(
			"UPDATE users SET used_bytes = 5e9 WHERE id = $1",
			[account.user.id],
		);
		expect((await downloadExport(account))["Music/Set/a.wav"]).toEqual(
			content,
		);
	});

	it("names a lost file and exports the rest", async () => {
		const account = await signUp(server);
		const lost = await uploadNamedFile(account, "a.wav", "Set");
		const kept = await uploadNamedFile(account, "b.wav", "Set");
		await server.app
			.get(Storage)
			.deleteObjects([getAudioKey(account.user.id, lost.id, "original")]);
		const files = await downloadExport(account);
		expect(files["Music/Set/b.wav"]).toEqual(kept.content);
		expect(String(files["Missing files.txt"])).toContain("Music/Set/a.wav");
	});

	it("limits an album's zip to its tracks that are not deleted", async () => {
		const account = await signUp(server);
		const kept = await uploadNamedFile(account, "a.wav");
		const deleted = await uploadNamedFile(account, "b.wav");
		const moved = await uploadNamedFile(account, "c.wav");
		await account.api.library.deleteTracks({ trackIds: [deleted.id] });
		await account.api.library.editTrack(moved.id, {
			album: "Other",
			editedAt,
		});
		expect(
			await downloadExport(account, { albumTrackId: kept.id }),
		).toEqual({ "a.wav": kept.content });
	});

	it("does not find another account's album", async () => {
		const { id } = await uploadNamedFile(await signUp(server), "a.wav");
		const { http } = await signUp(server);
		await http.post("/api/exports").send({ albumTrackId: id }).expect(404);
	});

	it("refuses an album's link that was changed to the whole library", async () => {
		const account = await signUp(server);
		const { id } = await uploadNamedFile(account, "a.wav");
		const url = new URL(
			(await account.api.account.createExport({ albumTrackId: id })).url,
		);
		url.searchParams.delete("albumTrackId");
		expect((await fetch(url)).status).toBe(403);
	});
});
