import type { IFormat } from "music-metadata";
import { MIN_PLAYABLE_SAMPLE_RATE } from "../../transcode/ffmpeg";
import { UnsupportedFormatException } from "../ingest.exceptions";
import type { AudioStream } from "./audio-stream";
import type { Container } from "./container";
import type { FileReader } from "./file-reader";
import { scanFrames } from "./scan-frames";

/** The sample entries of FairPlay, Audible and Common Encryption. */
const PROTECTED_CODECS = ["<drms>", "<aavd>", "<enca>"];
/** 65534 is WAVE_FORMAT_EXTENSIBLE, which most 24-bit and multichannel files use. */
const PCM_CODECS = ["PCM", "IEEE_FLOAT", "non-PCM (65534)"];
const PCM_BIT_DEPTHS = [8, 16, 24, 32];
/** A longer M4A may have Nero chapters, which only ffprobe reads. */
const MAX_ORDINARY_M4A_SECONDS = 20 * 60;

type Header = Partial<IFormat>;

function buildStream(
	format: "m4a" | "flac" | "wav",
	codec: string,
	header: Header,
): AudioStream | null {
	const { duration, bitrate, sampleRate, numberOfChannels } = header;
	if (!duration || !bitrate || !sampleRate || !numberOfChannels) return null;
	return {
		format,
		playableFormat: format,
		codec,
		durationMs: duration * 1000,
		sampleRate,
		bitDepth: header.bitsPerSample ?? null,
		channelCount: numberOfChannels,
		bitrate,
	};
}

function describeM4a(header: Header): AudioStream | null {
	const { trackInfo = [], codec, duration = 0 } = header;
	if (
		trackInfo.some(({ codecName = "" }) =>
			PROTECTED_CODECS.includes(codecName),
		)
	)
		throw new UnsupportedFormatException("this file is copy-protected");
	const isOrdinary =
		trackInfo.length === 1 &&
		codec === "MPEG-4/AAC" &&
		duration <= MAX_ORDINARY_M4A_SECONDS;
	return isOrdinary
		? buildStream("m4a", "AAC", { ...header, bitsPerSample: undefined })
		: null;
}

function describeWav(
	header: Header,
	{ chunks }: Container,
): AudioStream | null {
	const {
		codec = "",
		sampleRate = 0,
		numberOfChannels = 0,
		bitsPerSample = 0,
	} = header;
	const bitrate = sampleRate * numberOfChannels * bitsPerSample;
	const isOrdinary =
		PCM_CODECS.includes(codec) &&
		PCM_BIT_DEPTHS.includes(bitsPerSample) &&
		header.bitrate === bitrate &&
		sampleRate >= MIN_PLAYABLE_SAMPLE_RATE;
	// music-metadata prefers the `fact` chunk, which editors leave stale.
	const duration = ((chunks.get("data")?.length ?? 0) * 8) / bitrate;
	return isOrdinary
		? buildStream("wav", "PCM", { ...header, duration })
		: null;
}

/** Describes an ordinary MP3, AAC, M4A, FLAC or WAV file. Returns null for a file that needs ffprobe. */
export async function describeStream(
	reader: FileReader,
	container: Container,
	header: Header,
): Promise<AudioStream | null> {
	switch (container.type) {
		case "mp3":
			return scanFrames(reader, container.startOffset);
		case "m4a":
			return describeM4a(header);
		case "flac":
			return buildStream("flac", "FLAC", header);
		case "wav":
			return describeWav(header, container);
		case "aiff":
			return null;
	}
}
