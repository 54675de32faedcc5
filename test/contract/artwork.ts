import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createStamp } from "../support/library";
import {
	createImage,
	expectError,
	FILE_BYTES,
	getUsedBytes,
	signUpWithCover,
	signUpWithTrack,
	uploadNoise,
} from "./helpers";

export function describeArtwork(server: ServerHandle): void {
	describe("artwork", () => {
		it("serves a cover to a session", async () => {
			const { http, artworkKey } = await signUpWithCover(server);
			await http
				.get(`/api/artwork/${artworkKey}?size=small`)
				.expect(200)
				.expect("content-type", /^image\//);
		});

		it("serves a cover for an unchanged grant only", async () => {
			const { api, artworkKey } = await signUpWithCover(server);
			const { grant } = await api.artwork.getGrant();
			const url = api.artwork.buildSignedUrl(artworkKey, "small", grant);
			expect((await fetch(url)).status).toBe(200);
			expect((await fetch(`${url}0`)).status).toBe(403);
		});

		it("describes the covers of a page in sync", async () => {
			const { library, artworkKey } = await signUpWithCover(server);
			expect((await library.getChanges({})).artworks).toMatchObject([
				{ key: artworkKey, width: 32, height: 32 },
			]);
		});

		it("reports a replacement that lost to a later one", async () => {
			const { library, trackId, artworkKey } =
				await signUpWithCover(server);
			const result = await library.replaceArtwork(
				trackId,
				await createImage("blue"),
				createStamp(0),
			);
			expect(result).toMatchObject({
				artworkKey,
				isArtworkApplied: false,
			});
		});

		it("refuses a body that is not an image", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			await expectError(
				library.replaceArtwork(
					trackId,
					new ArrayBuffer(100),
					createStamp(1),
				),
				"unsupported_format",
			);
		});

		it("counts a shared cover once", async () => {
			const account = await signUpWithCover(server);
			const otherId = await uploadNoise(account);
			const usedBytes = await getUsedBytes(account);
			await account.library.editTrack(otherId, {
				editedAt: createStamp(1),
				artworkKey: account.artworkKey,
			});
			expect(usedBytes).toBeGreaterThan(2 * FILE_BYTES);
			expect(await getUsedBytes(account)).toBe(usedBytes);
		});

		it("frees a cover that its last track loses", async () => {
			const account = await signUpWithCover(server);
			await account.library.editTrack(account.trackId, {
				editedAt: createStamp(2),
				artworkKey: null,
			});
			expect(await getUsedBytes(account)).toBe(FILE_BYTES);
		});
	});
}
