import { AUDIO_FILE_TYPES } from "@cratewell/models/stream";
import {
	type IAudioMetadata,
	type IFormat,
	parseBuffer,
	parseFromTokenizer,
} from "music-metadata";
import type { Container } from "../audio/container";
import {
	type FileReader,
	MAX_READ_BYTES,
	readBytes,
} from "../audio/file-reader";
import {
	encodeId3Tag,
	getId3TagLength,
	ID3_HEADER_BYTES,
	type Id3Tag,
	normalizeId3Tag,
} from "./id3-tag";
import { readMp4Positions } from "./mp4-positions";

export interface RawTag {
	id: string;
	value: unknown;
}

interface ExtractedTags {
	/** One list for each tag block of the file, the most trusted first. */
	tagBlocks: RawTag[][];
	header: Partial<IFormat>;
}

type ContainerMetadata = Pick<IAudioMetadata, "format" | "native">;

async function parseId3Tag({ version, frames }: Id3Tag): Promise<RawTag[]> {
	try {
		const { native } = await parseBuffer(
			encodeId3Tag({ version, frames }),
			"audio/mpeg",
		);
		return native[`ID3v2.${version}`] ?? [];
	} catch {
		// One malformed frame rejects the whole tag, so bisect to keep the others.
		if (frames.length <= 1) return [];
		const middleIndex = Math.floor(frames.length / 2);
		return [
			...(await parseId3Tag({
				version,
				frames: frames.slice(0, middleIndex),
			})),
			...(await parseId3Tag({
				version,
				frames: frames.slice(middleIndex),
			})),
		];
	}
}

async function readId3Tag(
	reader: FileReader,
	offset: number,
): Promise<RawTag[]> {
	const length = getId3TagLength(
		await readBytes(reader, offset, ID3_HEADER_BYTES),
	);
	if (length === 0) return [];
	const tag = await readBytes(
		reader,
		offset,
		Math.min(length, MAX_READ_BYTES),
	);
	return parseId3Tag(normalizeId3Tag(tag));
}

/** Returns what was read before the first malformed structure. */
async function parseContainer(
	reader: FileReader,
	{ type, startOffset }: Container,
): Promise<Partial<ContainerMetadata>> {
	let partialMetadata: Partial<ContainerMetadata> = {};
	reader.fileInfo.mimeType = AUDIO_FILE_TYPES[type].contentType;
	reader.setPosition(startOffset);
	try {
		return await parseFromTokenizer(reader, {
			observer: ({ metadata }) => {
				partialMetadata = metadata;
			},
		});
	} catch (error) {
		const isIoError = error instanceof Error && "syscall" in error;
		if (isIoError) throw error;
		return partialMetadata;
	}
}

/** Reads the native tags. music-metadata's merged view loses values, and lets stale blocks win. */
export async function extractTags(
	reader: FileReader,
	container: Container,
): Promise<ExtractedTags> {
	const id3Blocks: RawTag[][] = [];
	for (const offset of container.id3Offsets)
		id3Blocks.push(await readId3Tag(reader, offset));
	const { format = {}, native = {} } = await parseContainer(
		reader,
		container,
	);
	const { vorbis, iTunes, APEv2, exif: riffInfo, ID3v1 } = native;
	// The `date` box of a voice memo is the file's creation time, not a tag.
	const mp4Tags = iTunes?.filter(({ id }) => id !== "date");
	const mp4Positions =
		iTunes && (await readMp4Positions(reader, container.startOffset));
	return {
		tagBlocks: [
			vorbis,
			mp4Positions,
			mp4Tags,
			...id3Blocks,
			APEv2,
			riffInfo,
			ID3v1,
		].filter((block) => block !== undefined),
		header: format,
	};
}
