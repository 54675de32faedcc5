import type { AudioFormat, Track } from "@cratewell/models/track";
import type { AudioSource } from "@cratewell/state/player/audio-output";
import { t } from "i18next";
import { formatAudioQuality, formatFacts } from "~/translations/format";

const LOSSY_FORMAT_NAMES: Partial<Record<AudioFormat, string>> = {
	mp3: "MP3",
	aac: "AAC",
	m4a: "AAC",
};

/** Describes the audio being heard: "FLAC · 24-bit · 96 kHz", "MP3 · 320 kbps" or "AAC · Data saver". */
export function formatSource(track: Track, source: AudioSource): string {
	const { bitDepth, sampleRate, bitrate } = formatAudioQuality(track);
	const lossyName = LOSSY_FORMAT_NAMES[source.format];
	if (!lossyName)
		return formatFacts(source.format.toUpperCase(), bitDepth, sampleRate);
	// The small copy is the only lossy conversion.
	if (source.sizeBytes !== track.sizeBytes)
		return formatFacts(lossyName, t("player.format.dataSaver"));
	return formatFacts(lossyName, bitrate);
}
