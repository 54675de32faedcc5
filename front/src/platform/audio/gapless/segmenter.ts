import {
	BufferTarget,
	EncodedAudioPacketSource,
	type EncodedPacket,
	EncodedPacketSink,
	Mp4OutputFormat,
	Output,
} from "mediabunny";
import { concatenateBytes, createInput } from "./demuxer-input";
import type { FileLayout, SeekPoint } from "./file-layout";
import type { RangeReader } from "./range-reader";
import type { Segment } from "./segment-buffer";

/** Segments start small, for a quick first sound, and double in size. */
const MIN_SEGMENT_BYTES = 8 * 1_024;
const MAX_SEGMENT_BYTES = 256 * 1_024;
/** A segment's frames are demuxed in one task, which must be too short to delay drawing. */
const MAX_SEGMENT_FRAME_COUNT = 48;
/** Less than half a sample at any MP3 sample rate. */
const SUBSAMPLE_SECONDS = 8e-6;

/** Cuts `file`, from `start` on, into segments of whole frames. */
export async function* createSegments(
	file: RangeReader,
	{ header, paddingSeconds }: FileLayout,
	start: SeekPoint,
): AsyncGenerator<Segment> {
	const chunks = file.readChunks(start.offset);
	const input = createInput(header, chunks, file.sizeBytes - start.offset);
	try {
		const track = await input.getPrimaryAudioTrack();
		const config = await track?.getDecoderConfig();
		if (!track || !config) throw new Error("The input has no audio track.");
		const packets: EncodedPacket[] = [];
		let { timeSeconds } = start;
		let pendingBytes = 0;
		let segmentBytes = MIN_SEGMENT_BYTES;
		for await (const packet of new EncodedPacketSink(track).packets()) {
			packets.push(packet);
			pendingBytes += packet.byteLength;
			// Frames that may turn out to be padding are kept for the last segment.
			const readyCount =
				packets.length - Math.ceil(paddingSeconds / packet.duration);
			const isFull =
				pendingBytes >= segmentBytes ||
				readyCount >= MAX_SEGMENT_FRAME_COUNT;
			if (!isFull || readyCount <= 0) continue;
			const readyPackets = packets.splice(0, readyCount);
			const segment = await buildSegment(
				readyPackets,
				config,
				timeSeconds,
			);
			yield segment;
			timeSeconds = segment.endSeconds;
			pendingBytes = 0;
			segmentBytes = Math.min(segmentBytes * 2, MAX_SEGMENT_BYTES);
		}
		yield* buildLastSegments(packets, config, timeSeconds, paddingSeconds);
	} finally {
		input.dispose();
	}
}

async function* buildLastSegments(
	packets: EncodedPacket[],
	config: AudioDecoderConfig,
	startSeconds: number,
	paddingSeconds: number,
): AsyncGenerator<Segment> {
	if (!packets[0]) return;
	const paddingCount = Math.floor(paddingSeconds / packets[0].duration);
	const segment = await buildSegment(packets, config, startSeconds);
	const endSeconds = segment.endSeconds - paddingSeconds;
	yield { ...segment, endSeconds };
	if (paddingCount === 0) return;
	// The source buffer drops a frame that is all padding, but the MP3 decoder lags by 529 samples
	// and needs that frame to finish the one before. It is appended again, trimmed to no samples.
	yield {
		...segment,
		data: concatenateFrames(packets.slice(-paddingCount)),
		frameBytes: 0,
		startSeconds: endSeconds - SUBSAMPLE_SECONDS,
		endSeconds: endSeconds - SUBSAMPLE_SECONDS,
	};
}

async function buildSegment(
	packets: EncodedPacket[],
	config: AudioDecoderConfig,
	startSeconds: number,
): Promise<Segment> {
	return {
		data:
			config.codec === "flac"
				? await muxFlacToMp4(packets, config)
				: concatenateFrames(packets),
		frameBytes: packets.reduce((total, { data }) => total + data.length, 0),
		encoding: `${config.codec} ${config.sampleRate} ${config.numberOfChannels}`,
		startSeconds,
		endSeconds: packets.reduce(
			(seconds, { duration }) => seconds + duration,
			startSeconds,
		),
	};
}

function concatenateFrames(packets: EncodedPacket[]): ArrayBuffer {
	return concatenateBytes(packets.map(({ data }) => data)).buffer;
}

/** A source buffer accepts FLAC only in fragmented MP4. The result starts at time 0. */
async function muxFlacToMp4(
	packets: EncodedPacket[],
	decoderConfig: AudioDecoderConfig,
): Promise<ArrayBuffer> {
	const target = new BufferTarget();
	const format = new Mp4OutputFormat({ fastStart: "fragmented" });
	const output = new Output({ format, target });
	const source = new EncodedAudioPacketSource("flac");
	output.addAudioTrack(source);
	await output.start();
	let timestamp = 0;
	for (const packet of packets) {
		await source.add(packet.clone({ timestamp }), { decoderConfig });
		timestamp += packet.duration;
	}
	await output.finalize();
	if (!target.buffer) throw new Error("The MP4 muxer wrote no data.");
	return target.buffer;
}
