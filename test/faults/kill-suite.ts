import { setTimeout } from "node:timers/promises";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { parseSettings } from "@cratewell/server/settings/settings";
import { startApplicationContext } from "@cratewell/server/start-server";
import { OrphanSweepService } from "@cratewell/server/storage/orphan-sweep.service";
import { Storage } from "@cratewell/server/storage/storage";
import { getAccountPrefix } from "@cratewell/server/storage/storage-keys";
import {
	afterAll,
	beforeAll,
	describe,
	expect,
	it,
	onTestFinished,
} from "vitest";
import { signUp, type TestAccount } from "../support/accounts";
import { fetchSyncPages } from "../support/library";
import {
	createServerEnvironment,
	findFreePort,
	type ServerEnvironment,
} from "../support/server-environment";
import { startServerProcess } from "../support/server-process";
import { listKeys } from "../support/storage";
import { downloadOriginal } from "../support/uploads";
import {
	type AcknowledgedTrack,
	createRandomInteger,
	startWorkload,
} from "./workload";

const SEED = 1;
const AFTER_EVERY_GRACE_PERIOD = new Date("2100-01-01");

interface KillSuiteOptions {
	name: string;
	killCount: number;
	variables?: Record<string, string>;
}

async function startKillableServer(variables: Record<string, string>) {
	let server = await startServerProcess(variables);
	return {
		url: server.url,
		stop: () => server.stop(),
		async killAndRestart() {
			await server.stop("SIGKILL");
			server = await startServerProcess(variables);
		},
	};
}

export function describeRandomKills({
	name,
	killCount,
	variables,
}: KillSuiteOptions): void {
	describe(`${killCount} kills across two processes on ${name}`, () => {
		let environment: ServerEnvironment;
		let servers: Awaited<ReturnType<typeof startKillableServer>>[] = [];
		let account: TestAccount;
		let expectedTracks: AcknowledgedTrack[];

		beforeAll(async () => {
			environment = await createServerEnvironment(variables);
			const ports = [
				environment.variables.PORT,
				String(await findFreePort()),
			];
			servers = await Promise.all(
				ports.map((port) =>
					startKillableServer({
						...environment.variables,
						PORT: port,
						PUBLIC_URL: `http://127.0.0.1:${port}`,
					}),
				),
			);
			account = await signUp(environment);
			const workload = startWorkload(
				servers.map(({ url }) => url),
				account.token,
				{ seed: SEED, purgesTracks: true },
			);
			const getRandomInteger = createRandomInteger(SEED);
			for (let index = 0; index < killCount; index++) {
				const trackCount = workload.tracks.length;
				await waitUntil(
					"the workload advances",
					() => workload.tracks.length > trackCount,
				);
				await setTimeout(getRandomInteger(300));
				await servers[
					getRandomInteger(servers.length)
				]?.killAndRestart();
			}
			await workload.stop();
			expectedTracks = workload.tracks.filter(
				({ isDeleted }) => !isDeleted,
			);
		}, killCount * 60_000);

		afterAll(async () => {
			await Promise.all(servers.map((server) => server.stop()));
			await environment.dispose();
		});

		it("lists each acknowledged track once, with its edit, and no deleted one", async () => {
			const pages = await fetchSyncPages(account);
			const formatTracks = (tracks: { id: string; title: string }[]) =>
				tracks.map(({ id, title }) => `${id} ${title}`).sort();
			expect(formatTracks(pages.flatMap((page) => page.tracks))).toEqual(
				formatTracks(expectedTracks),
			);
		});

		it("keeps every file byte for byte", async () => {
			for (const { id, content } of expectedTracks)
				expect(
					(await downloadOriginal(account, id)).equals(content),
				).toBe(true);
		});

		it("keeps usage exact", async () => {
			const covers = await environment.runQuery(
				"SELECT size_bytes FROM artworks WHERE key IN (SELECT artwork_key FROM tracks WHERE deleted_at IS NULL)",
			);
			const sizes = [
				...expectedTracks.map(({ content }) => content.length),
				...covers.map((cover) => Number(cover.size_bytes)),
			];
			const { body } = await account.http.get("/api/me");
			expect(body.usedBytes).toBe(
				sizes.reduce((sum, size) => sum + size, 0),
			);
		});

		it("leaves no orphan file after the sweep", async () => {
			const app = await startApplicationContext({
				settings: parseSettings({
					...environment.variables,
					SERVER_ROLE: "api",
				}),
				receiptVerifiers: [],
			});
			onTestFinished(() => app.close());
			await app
				.get(OrphanSweepService)
				.sweepStorage(AFTER_EVERY_GRACE_PERIOD);
			const rows = await environment.runQuery(
				`SELECT file_key AS key FROM tracks UNION ALL
				SELECT concat_ws('/', user_id, 'artwork', key, size)
				FROM artworks, unnest(ARRAY['original', 'small']) AS size`,
			);
			expect(
				await listKeys(
					app.get(Storage),
					getAccountPrefix(account.user.id),
				),
			).toEqual(rows.map(({ key }) => key).sort());
		});
	});
}
