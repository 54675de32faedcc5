import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createPlaylist, createStamp } from "../support/library";
import { signUpWithTrack, uploadNoise } from "./helpers";

export function describeMixes(server: ServerHandle): void {
	describe("mixes", () => {
		it("regenerates the four kinds after the library changed", async () => {
			const account = await signUpWithTrack(server);
			const { library, trackId } = account;
			await library.getMixes();
			const newerId = await uploadNoise(account);
			await library.editTrack(trackId, {
				editedAt: createStamp(1),
				isFavorite: true,
			});
			await library.recordPlay(newerId, {
				playId: randomUUID(),
				playedAt: createStamp(1),
			});
			const bothIds = expect.arrayContaining([trackId, newerId]);
			expect(await library.getMixes()).toMatchObject([
				{ kind: "favorites", trackIds: [trackId] },
				{ kind: "mostPlayed", trackIds: [newerId] },
				{ kind: "recentlyAdded", trackIds: bothIds },
				{ kind: "artistShuffle", trackIds: bothIds },
			]);
		});

		it("gives parallel requests the same mixes", async () => {
			const { library } = await signUpWithTrack(server);
			const [first, second] = await Promise.all([
				library.getMixes(),
				library.getMixes(),
			]);
			expect(second).toEqual(first);
		});

		it("keeps the mixes through an unrelated change", async () => {
			const account = await signUpWithTrack(server);
			const mixes = await account.library.getMixes();
			await createPlaylist(account);
			expect(await account.library.getMixes()).toEqual(mixes);
		});

		it("leaves out a deleted track", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			await library.getMixes();
			await library.deleteTracks({ trackIds: [trackId] });
			expect(
				(await library.getMixes()).flatMap((mix) => mix.trackIds),
			).toEqual([]);
		});
	});
}
