import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import type { Track } from "@cratewell/models/track";
import { signUp, type TestAccount } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { createStamp } from "@cratewell/test/support/library";
import { listKeys } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { addDays } from "date-fns/addDays";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { ParserFailedException, ParserPool } from "../parser/parser-pool";
import { OrphanSweepService } from "../storage/orphan-sweep.service";
import { Storage } from "../storage/storage";
import { DeletedTrackService } from "../track/deleted-track.service";
import { createProgram } from "./program";

const server = useTestServer();
let account: TestAccount;
let track: Track;

beforeEach(async () => {
	account = await signUp(server);
	const { id } = await uploadContent(account, createNoiseFile());
	track = await account.api.library.getTrack(id);
});
afterEach(() => account.api.account.deleteAccount());

async function runOperator(...commandArguments) {
	const lines = [];
	const errorMessage = await createProgram((command) =>
		command(server.app, (line) => lines.push(line)),
	)
		.parseAsync(commandArguments, { from: "user" })
		.then(
			() => null,
			(error) => error.message,
		);
	return { output: lines.join("\n"), errorMessage };
}

describe("grant", () => {
	it("sets the plan of an address typed in any case", async () => {
		await runOperator(
			"grant",
			account.user.email.toUpperCase(),
			"pro",
			"--until",
			"2999-01-01",
		);
		expect((await account.api.account.getUser()).plan).toBe("pro");
	});

	it("replaces the previous grant", async () => {
		await runOperator(
			"grant",
			account.user.email,
			"pro",
			"--until",
			"2999-01-01T00:00:00Z",
		);
		await runOperator(
			"grant",
			account.user.email,
			"plus",
			"--until",
			"2001-01-01T00:00:00+02:00",
		);
		expect((await account.api.account.getUser()).plan).toBe("free");
	});

	it("names an unknown address", async () => {
		const { errorMessage } = await runOperator(
			"grant",
			"nobody@example.com",
			"pro",
			"--until",
			"2999-01-01",
		);
		expect(errorMessage).toBe(
			"No account has the address nobody@example.com.",
		);
	});
});

describe("takedown", () => {
	it("deletes the track, its usage and its file for good", async () => {
		const { cursor } = await account.api.library.getChanges({});
		await runOperator("takedown", track.id);
		expect(
			await account.api.library.getChanges({ since: cursor }),
		).toMatchObject({
			deletedTrackIds: [track.id],
			user: { usedBytes: 0 },
		});
		expect(await account.api.library.getDeletedTracks()).toEqual([]);
		expect(
			await listKeys(server.app.get(Storage), `${account.user.id}/`),
		).toEqual([]);
	});

	it("reaches a track in Recently deleted", async () => {
		await account.api.library.deleteTracks({ trackIds: [track.id] });
		await runOperator("takedown", track.id);
		expect(await account.api.library.getDeletedTracks()).toEqual([]);
	});

	it("mails the owner, with the title as text", async () => {
		await account.api.library.editTrack(track.id, {
			title: "<b>Loud</b>",
			editedAt: createStamp(1),
		});
		await runOperator("takedown", track.id);
		const getMail = () => server.inbox.getLastMessage(account.user.email);
		await waitUntil("the mail arrives", async () =>
			getMail().subject.includes("removed"),
		);
		expect(getMail().text).toContain("<b>Loud</b>");
		expect(getMail().html).toContain("&lt;b&gt;Loud&lt;/b&gt;");
	});

	it("names an unknown track", async () => {
		const { errorMessage } = await runOperator("takedown", randomUUID());
		expect(errorMessage).toMatch(/^No track has the id/);
	});
});

describe("suspend", () => {
	it("stops streaming and uploading", async () => {
		const { url } = await account.api.playback.getStreamLink(
			track.id,
			"original",
		);
		await runOperator("suspend", account.user.email);
		expect((await fetch(url)).status).toBe(403);
		await expect(
			createUpload(account, createNoiseFile()),
		).rejects.toMatchObject({ code: "account_suspended" });
	});

	it("stops the upload of a cover", async () => {
		await runOperator("suspend", account.user.email);
		await expect(
			account.api.library.replaceArtwork(
				track.id,
				new ArrayBuffer(1),
				createStamp(1),
			),
		).rejects.toMatchObject({ code: "account_suspended" });
	});

	it("is undone by reinstate", async () => {
		await runOperator("suspend", account.user.email);
		await runOperator("reinstate", account.user.email);
		await account.http.get(`/api/tracks/${track.id}/stream`).expect(200);
	});
});

describe("verify", () => {
	it("passes with covers, converted copies, deleted tracks and unfinished uploads", async () => {
		await uploadTrack(account, getFixturePath("alac-16.m4a"));
		await uploadTrack(account, getFixturePath("png-cover.m4a"));
		await account.api.library.deleteTracks({ trackIds: [track.id] });
		await createUpload(account, createNoiseFile());
		expect(await runOperator("verify")).toEqual({
			output: expect.stringContaining("Faults: 0"),
			errorMessage: null,
		});
	});

	it.each([
		[
			"is missing",
			() => server.app.get(Storage).deleteObjects([track.fileKey]),
		],
		[
			"does not match its hash",
			() =>
				server.app
					.get(Storage)
					.writeObject(track.fileKey, createNoiseFile()),
		],
		[
			"usage is 7 bytes",
			() => server.runQuery("UPDATE users SET used_bytes = 7"),
		],
		[
			"the track count is 7",
			() => server.runQuery("UPDATE users SET track_count = 7"),
		],
	])('fails with "%s"', async (expectedFault, injectFault) => {
		await injectFault();
		expect(await runOperator("verify")).toEqual({
			output: expect.stringContaining(expectedFault),
			errorMessage: "Verification found faults.",
		});
	});
});

describe("recover", () => {
	async function waitUntilJobsFinish() {
		await expect
			.poll(() =>
				server.runQuery(
					"SELECT id FROM graphile_worker.jobs WHERE run_at <= now()",
				),
			)
			.toEqual([]);
	}

	it("returns an original that the database does not know to its library", async () => {
		await server.runQuery("DELETE FROM tracks; DELETE FROM uploads");
		await runOperator("recover");
		await waitUntilProcessed(account.api, track.id);
		expect(await account.api.library.getTrack(track.id)).toMatchObject({
			contentHash: track.contentHash,
			fileName: `Recovered ${track.id}.wav`,
		});
	});

	it("finishes an upload that the database lists as half sent, under its own name", async () => {
		await server.runQuery(
			"DELETE FROM tracks; UPDATE uploads SET status = 'uploading', received_bytes = 0",
		);
		await runOperator("recover");
		expect((await account.api.uploads.getUpload(track.id)).offset).toBe(
			track.sizeBytes,
		);
		await waitUntilProcessed(account.api, track.id);
		expect((await account.api.library.getTrack(track.id)).fileName).toBe(
			track.fileName,
		);
	});

	it("keeps an original whose ingest fails, for the next run", async () => {
		await server.runQuery("DELETE FROM tracks; DELETE FROM uploads");
		vi.spyOn(server.app.get(ParserPool), "runTask").mockRejectedValueOnce(
			new ParserFailedException("timeout"),
		);
		await runOperator("recover");
		expect((await waitUntilProcessed(account.api, track.id)).status).toBe(
			"failed",
		);
		await waitUntilJobsFinish();
		await server.app
			.get(OrphanSweepService)
			.sweepStorage(addDays(Date.now(), 2));

		await runOperator("recover");
		expect((await waitUntilProcessed(account.api, track.id)).status).toBe(
			"ready",
		);
	});

	it("keeps an original whose content the database lists under another id", async () => {
		const storage = server.app.get(Storage);
		const copyId = randomUUID();
		const copyKey = track.fileKey.replace(track.id, copyId);
		await storage.writeObject(
			copyKey,
			await storage.withLocalFile(track.fileKey, readFile),
		);
		await runOperator("recover");
		await waitUntilProcessed(account.api, copyId);
		await waitUntilJobsFinish();
		expect(await listKeys(storage, `${account.user.id}/`)).toContain(
			copyKey,
		);
	});

	it("names a file that cannot be read, and recovers the others", async () => {
		await uploadContent(account, createNoiseFile());
		await server.runQuery("DELETE FROM tracks; DELETE FROM uploads");
		vi.spyOn(
			server.app.get(Storage),
			"withLocalFile",
		).mockRejectedValueOnce(new Error("EIO"));
		expect(await runOperator("recover")).toEqual({
			output: expect.stringMatching(
				/original was not recovered: Error: EIO\n.*record: 1\./,
			),
			errorMessage: "Some originals were not recovered.",
		});
	});

	it("restarts the 30 days of a track in Recently deleted", async () => {
		await account.api.library.deleteTracks({ trackIds: [track.id] });
		await server.runQuery(
			"UPDATE tracks SET deleted_at = now() - interval '31 days'",
		);
		await runOperator("recover");
		await server.app.get(DeletedTrackService).purgeExpiredTracks();
		const [{ expiresAt }] = await account.api.library.getDeletedTracks();
		expect(Date.parse(expiresAt)).toBeGreaterThan(
			addDays(Date.now(), 29).getTime(),
		);
	});

	it("ignores the file of a track that was taken down", async () => {
		await runOperator("takedown", track.id);
		await waitUntilJobsFinish();
		await server.app
			.get(Storage)
			.writeObject(track.fileKey, createNoiseFile());
		expect((await runOperator("recover")).output).toContain("record: 0.");
	});
});

describe("crashes", () => {
	it("groups identical reports", async () => {
		const report = {
			platform: "ios",
			appVersion: "1.0.0",
			origin: "uncaught",
			errorName: "RangeError",
			frames: [],
		};
		await account.api.account.sendCrashReport(report);
		await account.api.account.sendCrashReport(report);
		expect((await runOperator("crashes")).output).toMatch(
			/^2 x RangeError \(uncaught\) on ios 1\.0\.0/,
		);
	});
});
