import { expect, type Page } from "@playwright/test";
import type { TestAccount } from "../../support/accounts";
import { createNoiseFile } from "../../support/uploads";
import { addSongs, addTrack } from "./generated-audio";
import {
	expectAudible,
	expectSilence,
	expectSoundFrom,
	getBox,
	getPositionSeconds,
	getScrubber,
	playInNowPlaying,
} from "./player";

/** Far more than Chromium buffers ahead. */
const LARGE_FILE_BYTES = 50_000_000;
const LARGE_FILE_SECONDS = 283;

/** Plays "Live Set", with "Song 1" after it in the queue. */
export async function playLargeTrack(page: Page, account: TestAccount) {
	await addSongs(account, 1);
	await addTrack(account, createNoiseFile(LARGE_FILE_BYTES), {
		title: "Live Set",
	});
	await playInNowPlaying(page, "Live Set");
}

/** Clicks the scrubber, which makes the browser request audio that it has not buffered. */
export async function jumpToSecond(page: Page, second: number) {
	const { x, y, width, height } = await getBox(getScrubber(page));
	await page.mouse.click(
		x + (width * second) / LARGE_FILE_SECONDS,
		y + height / 2,
	);
}

export async function expectRecoveryFromOutage(
	page: Page,
	waitOneMinute: () => Promise<void>,
) {
	await page.context().setOffline(true);
	await jumpToSecond(page, 210);
	await expectSilence(page);
	await waitOneMinute();
	expect(await getPositionSeconds(page)).toBe(210);

	await expectSoundFrom(page, 210, () => page.context().setOffline(false));
	await expectAudible(page, "Live Set");
}
