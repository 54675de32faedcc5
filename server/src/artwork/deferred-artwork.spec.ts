import { stat } from "node:fs/promises";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { createStamp } from "@cratewell/test/support/library";
import { useTestServer } from "@cratewell/test/support/test-server";
import { describe, expect, it } from "vitest";
import { SubscriptionService } from "../billing/subscription.service";
import { ArtworkCleanupService } from "./artwork-cleanup.service";
import { DeferredArtworkService } from "./deferred-artwork.service";

const server = useTestServer();

/** Uploads a track with a cover to an account that has room for its audio only. */
async function fillAccount() {
	const { api, user } = await signUp(server);
	const setUsedBytes = (usedBytes: number) =>
		server.runQuery("UPDATE users SET used_bytes = $2 WHERE id = $1", [
			user.id,
			usedBytes,
		]);
	const path = getFixturePath("apev2-cover.mp3");
	await setUsedBytes(user.quotaBytes - (await stat(path)).size);
	const { id: trackId } = await uploadTrack({ api }, path);
	return {
		api,
		user,
		trackId,
		setUsedBytes,
		getArtworkKey: async () =>
			(await api.library.getTrack(trackId)).artworkKey,
	};
}

async function runRecurringJobs() {
	await server.runQuery(
		"UPDATE artworks SET last_used_at = now() - interval '1 day'",
	);
	await server.app.get(ArtworkCleanupService).deleteUnusedArtwork();
	await server.app.get(DeferredArtworkService).attachDeferredArtworks();
}

describe("an embedded cover that does not fit the quota", () => {
	it("is left out while the account is full", async () => {
		const { api, user, getArtworkKey } = await fillAccount();
		await runRecurringJobs();
		expect(await getArtworkKey()).toBeNull();
		expect((await api.account.getUser()).usedBytes).toBe(user.quotaBytes);
	});

	it("is attached after an upgrade", async () => {
		const { user, getArtworkKey } = await fillAccount();
		await server.app
			.get(SubscriptionService)
			.grantPlan(user.id, "plus", new Date("2999-01-01"));
		await expect.poll(getArtworkKey, { timeout: 30_000 }).not.toBeNull();
	});

	it("counts in usage once space is freed", async () => {
		const { api, setUsedBytes } = await fillAccount();
		await setUsedBytes(0);
		await runRecurringJobs();
		expect((await api.account.getUser()).usedBytes).toBeGreaterThan(0);
	});

	it("does not overwrite an edit of the cover", async () => {
		const { api, trackId, setUsedBytes, getArtworkKey } =
			await fillAccount();
		await api.library.editTrack(trackId, {
			artworkKey: null,
			editedAt: createStamp(1),
		});
		await setUsedBytes(0);
		await runRecurringJobs();
		expect(await getArtworkKey()).toBeNull();
	});
});
