import type { ReplayGain } from "@cratewell/models/track";
import type { Preference } from "../device/preferences";

type LevellingMode = "off" | "track" | "album";

export const VOLUME_LEVELLING: Preference<LevellingMode> = {
	key: "volumeLevelling",
	defaultValue: "off",
};

/**
 * Returns the amplitude factor for a track, from the other mode's tags if `mode` has none. It
 * keeps the tagged peak within full scale, and is at most 1, because no output can amplify.
 */
export function calculateGain(
	replayGain: ReplayGain | null,
	mode: LevellingMode,
): number {
	if (mode === "off" || !replayGain) return 1;
	const track = {
		gainDb: replayGain.trackGainDb,
		peak: replayGain.trackPeak,
	};
	const album = {
		gainDb: replayGain.albumGainDb,
		peak: replayGain.albumPeak,
	};
	const [preferred, fallback] =
		mode === "album" ? [album, track] : [track, album];
	const { gainDb, peak } = preferred.gainDb === null ? fallback : preferred;
	return Math.min(10 ** ((gainDb ?? 0) / 20), 1 / Math.max(1, peak ?? 1));
}
