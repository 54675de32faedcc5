import { once } from "node:events";
import { ArtworkEngine } from "@cratewell/state/artwork/artwork-engine";
import { DownloadEngine } from "@cratewell/state/downloads/download-engine";
import type { DownloadTarget } from "@cratewell/state/downloads/download-requests";
import type { TransferRequest } from "@cratewell/state/downloads/download-storage";
import { expect } from "vitest";
import type { MemoryServer } from "../memory-server/memory-server";
import { type ServerHandle, signUp, type TestAccount } from "./accounts";
import {
	createLibraryDevice,
	launchLibrary,
	waitForAssertion,
} from "./library-app";
import { createMemoryDownloadStorage } from "./memory-download-storage";

export function createDownloadDevice(
	server: ServerHandle,
	account: TestAccount,
) {
	return Object.assign(createLibraryDevice(server.url, account), {
		account,
		storage: createMemoryDownloadStorage(),
	});
}

/** Launches the library and download engines, or opens one more tab. They stop with the test. */
export async function launchDownloads(
	device: ReturnType<typeof createDownloadDevice>,
) {
	const app = await launchLibrary(device);
	const { context, library, store } = app;
	const { account, storage } = device;
	const downloads = new DownloadEngine(
		context,
		library,
		storage.openDirectory(context.userId),
	);
	const artwork = new ArtworkEngine(
		context,
		library,
		downloads.coverUriResolverAtom,
	);
	await Promise.all([downloads.waitUntilLoaded(), library.syncNow()]);

	const listDownloadedIds = () =>
		[...store.get(downloads.downloadedIdsAtom).keys()].sort();
	const waitForDownloads = (trackIds: readonly string[]) =>
		waitForAssertion(() =>
			expect(listDownloadedIds()).toEqual([...trackIds].sort()),
		);
	return {
		...app,
		device,
		account,
		storage,
		downloads,
		artwork,
		files: storage.getFiles(context.userId),
		listDownloadedIds,
		/** Waits until exactly these tracks are downloaded. */
		waitForDownloads,
		async downloadTarget(target: DownloadTarget) {
			await downloads.requestDownload(target);
			await waitForAssertion(() =>
				expect(listDownloadedIds()).toEqual(
					expect.arrayContaining([...target.trackIds]),
				),
			);
		},
		waitForStatus: (trackId: string, status: string) =>
			waitForAssertion(() =>
				expect(
					store.get(downloads.progress.getTrackAtom(trackId)).status,
				).toBe(status),
			),
		waitForPause: (reason: string) =>
			waitForAssertion(() =>
				expect(store.get(downloads.progress.pauseReasonAtom)).toBe(
					reason,
				),
			),
	};
}

/** Launches the engines for a new account that has `tracks`. */
export async function launchSeededDownloads(
	server: MemoryServer,
	tracks: Parameters<MemoryServer["seedTracks"]>[1],
) {
	const account = await signUp(server);
	const trackIds = server
		.seedTracks(account.user.email, tracks)
		.map(({ id }) => id);
	const app = await launchDownloads(createDownloadDevice(server, account));
	async function setAirplaneMode(isOn: boolean) {
		server.setSwitches({ networkFault: isOn ? "dropRequest" : null });
		app.device.memoryDevice.setNetworkStatus({
			isConnected: !isOn,
			isCellular: false,
		});
		await app.context.connectivity.probeServer();
	}
	return { ...app, trackIds, setAirplaneMode };
}

/** For `storage.receiveAudio`: a transfer that ends only when it is aborted. */
export async function stallUntilAborted(
	body: Buffer,
	{ signal }: TransferRequest,
) {
	if (!signal.aborted) await once(signal, "abort");
	return body;
}
