import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { expectError, FILE_BYTES, signUpWithTrack } from "./helpers";

export function describeStreaming(server: ServerHandle): void {
	describe("streaming", () => {
		it("serves a range without a session", async () => {
			const { api, trackId, content } = await signUpWithTrack(server);
			const { url } = await api.playback.getStreamLink(
				trackId,
				"playable",
			);
			const response = await fetch(url, {
				headers: { range: "bytes=100-199" },
			});
			expect(response.status).toBe(206);
			expect(Object.fromEntries(response.headers)).toMatchObject({
				"content-type": "audio/wav",
				"content-range": `bytes 100-199/${FILE_BYTES}`,
			});
			expect(Buffer.from(await response.arrayBuffer())).toEqual(
				content.subarray(100, 200),
			);
		});

		it("refuses a changed link", async () => {
			const { api, trackId } = await signUpWithTrack(server);
			const { url } = await api.playback.getStreamLink(
				trackId,
				"playable",
			);
			expect((await fetch(`${url}0`)).status).toBe(403);
		});

		it("issues no link for a deleted track", async () => {
			const { api, trackId } = await signUpWithTrack(server);
			await api.library.deleteTracks({ trackIds: [trackId] });
			await expectError(
				api.playback.getStreamLink(trackId, "playable"),
				"not_found",
			);
		});
	});
}
