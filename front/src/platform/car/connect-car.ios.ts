import type { Client } from "@cratewell/state/client";
import { unsubscribeOnAbort } from "@cratewell/state/store";
import { CarPlay } from "react-native-carplay";
import { reportError } from "~/diagnostics/report-error";
import { CarPlaySession } from "./carplay-session";

function watchConnection(client: Client): void {
	let session: CarPlaySession | undefined;

	function handleConnect(): void {
		// The library can report one connection twice.
		if (session) return;
		session = new CarPlaySession(client);
		session.showTabs().catch(reportError);
	}

	function handleDisconnect(): void {
		session?.stopUpdates();
		session = undefined;
	}

	CarPlay.registerOnConnect(handleConnect);
	CarPlay.registerOnDisconnect(handleDisconnect);
	unsubscribeOnAbort(client.device.signal, () => {
		CarPlay.unregisterOnConnect(handleConnect);
		CarPlay.unregisterOnDisconnect(handleDisconnect);
		handleDisconnect();
	});
	if (CarPlay.connected) handleConnect();
}

export function connectCar(clientPromise: Promise<Client | null>): void {
	clientPromise
		.then((client) => client && watchConnection(client))
		.catch(reportError);
}
