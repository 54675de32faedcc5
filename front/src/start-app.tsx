// Unistyles must be configured before any stylesheet is created.
import "./theme/configure-styles";
import type { BillingServiceFactory } from "@cratewell/state/billing/billing-service";
import { type Client, startClient } from "@cratewell/state/client";
import { waitForDelay } from "@cratewell/state/store";
import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import { getDefaultStore } from "jotai";
import { use } from "react";
import { startCrashReporting } from "./diagnostics/crash-reporting";
import { ErrorScreen } from "./diagnostics/error-screen";
import { reportError } from "./diagnostics/report-error";
import { ClientContext } from "./hooks/use-client";
import { createAudioOutput } from "./platform/audio/audio-output";
import { connectCar } from "./platform/car/connect-car";
import { createPlatform } from "./platform/create-platform";
import { downloadStorage } from "./platform/downloads/download-storage";
import { uploadPlatform } from "./platform/uploads/upload-platform";
import { configureTranslations } from "./translations/configure-translations";

const LIBRARY_TIMEOUT_MS = 500;

/** What an entry point hands to the app. */
interface AppServices {
	serverUrl: string;
	/** Without it, plans are shown but cannot be bought. */
	createBillingService?: BillingServiceFactory;
}

function App({ clientPromise }: { clientPromise: Promise<Client | null> }) {
	const client = use(clientPromise);
	if (!client) return <ErrorScreen />;
	return (
		<ClientContext value={client}>
			<ExpoRoot context={require.context("./app")} />
		</ClientContext>
	);
}

/** Lets the first screen render once, with its rows. A library that is slow to read gets a skeleton first. */
async function waitForLibrary(client: Client | null): Promise<Client | null> {
	const account = client?.device.store.get(client.session.accountAtom);
	if (account)
		await Promise.race([
			account.library.waitUntilLoaded(),
			waitForDelay(LIBRARY_TIMEOUT_MS, account.signal),
		]);
	return client;
}

/** Starts the engines at once, so that the lock screen and the car work with no screen mounted. */
export function startApp({
	serverUrl,
	createBillingService,
}: AppServices): Promise<Client> {
	// The root layout hides it, once the first screen is there.
	SplashScreen.preventAutoHideAsync().catch(reportError);
	configureTranslations();
	const clientPromise = startClient({
		store: getDefaultStore(),
		platform: createPlatform(serverUrl),
		audioOutput: createAudioOutput(),
		downloadStorage,
		uploadPlatform,
		signal: new AbortController().signal,
		reportError,
		createBillingService,
	});
	const settledClientPromise = clientPromise.then(
		(client) => {
			startCrashReporting(client);
			return client;
		},
		(error) => {
			reportError(error);
			return null;
		},
	);
	connectCar(settledClientPromise);
	const readyClientPromise = settledClientPromise.then(waitForLibrary);
	registerRootComponent(() => <App clientPromise={readyClientPromise} />);
	return clientPromise;
}
