import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

export function getScrubber(page: Page) {
	return page.getByRole("slider", { name: "Seek" });
}

export async function getPositionSeconds(page: Page) {
	return Number(await getScrubber(page).getAttribute("aria-valuenow"));
}

/** Describes the audio element that is making sound, or returns null. */
export function getAudibleOutput(page: Page) {
	return page.evaluate(() => {
		const element = [...document.querySelectorAll("audio")].find(
			({ paused, seeking, readyState }) =>
				!paused &&
				!seeking &&
				readyState >= HTMLMediaElement.HAVE_FUTURE_DATA,
		);
		if (!element) return null;
		const { currentTime, volume, src } = element;
		return {
			currentTime,
			volume,
			src,
			title: navigator.mediaSession.metadata?.title,
		};
	});
}

/** Records the output at each time update, for tracks that may end between two polls. */
export async function recordOutputs(page: Page) {
	const handle = await page.evaluateHandle(() => {
		const outputs: { title?: string; volume: number; src: string }[] = [];
		function recordOutput({ target }: Event) {
			if (target instanceof HTMLAudioElement && !target.paused)
				outputs.push({
					title: navigator.mediaSession.metadata?.title,
					volume: target.volume,
					src: target.src,
				});
		}
		addEventListener("timeupdate", recordOutput, true);
		return outputs;
	});
	return { listOutputs: () => handle.jsonValue() };
}

export function expectAudible(page: Page, title: string) {
	return expect.poll(() => getAudibleOutput(page)).toMatchObject({ title });
}

/** Asserts that after `action` the sound starts at `second`, or at most a second later. */
export async function expectSoundFrom(
	page: Page,
	second: number,
	action: () => Promise<unknown>,
) {
	const startTimes = await page.evaluateHandle(() => {
		const times: number[] = [];
		function recordStart({ target }: Event) {
			if (
				target instanceof HTMLAudioElement &&
				!target.paused &&
				!target.seeking
			)
				times.push(target.currentTime);
		}
		addEventListener("playing", recordStart, true);
		addEventListener("seeked", recordStart, true);
		return times;
	});
	await action();
	const getFirstTime = () => startTimes.evaluate((times) => times[0]);
	await expect.poll(getFirstTime).toBeDefined();
	expect([second, second + 1]).toContain(
		Math.round(Number(await getFirstTime())),
	);
}

export function expectSilence(page: Page) {
	return expect.poll(() => getAudibleOutput(page)).toBeNull();
}

/** Presses the track's row in the list on screen. */
export async function playTrack(page: Page, title: string) {
	await getButton(page, new RegExp(`^${title}, `)).click();
	await expectAudible(page, title);
}

export async function playInNowPlaying(page: Page, title: string) {
	await playTrack(page, title);
	await getButton(page, /^Open Now Playing/).click();
	// Hovering waits until the player has slid in.
	await getButton(page, "Minimize player").hover();
}

/** Seeks by keyboard. The position is exact only while paused. */
export async function seekToSecond(page: Page, second: number) {
	await getScrubber(page).press("Home");
	for (let count = 0; count < Math.floor(second / 30); count++)
		await page.keyboard.press("PageUp");
	for (let count = 0; count < second % 30; count++)
		await page.keyboard.press("ArrowRight");
}

export async function getBox(locator: Locator) {
	await locator.hover();
	const box = await locator.boundingBox();
	if (!box) throw new Error(`${locator} has no bounding box`);
	return box;
}

/** Drags from the centre of `locator` by an offset: with a finger on a touch screen, else with the mouse. */
export async function dragBy(
	locator: Locator,
	offsetX: number,
	offsetY: number,
) {
	const page = locator.page();
	const box = await getBox(locator);
	const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
	const session = await page.context().newCDPSession(page);
	const sendTouch = (
		type: "touchStart" | "touchMove" | "touchEnd",
		touchPoints: (typeof start)[],
	) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
	const waitForFrame = () =>
		page.evaluate(() => new Promise(requestAnimationFrame));
	const stepCount = Math.ceil(Math.hypot(offsetX, offsetY) / 12);

	await (hasTouch ? sendTouch("touchStart", [start]) : page.mouse.down());
	for (let step = 1; step <= stepCount; step++) {
		const x = start.x + (offsetX * step) / stepCount;
		const y = start.y + (offsetY * step) / stepCount;
		await waitForFrame();
		await (hasTouch
			? sendTouch("touchMove", [{ x, y }])
			: page.mouse.move(x, y));
	}
	await waitForFrame();
	await (hasTouch ? sendTouch("touchEnd", []) : page.mouse.up());
}
