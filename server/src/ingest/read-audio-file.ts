import { countSchema } from "@cratewell/models/fields";
import { UnreadableAudioException } from "../transcode/ffmpeg";
import type { AudioStream } from "./audio/audio-stream";
import { detectContainer } from "./audio/container";
import { describeStream } from "./audio/describe-stream";
import { withFileReader } from "./audio/file-reader";
import { probeFile } from "./audio/probe-file";
import {
	listCueSheetChapters,
	listId3Chapters,
	listVorbisChapters,
	selectChapters,
} from "./tags/chapters";
import { cleanTags } from "./tags/clean-tags";
import { extractTags } from "./tags/extract-tags";
import { readFlacCueBlock } from "./tags/flac-cue-block";
import { mapTags } from "./tags/map-tags";
import { selectCover } from "./tags/select-cover";

/** Returns null for 0, and for the values of a damaged header that an integer column cannot hold. */
function roundMeasurement(value: number | null): number | null {
	return countSchema.safeParse(Math.round(value ?? 0)).data || null;
}

function cleanStream(stream: AudioStream): AudioStream {
	const durationMs = roundMeasurement(stream.durationMs);
	if (!durationMs) throw new UnreadableAudioException();
	return {
		...stream,
		durationMs,
		sampleRate: roundMeasurement(stream.sampleRate),
		bitDepth: roundMeasurement(stream.bitDepth),
		channelCount: roundMeasurement(stream.channelCount),
		bitrate: roundMeasurement(stream.bitrate),
	};
}

/** Reads a track's fields and its cover's hash. Throws an ApiException if the file holds no supported audio. */
export function readAudioFile(
	path: string,
	fileName: string,
	probeTimeoutMs: number,
) {
	return withFileReader(path, async (reader) => {
		const container = await detectContainer(reader);
		const { tagBlocks, header } = await extractTags(reader, container);
		const ordinaryStream = await describeStream(reader, container, header);
		const description = ordinaryStream
			? { stream: ordinaryStream, tags: [], chapters: [] }
			: await probeFile({ path, format: container.type }, probeTimeoutMs);
		const stream = cleanStream(description.stream);
		const rawTags = tagBlocks.flat();
		const tags = cleanTags([...tagBlocks, description.tags]);
		const chapterCandidates = [
			listId3Chapters(rawTags),
			listVorbisChapters(tags),
			listCueSheetChapters(tags),
			await readFlacCueBlock(reader, container, stream.sampleRate),
			description.chapters,
		];
		return {
			fields: {
				...stream,
				...mapTags(tags, fileName),
				chapters: selectChapters(chapterCandidates, stream.durationMs),
			},
			coverHash: (await selectCover(rawTags))?.contentHash ?? null,
		};
	});
}

export type AudioFile = Awaited<ReturnType<typeof readAudioFile>>;
