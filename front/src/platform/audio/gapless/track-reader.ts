import {
	MAX_SEEK_TABLE_SECONDS,
	type SeekTable,
} from "@cratewell/models/stream";
import type { AudioFormat } from "@cratewell/models/track";
import type { AudioSource } from "@cratewell/state/player/audio-output";
import type { FileLayout } from "./file-layout";
import { readFlacLayout } from "./flac-layout";
import { readMp3Layout } from "./mp3-layout";
import { RangeReader, type ReadOptions } from "./range-reader";
import type { Segment } from "./segment-buffer";

interface GaplessFormat {
	mimeType: string;
	readLayout(
		reader: RangeReader,
		durationSeconds: number,
		seekTable?: SeekTable,
	): Promise<FileLayout>;
}

/** It also bounds the demuxer's memory, which keeps a record of every frame since the last seek. */
const MAX_DURATION_MS = MAX_SEEK_TABLE_SECONDS * 1_000;
const GAPLESS_FORMATS: Partial<Record<AudioFormat, GaplessFormat>> = {
	flac: {
		mimeType: 'audio/mp4; codecs="flac"',
		readLayout: readFlacLayout,
	},
	mp3: {
		mimeType: "audio/mpeg",
		readLayout: readMp3Layout,
	},
};
/** Holds most files' tags and cover. From the disk, reading past them is faster than a second request. */
const LOCAL_HEAD_BYTES = 512 * 1_024;
/** The demuxer stops without an error at damage. More than both of these left over reveals it. */
const MAX_UNREAD_SECONDS = 1;
const MAX_UNREAD_BYTES = 4_096;

/** The segmenter holds mediabunny, which is too large for the first visit. */
export function loadSegmenter() {
	return import("./segmenter");
}

/** Returns null if this browser cannot play `source` through Media Source Extensions. */
export function createTrackReader(source: AudioSource): TrackReader | null {
	const format = GAPLESS_FORMATS[source.format];
	const isSupported =
		format &&
		source.durationMs <= MAX_DURATION_MS &&
		window.MediaSource?.isTypeSupported(format.mimeType);
	return isSupported ? new TrackReader(source, format) : null;
}

/** Reads one source as segments, from any position. */
export class TrackReader {
	readonly format: GaplessFormat;
	readonly durationSeconds: number;
	readonly bytesPerSecond: number;
	private readonly source: AudioSource;
	private layout?: FileLayout;

	constructor(source: AudioSource, format: GaplessFormat) {
		this.format = format;
		this.durationSeconds = source.durationMs / 1_000;
		this.bytesPerSecond = source.sizeBytes / this.durationSeconds;
		this.source = source;
	}

	async *readSegments(
		positionSeconds: number,
		options: ReadOptions,
	): AsyncGenerator<Segment> {
		const { source, format, durationSeconds } = this;
		const file = new RangeReader(source.uri, source.sizeBytes, options);
		if (source.isLocal && !this.layout)
			await file.readBlock(0, LOCAL_HEAD_BYTES);
		const [layout, { createSegments }] = await Promise.all([
			this.layout ??
				format.readLayout(file, durationSeconds, source.seekTable),
			loadSegmenter(),
		]);
		this.layout = layout;
		const start = await layout.findSeekPoint(file, positionSeconds);
		let unreadBytes = file.sizeBytes - start.offset;
		let unreadSeconds = Number.POSITIVE_INFINITY;
		for await (const segment of createSegments(file, layout, start)) {
			unreadBytes -= segment.frameBytes;
			unreadSeconds = durationSeconds - segment.endSeconds;
			yield segment;
		}
		if (
			unreadSeconds > MAX_UNREAD_SECONDS &&
			unreadBytes > MAX_UNREAD_BYTES
		)
			throw new Error(`The demuxer left ${unreadBytes} bytes unread.`);
	}
}
