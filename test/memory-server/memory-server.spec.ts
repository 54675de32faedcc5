import { describe, expect, it, onTestFinished } from "vitest";
import { signUp } from "../support/accounts";
import { createStamp, fetchSyncPages } from "../support/library";
import {
	createNoiseFile,
	createUpload,
	openPut,
	waitUntilOffset,
} from "../support/uploads";
import { startMemoryServerProcess } from "./memory-server-process";
import { useMemoryServer } from "./use-memory-server";

const server = useMemoryServer();
const search = { query: "live", at: createStamp(1) };

describe("switches", () => {
	it.each([
		[{ isUnauthorized: true }, "unauthorized"],
		[{ isOverQuota: true }, "quota_exceeded"],
		[{ isDuplicate: true }, "already_in_library"],
	])("%o refuses an upload with %s", async (switches, code) => {
		const account = await signUp(server);
		server.setSwitches(switches);
		await expect(
			createUpload(account, createNoiseFile()),
		).rejects.toMatchObject({ code });
	});

	it.each([
		["dropRequest", 0],
		["dropResponse", 1],
	])(
		"%s fails the request after storing %i searches",
		async (networkFault, expectedCount) => {
			const { api } = await signUp(server);
			server.setSwitches({ networkFault });
			await expect(
				api.library.recordSearch(search),
			).rejects.toMatchObject({ code: "unreachable" });
			server.resetSwitches();
			expect(await api.library.getSearchHistory()).toHaveLength(
				expectedCount,
			);
		},
	);

	it("fails only the requests that the fault selector picks", async () => {
		const { api } = await signUp(server);
		server.setFaultSelector(({ method }) =>
			method === "POST" ? "dropRequest" : null,
		);
		await expect(api.library.recordSearch(search)).rejects.toMatchObject({
			code: "unreachable",
		});
		expect(await api.library.getSearchHistory()).toEqual([]);
	});

	it("delays a response past the client's timeout", async () => {
		const { http } = await signUp(server);
		server.setSwitches({ delayMs: 2_000 });
		await expect(http.get("/api/me").timeout(100)).rejects.toMatchObject({
			timeout: 100,
		});
	});

	it("splits a sync into pages of syncPageSize", async () => {
		const account = await signUp(server);
		server.seedTracks(account.user.email, [{}, {}, {}]);
		server.setSwitches({ syncPageSize: 2 });
		const pages = await fetchSyncPages(account);
		expect(pages.map((page) => page.tracks.length)).toEqual([2, 1]);
	});

	it("expires the cursors issued so far", async () => {
		const { api } = await signUp(server);
		const { cursor } = await api.library.getChanges({});
		server.expireCursors();
		await expect(
			api.library.getChanges({ since: cursor }),
		).rejects.toMatchObject({ code: "cursor_expired" });
	});
});

it("resumes an upload after the bytes of a cut connection", async () => {
	const account = await signUp(server);
	const content = createNoiseFile();
	const { id, uploadUrl } = await createUpload(account, content);
	const put = openPut(uploadUrl, content.length);
	put.write(content.subarray(0, 4_000), () => put.destroy());
	await waitUntilOffset(account, id, 4_000);
	expect(await createUpload(account, content)).toMatchObject({
		id,
		offset: 4_000,
	});
});

describe("in a child process", () => {
	it("provides sign-in codes and controls", async () => {
		const remote = await startMemoryServerProcess();
		onTestFinished(remote.close);
		const { api, user } = await signUp(remote);
		await remote.resetSwitches();
		await remote.setPlan(user.email, "plus");
		await remote.seedTracks(user.email, [{ title: "Seeded" }]);
		expect(await api.library.getChanges({})).toMatchObject({
			tracks: [{ title: "Seeded" }],
			user: { plan: "plus" },
		});
	});
});
