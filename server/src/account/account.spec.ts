import { once } from "node:events";
import { SandboxStore } from "@cratewell/dev-server/sandbox-store";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signIn, signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { createPlaylist } from "@cratewell/test/support/library";
import { listKeys, STORAGE_BACKENDS } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	openPut,
	sendPart,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { describe, expect, it, vi } from "vitest";
import { CrashReportService } from "../diagnostics/crash-report.service";
import { Storage } from "../storage/storage";

const CRASH_REPORT = {
	platform: "web",
	appVersion: "1.0.0",
	origin: "render",
	errorName: "TypeError",
	frames: [{ functionName: "AlbumPage", line: 12, column: 40 }],
};

describe("a signed-in account", () => {
	const server = useTestServer();

	async function signInTwoDevices() {
		const phone = await signUp(server);
		const tablet = await signIn(server, phone.user.email, "Tablet");
		const devices = await phone.api.account.getDevices();
		return { phone, tablet, devices };
	}

	function selectCrashReports({ user }) {
		return server.runQuery(
			"SELECT report FROM crash_reports WHERE user_id = $1",
			[user.id],
		);
	}

	it("lists its devices, the current one first", async () => {
		expect((await signInTwoDevices()).devices).toMatchObject([
			{ name: "Test device", isCurrent: true },
			{ name: "Tablet", isCurrent: false },
		]);
	});

	it("records when a device was last active", async () => {
		const { api, user } = await signUp(server);
		await server.runQuery(
			"UPDATE sessions SET last_active_at = '2020-01-01' WHERE user_id = $1",
			[user.id],
		);
		const [device] = await api.account.getDevices();
		expect(device.lastActiveAt >= device.signedInAt).toBe(true);
	});

	it("ends the long poll of a device that it signs out", async () => {
		const { phone, tablet, devices } = await signInTwoDevices();
		const { cursor } = await tablet.api.library.getChanges({});
		const longPoll = tablet.api.library
			.getChanges({ since: cursor, wait: 25 })
			.catch((error) => error);
		await phone.api.account.signOutDevice(devices[1].id);
		expect(await longPoll).toMatchObject({ code: "unauthorized" });
		expect(await phone.api.account.getDevices()).toHaveLength(1);
	});

	it("cannot sign out another account's device", async () => {
		const { devices } = await signInTwoDevices();
		const { http } = await signUp(server);
		await http.delete(`/api/devices/${devices[0].id}`).expect(404);
	});

	it("stores only the declared fields of a crash report", async () => {
		const account = await signUp(server);
		await account.api.account.sendCrashReport({
			...CRASH_REPORT,
			message: "Demo.mp3",
		});
		expect(await selectCrashReports(account)).toEqual([
			{ report: CRASH_REPORT },
		]);
	});

	it("loses its crash reports after 30 days", async () => {
		const account = await signUp(server);
		await account.api.account.sendCrashReport(CRASH_REPORT);
		await server.runQuery(
			"UPDATE crash_reports SET created_at = now() - interval '31 days'",
		);
		await account.api.account.sendCrashReport(CRASH_REPORT);
		await server.app.get(CrashReportService).deleteExpiredReports();
		expect(await selectCrashReports(account)).toHaveLength(1);
	});
});

describe.each(STORAGE_BACKENDS)(
	"account deletion on $name",
	({ variables }) => {
		const store = new SandboxStore();
		const server = useTestServer({ variables, receiptVerifiers: [store] });

		function listFiles({ user }) {
			return listKeys(server.app.get(Storage), `${user.id}/`);
		}

		async function findTablesMentioning({ user }) {
			const tables = await server.runQuery(
				"SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')",
			);
			const query = tables
				.map(
					({ name }) =>
						`SELECT '${name}' AS name FROM ${name} AS record WHERE record::text LIKE ANY($1)`,
				)
				.join(" UNION ");
			const rows = await server.runQuery(query, [
				[`%${user.id}%`, `%${user.email}%`],
			]);
			return rows.map(({ name }) => name);
		}

		function runDelayedJobs() {
			return server.runQuery(
				"SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs",
			);
		}

		async function createFilledAccount() {
			const account = await signUp(server);
			const { api, user } = account;
			const converted = await uploadTrack(
				account,
				getFixturePath("alac-16.m4a"),
			);
			const withCover = await uploadTrack(
				account,
				getFixturePath("png-cover.m4a"),
			);
			await createPlaylist(account, [converted.id, withCover.id]);
			await api.library.deleteTracks({ trackIds: [converted.id] });
			const content = createNoiseFile();
			await sendPart(
				(await createUpload(account, content)).uploadUrl,
				content,
				0,
				1_000,
			);
			await api.library.getChanges({});
			await api.library.getMixes();
			await api.library.recordSearch({
				query: "rain",
				at: new Date().toISOString(),
			});
			await api.account.submitReceipt(
				store.sellProduct(user.email, "pro_year"),
			);
			await api.account.sendCrashReport(CRASH_REPORT);
			await api.auth.signIn({ email: user.email });
			return account;
		}

		it("leaves no file, row or job", async () => {
			const account = await createFilledAccount();
			expect(await findTablesMentioning(account)).toContain(
				"public.sign_in_codes",
			);
			await account.api.account.deleteAccount();
			await expect
				.poll(() => listFiles(account), { timeout: 30_000 })
				.toEqual([]);
			await runDelayedJobs();
			await expect
				.poll(() => findTablesMentioning(account), { timeout: 30_000 })
				.toEqual([]);
		});

		it("ends every session and link", async () => {
			const account = await signUp(server);
			const tablet = await signIn(server, account.user.email);
			const { id } = await uploadContent(account, createNoiseFile());
			const { url } = await account.api.playback.getStreamLink(
				id,
				"original",
			);
			await account.http.delete("/api/account").expect(204);
			await tablet.http.get("/api/me").expect(401);
			expect((await fetch(url)).status).toBeOneOf([403, 404]);
		});

		it("keeps another account's copy of the same file", async () => {
			const [account, otherAccount] = await Promise.all([
				signUp(server),
				signUp(server),
			]);
			const content = createNoiseFile();
			await uploadContent(account, content);
			const { id } = await uploadContent(otherAccount, content);
			await account.api.account.deleteAccount();
			expect(
				content.equals(await downloadOriginal(otherAccount, id)),
			).toBe(true);
		});

		it("removes what an upload in progress writes afterwards", async () => {
			const account = await signUp(server);
			const content = createNoiseFile();
			const stageObject = vi.spyOn(
				server.app.get(Storage),
				"stageObject",
			);
			const put = openPut(
				(await createUpload(account, content)).uploadUrl,
				content.length,
			);
			put.write(content.subarray(0, 1_000));
			await waitUntil(
				"the server writes the upload",
				async () => stageObject.mock.calls.length > 0,
			);
			await account.api.account.deleteAccount();
			const [response] = await once(
				put.end(content.subarray(1_000)),
				"response",
			);
			put.destroy();
			expect(response.statusCode).toBe(404);
			expect(await listFiles(account)).toEqual([]);
		});

		it("removes, a day later, a file left by a process that died", async () => {
			const account = await signUp(server);
			await account.api.account.deleteAccount();
			await waitUntil("the first deletion job has run", async () => {
				const dueJobs = await server.runQuery(
					"SELECT id FROM graphile_worker.jobs WHERE run_at <= now()",
				);
				return dueJobs.length === 0;
			});
			await server.app
				.get(Storage)
				.writeObject(
					`${account.user.id}/tracks/late/playable`,
					createNoiseFile(),
				);
			await runDelayedJobs();
			await expect
				.poll(() => listFiles(account), { timeout: 30_000 })
				.toEqual([]);
		});
	},
);
