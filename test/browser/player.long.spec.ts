import { expect, test } from "./support/fixtures";
import { addSongs } from "./support/generated-audio";
import { expectRecoveryFromOutage, playLargeTrack } from "./support/outage";
import { getButton, playInNowPlaying } from "./support/player";

test("Acceptance: a sleep timer fades and pauses after five real minutes", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1, 420);
	await playInNowPlaying(page, "Song 1");
	await getButton(page, "Sleep timer").click();
	const timeline = page
		.locator("audio[src]")
		.evaluate(async (element: HTMLAudioElement) => {
			const waitForEvent = (target: EventTarget, type: string) =>
				new Promise<number>((resolve) =>
					target.addEventListener(
						type,
						() => resolve(Date.now() / 1_000),
						{ capture: true, once: true },
					),
				);
			const startedAt = await waitForEvent(window, "click");
			const fadedAt = await waitForEvent(element, "volumechange");
			const pausedAt = await waitForEvent(element, "pause");
			return {
				fadeSeconds: fadedAt - startedAt,
				pauseSeconds: pausedAt - startedAt,
			};
		});
	await getButton(page, "5 minutes").click();

	// A precision of -1 allows five seconds either way.
	expect(await timeline).toEqual({
		fadeSeconds: expect.closeTo(300, -1),
		pauseSeconds: expect.closeTo(310, -1),
	});
	await expect(getButton(page, "Sleep timer")).toBeVisible();
});

test("a real minute without network resumes at the same position", async ({
	signedInPage: page,
	account,
}) => {
	await playLargeTrack(page, account);
	await expectRecoveryFromOutage(page, () => page.waitForTimeout(60_000));
});
