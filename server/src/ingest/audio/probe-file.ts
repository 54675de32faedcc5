import type { AudioFormat, Chapter } from "@cratewell/models/track";
import { z } from "zod";
import {
	type FfmpegInput,
	MIN_PLAYABLE_SAMPLE_RATE,
	runFfmpeg,
	UnreadableAudioException,
} from "../../transcode/ffmpeg";
import { UnsupportedFormatException } from "../ingest.exceptions";
import type { RawTag } from "../tags/extract-tags";
import type { AudioStream } from "./audio-stream";

const STILL_IMAGE_CODECS = ["mjpeg", "png"];
/** What Chromium, Android and iOS all decode inside WAV. */
const PLAYABLE_WAV_CODEC = /^pcm_(u8|s16le|s24le|s32le|f32le|alaw|mulaw)$/;
const LINEAR_PCM_CODEC = /^pcm_[suf]\d/;

const numberSchema = z.coerce.number().catch(0);
const tagsSchema = z.record(z.string(), z.string()).default({});
const streamSchema = z.object({
	codec_type: z.string().default("unknown"),
	codec_name: z.string().default("unknown"),
	duration: numberSchema,
	sample_rate: numberSchema,
	channels: numberSchema,
	bit_rate: numberSchema,
	bits_per_sample: numberSchema,
	bits_per_raw_sample: numberSchema,
	nb_read_frames: numberSchema,
	disposition: z.object({ attached_pic: numberSchema }),
});
type ProbedStream = z.infer<typeof streamSchema>;

const reportSchema = z.object({
	streams: z.array(streamSchema),
	chapters: z.array(z.object({ start_time: numberSchema, tags: tagsSchema })),
	format: z.object({ tags: tagsSchema }),
});

interface ProbedFile {
	stream: AudioStream;
	tags: RawTag[];
	chapters: Chapter[];
}

/** Covers and the chapter pictures of audiobooks are video streams too. */
function isVideo({
	codec_type,
	codec_name,
	disposition,
}: ProbedStream): boolean {
	return (
		codec_type === "video" &&
		!disposition.attached_pic &&
		!STILL_IMAGE_CODECS.includes(codec_name)
	);
}

function getFormat(containerFormat: AudioFormat, codec: string): AudioFormat {
	if (containerFormat !== "m4a" || codec === "aac") return containerFormat;
	if (codec === "alac") return "alac";
	throw new UnsupportedFormatException(
		`the audio in this file is ${codec.toUpperCase()}`,
	);
}

function isPlayable(
	format: AudioFormat,
	{ codec_name, sample_rate }: ProbedStream,
): boolean {
	if (format === "wav")
		return (
			PLAYABLE_WAV_CODEC.test(codec_name) &&
			sample_rate >= MIN_PLAYABLE_SAMPLE_RATE
		);
	return format !== "alac" && format !== "aiff";
}

/** For a file that was written to a pipe, whose header has no length. */
async function sumPacketSeconds(
	input: FfmpegInput,
	timeout: number,
): Promise<number> {
	const outputArguments = [
		["-select_streams", "a:0"],
		["-show_entries", "packet=duration_time"],
		["-print_format", "csv=print_section=0"],
	].flat();
	const output = await runFfmpeg("ffprobe", input, outputArguments, {
		timeout,
	});
	return output
		.split("\n")
		.reduce((sum, line) => sum + (Number.parseFloat(line) || 0), 0);
}

/** Describes an unusual file, and decodes its first packets to check that it holds audio. */
export async function probeFile(
	input: FfmpegInput,
	timeout: number,
): Promise<ProbedFile> {
	const outputArguments = [
		["-show_streams", "-show_chapters", "-show_format"],
		["-count_frames", "-read_intervals", "%+#50"],
		["-print_format", "json"],
	].flat();
	const output = await runFfmpeg("ffprobe", input, outputArguments, {
		timeout,
	});
	const report = reportSchema.parse(JSON.parse(output));
	if (report.streams.some(isVideo))
		throw new UnsupportedFormatException("this file is a video");
	const audio = report.streams.find(
		(stream) => stream.codec_type === "audio",
	);
	if (!audio) throw new UnreadableAudioException();
	const codec = audio.codec_name;
	const format = getFormat(input.format, codec);
	if (!audio.nb_read_frames) throw new UnreadableAudioException();
	const durationSeconds =
		audio.duration || (await sumPacketSeconds(input, timeout));
	return {
		stream: {
			format,
			playableFormat: isPlayable(format, audio) ? format : "flac",
			codec: LINEAR_PCM_CODEC.test(codec) ? "PCM" : codec.toUpperCase(),
			durationMs: durationSeconds * 1000,
			sampleRate: audio.sample_rate,
			bitDepth: audio.bits_per_raw_sample || audio.bits_per_sample,
			channelCount: audio.channels,
			bitrate: audio.bit_rate,
		},
		tags: Object.entries(report.format.tags).map(([id, value]) => ({
			id,
			value,
		})),
		chapters: report.chapters.map(({ start_time, tags }) => ({
			title: tags.title ?? "",
			startMs: start_time * 1000,
		})),
	};
}
