import { createMemoryDevice } from "@cratewell/test/support/memory-device";
import { createStore } from "jotai/vanilla";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { Preferences } from "./preferences";
import { ServerClock } from "./server-clock";

const HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createClock() {
	const storage = createMemoryDevice("")
		.createPlatform()
		.openKeyValueStore("device");
	return new ServerClock(createStore(), new Preferences(storage, vi.fn()));
}

it.each([HOUR_MS, -HOUR_MS])("corrects an offset of %i ms", (offsetMs) => {
	const clock = createClock();
	clock.recordServerTime(Date.now() + offsetMs, 50);
	expect(clock.getTimeMs()).toBe(Date.now() + offsetMs);
});

it("keeps its offset when a response is handled after a suspension", () => {
	const clock = createClock();
	clock.recordServerTime(Date.now() - HOUR_MS, HOUR_MS + 50);
	expect(clock.getTimeMs()).toBe(Date.now());
});
