import type { CrashReport } from "@cratewell/models/crash-report";
import { ArtworkEngine } from "./artwork/artwork-engine";
import { createHttpCacheEraser } from "./artwork/http-cache";
import { BillingEngine } from "./billing/billing-engine";
import type { BillingServiceFactory } from "./billing/billing-service";
import {
	type DeviceContext,
	type DeviceOptions,
	loadDeviceContext,
} from "./device/device-context";
import { DownloadEngine } from "./downloads/download-engine";
import type { DownloadStorage } from "./downloads/download-storage";
import { DurableQueue } from "./durable-queue";
import { LibraryEngine } from "./library/library-engine";
import type { AudioOutput } from "./player/audio-output";
import { PlayerEngine } from "./player/player-engine";
import type { AccountContext } from "./session/account-context";
import { SessionEngine } from "./session/session-engine";
import { UploadEngine } from "./uploads/upload-engine";
import type { UploadPlatform } from "./uploads/upload-platform";

/** A signed-in account and its engines. */
export interface Account extends AccountContext {
	/** Null in a build whose entry hands in no store. */
	billing: BillingEngine | null;
	crashReports: DurableQueue<CrashReport>;
	library: LibraryEngine;
	artwork: ArtworkEngine;
	downloads: DownloadEngine;
	player: PlayerEngine;
	uploads: UploadEngine;
}

export interface Client {
	device: DeviceContext;
	session: SessionEngine<Account>;
}

interface ClientOptions extends DeviceOptions {
	createBillingService?: BillingServiceFactory;
	/** Outlives accounts: each account's player takes it over. */
	audioOutput: AudioOutput;
	downloadStorage: DownloadStorage;
	uploadPlatform: UploadPlatform;
}

function startAccount(
	context: AccountContext,
	options: ClientOptions,
): Account {
	const billingService = options.createBillingService?.(
		context.store.get(context.userAtom),
	);
	const billing = billingService
		? new BillingEngine(context, billingService)
		: null;
	const crashReports = new DurableQueue(
		context,
		"crash-report",
		context.api.account.sendCrashReport,
	);
	const library = new LibraryEngine(context);
	const downloads = new DownloadEngine(
		context,
		library,
		options.downloadStorage.openDirectory(context.userId),
	);
	const artwork = new ArtworkEngine(
		context,
		library,
		downloads.coverUriResolverAtom,
	);
	const player = new PlayerEngine(context, {
		library,
		artwork,
		output: options.audioOutput,
		localFiles: downloads,
	});
	const uploads = new UploadEngine(context, library, options.uploadPlatform);
	return {
		...context,
		billing,
		crashReports,
		library,
		artwork,
		downloads,
		player,
		uploads,
	};
}

/** Resolves once the stored session has been read. It waits for no request. */
export async function startClient(options: ClientOptions): Promise<Client> {
	const device = await loadDeviceContext(options);
	const eraseHttpCache = createHttpCacheEraser(device);
	const session = new SessionEngine(device, {
		startAccount: (context) => startAccount(context, options),
		eraseAccountFiles: async (userId) => {
			eraseHttpCache();
			await options.downloadStorage.eraseAccountFiles(userId);
			await options.uploadPlatform.eraseAccountFiles(userId);
		},
	});
	await session.restoreSession();
	return { device, session };
}
