// Imported by sw.js. An API request that wakes the old worker as it stops holds an update up for minutes.
addEventListener("install", (event) =>
	event.waitUntil(
		event.addRoutes?.({
			condition: { urlPattern: "/api/*" },
			source: "network",
		}),
	),
);
