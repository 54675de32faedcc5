import type { Client } from "@cratewell/state/client";

/** The app stores install and update the phone app. */
export async function startInstallation(
	_clientPromise: Promise<Client>,
): Promise<void> {}
