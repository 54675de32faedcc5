import { execFileSync } from "node:child_process";
import { hash } from "node:crypto";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { listStoredKeys } from "@cratewell/test/support/stored-keys";
import { useTestServer } from "@cratewell/test/support/test-server";
import { afterEach, describe, expect, it, vi } from "vitest";
import { UnreadableAudioException } from "./ffmpeg";
import { TranscodeService } from "./transcode.service";

// The cache holds two small copies of the two-second fixtures.
const server = useTestServer({ variables: { SMALL_COPY_CACHE_GB: "0.00006" } });
afterEach(() => vi.restoreAllMocks());

async function createTrack(fileName = "riff-info-ascii.wav") {
	const account = await signUp(server);
	const track = await uploadTrack(account, getFixturePath(fileName));
	return {
		...account,
		track,
		getLink: (copy) => account.api.playback.getStreamLink(track.id, copy),
		hasSmallCopy: async () =>
			(await listStoredKeys(server, account.user.id, "/small/")).length >
			0,
	};
}

async function downloadLink({ url }) {
	return Buffer.from(await (await fetch(url)).arrayBuffer());
}

function hashSamples(source: string, input?: Buffer): string {
	const outputArguments = "-map 0:a -codec:a pcm_s32le -f md5 -".split(" ");
	return execFileSync(
		"ffmpeg",
		["-loglevel", "error", "-i", source, ...outputArguments],
		{ input, encoding: "utf8" },
	);
}

function spyOnConversions() {
	return vi.spyOn(server.app.get(TranscodeService), "convertAudio");
}

describe("the playable copy", () => {
	it.each(["alac-24.m4a", "little-endian.aifc"])(
		"of %s is FLAC with the same samples",
		async (fileName) => {
			const { getLink } = await createTrack(fileName);
			const content = await downloadLink(await getLink("playable"));
			expect(content.toString("latin1", 0, 4)).toBe("fLaC");
			expect(hashSamples("pipe:", content)).toBe(
				hashSamples(getFixturePath(fileName)),
			);
		},
	);
});

describe("the small copy", () => {
	it("is the M4A file that its link describes", async () => {
		const link = await (await createTrack()).getLink("small");
		const content = await downloadLink(link);
		expect(link).toMatchObject({
			format: "m4a",
			sizeBytes: content.length,
			contentHash: hash("sha256", content),
		});
	});

	it("has its seek index before the audio", async () => {
		const { getLink } = await createTrack();
		const content = await downloadLink(await getLink("small"));
		expect(content.toString("latin1")).toMatch(/moov.*mdat/s);
	});

	it("is made once for parallel requests", async () => {
		const { getLink } = await createTrack();
		const convertAudio = spyOnConversions();
		const links = await Promise.all(
			Array.from({ length: 8 }, () => getLink("small")),
		);
		expect(links.map((link) => link.format)).toEqual(Array(8).fill("m4a"));
		expect(convertAudio).toHaveBeenCalledOnce();
	});

	it("is free of quota, like the playable copy", async () => {
		const { http, track, getLink } = await createTrack("alac-24.m4a");
		await getLink("small");
		expect((await http.get("/api/me")).body.usedBytes).toBe(
			track.sizeBytes,
		);
	});

	it("is the original if that is already small", async () => {
		const { track, getLink } = await createTrack("live-1.mp3");
		expect((await getLink("small")).contentHash).toBe(track.contentHash);
	});

	it("is the playable copy until a long recording is converted", async () => {
		const { track, getLink } = await createTrack();
		await server.runQuery(
			"UPDATE tracks SET duration_ms = 10800000 WHERE id = $1",
			[track.id],
		);
		expect((await getLink("small")).format).toBe("wav");
		await waitUntil(
			"the small copy is ready",
			async () => (await getLink("small")).format === "m4a",
		);
	});

	it("is the playable copy if the conversion fails", async () => {
		const { getLink } = await createTrack();
		spyOnConversions().mockRejectedValueOnce(
			new UnreadableAudioException(),
		);
		expect((await getLink("small")).format).toBe("wav");
	});

	it("evicts the least recently used copy from a full cache", async () => {
		const [first, second, third] = await Promise.all([
			createTrack(),
			createTrack(),
			createTrack(),
		]);
		for (const { getLink } of [first, second, first, third])
			await getLink("small");
		await waitUntil(
			"the second copy is evicted",
			async () => !(await second.hasSmallCopy()),
		);
		expect(await first.hasSmallCopy()).toBe(true);
	});

	it("is removed with its track", async () => {
		const { api, http, track, getLink, hasSmallCopy } = await createTrack();
		await getLink("small");
		expect(await hasSmallCopy()).toBe(true);
		await http.delete(`/api/tracks/${track.id}`);
		await api.library.purgeAllDeletedTracks();
		await waitUntil(
			"the copy is deleted",
			async () => !(await hasSmallCopy()),
		);
	});
});
