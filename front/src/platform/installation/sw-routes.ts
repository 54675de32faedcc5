/** Only browsers with static routing have `addRoutes`. */
interface InstallEvent extends Event {
	addRoutes?(route: {
		condition: { urlPattern: string };
		source: "network";
	}): Promise<void>;
	waitUntil(promise: Promise<void> | undefined): void;
}

// Imported by sw.js. An API request that wakes the old worker as it stops holds an update up for minutes.
addEventListener("install", (event) => {
	const installEvent = event as InstallEvent;
	installEvent.waitUntil(
		installEvent.addRoutes?.({
			condition: { urlPattern: "/api/*" },
			source: "network",
		}),
	);
});
