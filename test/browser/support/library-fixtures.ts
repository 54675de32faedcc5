import { test as baseTest } from "./fixtures";
import { expectTitles, seedTaggedTracks } from "./library";
import { openSignedIn } from "./stored-session";

interface LibraryFixtures {
	/** The ids of SAMPLE_TRACKS, which `page` shows under Songs when the test starts. */
	trackIds: Awaited<ReturnType<typeof seedTaggedTracks>>;
}

export const test = baseTest.extend<LibraryFixtures>({
	trackIds: [
		async ({ page, server, account }, use) => {
			const trackIds = await seedTaggedTracks(server, account);
			await openSignedIn(page, server, account);
			await expectTitles(page, [
				"Deep End",
				"Manhã",
				"Parasol",
				"Vacancy",
			]);
			await use(trackIds);
		},
		{ auto: true },
	],
});

export { expect } from "./fixtures";
