import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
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
import { AccountDeletionService } from "../account/account-deletion.service";
import { ModerationService } from "../operator/moderation.service";
import { SETTINGS } from "../settings/settings";
import { startApplicationContext } from "../start-server";
import { Storage } from "../storage/storage";

const content = createNoiseFile(10_000);

/** More than the socket buffers hold, so the server must wait for its client. */
const LARGE_FILE_BYTES = 20_000_000;

async function fetchStatus(url) {
	const response = await fetch(url);
	await response.arrayBuffer();
	return response.status;
}

describe.each(STORAGE_BACKENDS)(
	"streaming from $name",
	({ name, variables }) => {
		const server = useTestServer({ variables });

		async function createLink(file = content) {
			const account = await signUp(server);
			const { id } = await uploadContent(account, file);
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
			it("keeps the bytes of a stalled response apart from a later one", async () => {
				const files = [
					createNoiseFile(LARGE_FILE_BYTES),
					createNoiseFile(LARGE_FILE_BYTES),
				];
				const stalled = await fetch((await createLink(files[0])).url);
				const later = await fetch((await createLink(files[1])).url);
				expect(
					files[1].equals(Buffer.from(await later.arrayBuffer())),
				).toBe(true);
				expect(
					files[0].equals(Buffer.from(await stalled.arrayBuffer())),
				).toBe(true);
			});

			it("releases the file when its client disconnects", async () => {
				const { url } = await createLink(
					createNoiseFile(LARGE_FILE_BYTES),
				);
				const withLocalFile = vi.spyOn(
					server.app.get(Storage),
					"withLocalFile",
				);
				onTestFinished(() => withLocalFile.mockRestore());
				await (await fetch(url)).body.cancel();
				await expect
					.poll(() => withLocalFile, { timeout: 20_000 })
					.toHaveResolved();
			});

			it("answers HEAD with the file's length", async () => {
				const { headers } = await fetch((await createLink()).url, {
					method: "HEAD",
				});
				expect(headers.get("content-length")).toBe("10000");
			});

			it("answers 304 to the file's own ETag", async () => {
				const { account, url } = await createLink();
				const { headers } = await fetch(url, { method: "HEAD" });
				await account.http
					.get(url.slice(server.url.length))
					.set("if-none-match", headers.get("etag"))
					.expect(304);
			});

			it.each([SERVER_TIME_HEADER, "x-content-type-options"])(
				"sends %s with audio",
				async (header) => {
					const { headers } = await fetch((await createLink()).url);
					expect(headers.has(header)).toBe(true);
				},
			);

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
				[
					"suspends",
					(app, user) =>
						app
							.get(ModerationService)
							.setSuspended(user.email, true),
				],
				[
					"deletes",
					(app, user) =>
						app.get(AccountDeletionService).deleteAccount(user.id),
				],
			])(
				"ends a link in use when another server %s the account",
				async (_action, changeStatus) => {
					const { account, url } = await createLink();
					const otherApp = await startApplicationContext({
						settings: {
							...server.app.get(SETTINGS),
							SERVER_ROLE: "api",
						},
						receiptVerifiers: [],
					});
					onTestFinished(() => otherApp.close());
					expect(await fetchStatus(url)).toBe(200);
					await changeStatus(otherApp, account.user);
					await expect
						.poll(() => fetchStatus(url), { timeout: 20_000 })
						.toBe(403);
				},
			);
		});
	},
);
