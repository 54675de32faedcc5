import { launchPlayingPlayer } from "@cratewell/test/support/player-app";
import { describe, expect, it } from "vitest";
import { calculateGain, VOLUME_LEVELLING } from "./levelling";

const TAGS = {
	trackGainDb: -6.02,
	trackPeak: 1,
	albumGainDb: -12.04,
	albumPeak: 1,
};

describe("volume levelling", () => {
	it.each([
		["is off", TAGS, "off", 1],
		["uses the track gain", TAGS, "track", 0.5],
		["uses the album gain", TAGS, "album", 0.25],
		[
			"falls back to the track gain",
			{ ...TAGS, albumGainDb: null },
			"album",
			0.5,
		],
		["leaves an untagged track alone", null, "track", 1],
		[
			"never amplifies",
			{ ...TAGS, trackGainDb: 6, trackPeak: 0.3 },
			"track",
			1,
		],
		[
			"keeps a peak over full scale from clipping",
			{ ...TAGS, trackGainDb: -1, trackPeak: 1.25 },
			"track",
			0.8,
		],
	] as const)("%s", (_name, tags, mode, expectedGain) => {
		expect(calculateGain(tags, mode)).toBeCloseTo(expectedGain);
	});

	it("multiplies with the sleep fade, and outlasts it", async () => {
		const { player, store, context, output, listenFor } =
			await launchPlayingPlayer({ replayGain: TAGS });
		const getAmplitude = () => output.volume * Number(output.current?.gain);
		store.set(context.preferences.getAtom(VOLUME_LEVELLING), "track");
		player.sleepTimer.startCountdown(5);
		await listenFor(305);
		expect(getAmplitude()).toBeCloseTo(0.125);
		await listenFor(5);
		expect(getAmplitude()).toBeCloseTo(0.5);
	});
});
