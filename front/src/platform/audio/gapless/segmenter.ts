import {
	BufferTarget,
	EncodedAudioPacketSource,
	type EncodedPacket,
	EncodedPacketSink,
	FLAC,
	Input,
	MP3,
	Mp4OutputFormat,
	Output,
	ReadableStreamSource,
} from "mediabunny";
import type { FileLayout } from "./file-layout";
import type { Segment } from "./segment-buffer";

/** Segments start small, for a quick first sound, and double in size. */
const MIN_SEGMENT_BYTES = 8 * 1_024;
const MAX_SEGMENT_BYTES = 256 * 1_024;
const DEMUXER_CACHE_BYTES = 2 * 1_024 * 1_024;

/** Cuts `chunks`, which begin at the track time `startSeconds`, into segments of whole frames. */
export async function* createSegments(
	chunks: AsyncIterator<Uint8Array>,
	{ header, paddingSeconds }: FileLayout,
	startSeconds: number,
): AsyncGenerator<Segment> {
	const input = createInput(header, chunks);
	try {
		const track = await input.getPrimaryAudioTrack();
		const config = await track?.getDecoderConfig();
		if (!track || !config) throw new Error("The input has no audio track.");
		const packets: EncodedPacket[] = [];
		let timeSeconds = startSeconds;
		let pendingBytes = 0;
		let segmentBytes = MIN_SEGMENT_BYTES;
		for await (const packet of new EncodedPacketSink(track).packets()) {
			packets.push(packet);
			pendingBytes += packet.byteLength;
			// Frames that may turn out to be padding are kept for the last segment.
			const readyCount =
				packets.length - Math.ceil(paddingSeconds / packet.duration);
			if (pendingBytes < segmentBytes || readyCount <= 0) continue;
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
		if (packets.length === 0) return;
		const segment = await buildSegment(packets, config, timeSeconds);
		yield { ...segment, endSeconds: segment.endSeconds - paddingSeconds };
	} finally {
		input.dispose();
	}
}

function createInput(
	header: Uint8Array,
	chunks: AsyncIterator<Uint8Array>,
): Input {
	const stream = new ReadableStream<Uint8Array>({
		start(controller) {
			if (header.length > 0) controller.enqueue(header);
		},
		async pull(controller) {
			const chunk = await chunks.next();
			if (chunk.done) controller.close();
			else controller.enqueue(chunk.value);
		},
	});
	return new Input({
		formats: [FLAC, MP3],
		source: new ReadableStreamSource(stream, {
			maxCacheSize: DEMUXER_CACHE_BYTES,
		}),
	});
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
		frameBytes: countBytes(packets),
		encoding: `${config.codec} ${config.sampleRate} ${config.numberOfChannels}`,
		startSeconds,
		endSeconds: packets.reduce(
			(seconds, { duration }) => seconds + duration,
			startSeconds,
		),
	};
}

function countBytes(packets: EncodedPacket[]): number {
	return packets.reduce((total, { byteLength }) => total + byteLength, 0);
}

function concatenateFrames(packets: EncodedPacket[]): ArrayBuffer {
	const bytes = new Uint8Array(countBytes(packets));
	let offset = 0;
	for (const { data } of packets) {
		bytes.set(data, offset);
		offset += data.length;
	}
	return bytes.buffer;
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
