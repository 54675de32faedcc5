import { ArtworkEngine } from "./artwork/artwork-engine";
import {
	type DeviceContext,
	type DeviceOptions,
	loadDeviceContext,
} from "./device/device-context";
import { LibraryEngine } from "./library/library-engine";
import type { AccountContext } from "./session/account-context";
import { SessionEngine } from "./session/session-engine";

/** A signed-in account and its engines. */
export interface Account extends AccountContext {
	library: LibraryEngine;
	artwork: ArtworkEngine;
}

export interface Client {
	device: DeviceContext;
	session: SessionEngine<Account>;
}

function startAccount(context: AccountContext): Account {
	const library = new LibraryEngine(context);
	const artwork = new ArtworkEngine(context, library);
	return { ...context, library, artwork };
}

/** Resolves once the stored session has been read. It waits for no request. */
export async function startClient(options: DeviceOptions): Promise<Client> {
	const device = await loadDeviceContext(options);
	const session = new SessionEngine(device, {
		startAccount,
		eraseAccountFiles: async () => {},
	});
	await session.restoreSession();
	return { device, session };
}
