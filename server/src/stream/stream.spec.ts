import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { STORAGE_BACKENDS } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { parse as parseContentDisposition } from "content-disposition";
import { describe, expect, it, onTestFinished, vi } from "vitest";

const content = createNoiseFile(10_000);

async function fetchStatus(url) {
	const response = await fetch(url);
	await response.arrayBuffer();
	return response.status;
}

describe.each(STORAGE_BACKENDS)(
	"streaming from $name",
	({ name, variables }) => {
		const server = useTestServer({ variables });

		async function createLink() {
			const account = await signUp(server);
			const { id } = await uploadContent(account, content);
			return {
				account,
				id,
				...(await account.api.playback.getStreamLink(id, "playable")),
			};
		}

		it.each([
			["bytes=100-199", 100, 200],
			["bytes=9000-", 9_000, 10_000],
			["bytes=-10", 9_990, 10_000],
		])("serves Range: %s", async (range, startOffset, endOffset) => {
			const response = await fetch((await createLink()).url, {
				headers: { range },
			});
			expect(response.headers.get("content-range")).toBe(
				`bytes ${startOffset}-${endOffset - 1}/10000`,
			);
			expect(Buffer.from(await response.arrayBuffer())).toEqual(
				content.subarray(startOffset, endOffset),
			);
		});

		it("refuses a range past the end", async () => {
			const response = await fetch((await createLink()).url, {
				headers: { range: "bytes=10000-" },
			});
			expect(response.status).toBe(416);
		});

		it("takes the content type from the audio, not from its name", async () => {
			const account = await signUp(server);
			const { id } = await uploadTrack(
				account,
				getFixturePath("really-flac.mp3"),
			);
			const { url } = await account.api.playback.getStreamLink(
				id,
				"original",
			);
			expect((await fetch(url)).headers.get("content-type")).toBe(
				"audio/flac",
			);
		});

		it("names an attachment as it was uploaded", async () => {
			const fileName = "01. Répétition no. 2 (v1.5).mp3";
			const account = await signUp(server);
			const { id } = await uploadTrack(account, getFixturePath(fileName));
			const { body } = await account.http.get(
				`/api/tracks/${id}/stream?copy=original&attachment=true`,
			);
			const { headers } = await fetch(body.url);
			expect(
				parseContentDisposition(headers.get("content-disposition")),
			).toMatchObject({
				type: "attachment",
				parameters: { filename: fileName },
			});
		});

		it("refuses a link with a changed parameter", async () => {
			const { url } = await createLink();
			expect(
				await fetchStatus(url.replace("audio%2Fwav", "text%2Fhtml")),
			).toBe(403);
		});

		it("gives no link to another account's track", async () => {
			const { id } = await createLink();
			await (await signUp(server)).http
				.get(`/api/tracks/${id}/stream`)
				.expect(404);
		});

		it("gives no link to a suspended account", async () => {
			const { account, id } = await createLink();
			await server.runQuery(
				"UPDATE users SET suspended_at = now() WHERE id = $1",
				[account.user.id],
			);
			await account.http
				.get(`/api/tracks/${id}/stream`)
				.expect(403, /account_suspended/);
		});

		// The store checks its own links.
		if (name !== "disk") return;

		describe("through the server", () => {
			it("refuses a link from its expiry on", async () => {
				const { url, expiresAt } = await createLink();
				vi.setSystemTime(expiresAt);
				onTestFinished(() => vi.useRealTimers());
				expect(await fetchStatus(url)).toBe(403);
			});

			it.each(["key", "user", "expires", "signature"])(
				"refuses a link without its %s",
				async (parameter) => {
					const url = new URL((await createLink()).url);
					url.searchParams.delete(parameter);
					expect(await fetchStatus(url)).toBe(403);
				},
			);

			it.each([
				["suspends", "UPDATE users SET suspended_at = now()"],
				["deletes", "DELETE FROM users"],
			])(
				"ends a link in use when another process %s the account",
				async (_action, statement) => {
					const { account, url } = await createLink();
					expect(await fetchStatus(url)).toBe(200);
					await server.runQuery(
						`${statement} WHERE id = $1 RETURNING pg_notify('account_changed', id::text)`,
						[account.user.id],
					);
					await expect
						.poll(() => fetchStatus(url), { timeout: 20_000 })
						.toBe(403);
				},
			);
		});
	},
);
