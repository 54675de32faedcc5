import { test as baseTest } from "./fixtures";
import { expectTitles, seedTaggedTracks } from "./library";

interface LibraryFixtures {
	/** The ids of SAMPLE_TRACKS, which `page` shows under Songs when the test starts. */
	trackIds: Awaited<ReturnType<typeof seedTaggedTracks>>;
}

export const test = baseTest.extend<LibraryFixtures>({
	trackIds: [
		async ({ signedInPage, server, account }, use) => {
			const trackIds = await seedTaggedTracks(server, account);
			await expectTitles(signedInPage, [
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
