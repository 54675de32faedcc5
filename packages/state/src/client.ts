import { ArtworkEngine } from "./artwork/artwork-engine";
import {
	type DeviceContext,
	type DeviceOptions,
	loadDeviceContext,
} from "./device/device-context";
import { LibraryEngine } from "./library/library-engine";
import type { AudioOutput } from "./player/audio-output";
import { PlayerEngine } from "./player/player-engine";
import type { AccountContext } from "./session/account-context";
import { SessionEngine } from "./session/session-engine";
import { UploadEngine } from "./uploads/upload-engine";
import type { UploadPlatform } from "./uploads/upload-platform";

/** A signed-in account and its engines. */
export interface Account extends AccountContext {
	library: LibraryEngine;
	artwork: ArtworkEngine;
	player: PlayerEngine;
	uploads: UploadEngine;
}

export interface Client {
	device: DeviceContext;
	session: SessionEngine<Account>;
}

interface ClientOptions extends DeviceOptions {
	/** Outlives accounts: each account's player takes it over. */
	audioOutput: AudioOutput;
	uploadPlatform: UploadPlatform;
}

function startAccount(
	context: AccountContext,
	options: ClientOptions,
): Account {
	const library = new LibraryEngine(context);
	const artwork = new ArtworkEngine(context, library);
	const player = new PlayerEngine(context, {
		library,
		artwork,
		output: options.audioOutput,
	});
	const uploads = new UploadEngine(context, library, options.uploadPlatform);
	return { ...context, library, artwork, player, uploads };
}

/** Resolves once the stored session has been read. It waits for no request. */
export async function startClient(options: ClientOptions): Promise<Client> {
	const device = await loadDeviceContext(options);
	const session = new SessionEngine(device, {
		startAccount: (context) => startAccount(context, options),
		eraseAccountFiles: async (userId) => {
			await options.uploadPlatform.eraseAccountFiles(userId);
		},
	});
	await session.restoreSession();
	return { device, session };
}
