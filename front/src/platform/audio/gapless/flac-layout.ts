// Field positions are from RFC 9639, sections 8.1, 8.2 and 9.1.
import {
	createView,
	type FileLayout,
	type SeekPoint,
	skipId3Tags,
} from "./file-layout";
import { BLOCK_BYTES, type RangeReader } from "./range-reader";

const SIGNATURE_BYTES = 4;
const METADATA_HEADER_BYTES = 4;
/** The signature and the STREAMINFO block. */
const STREAM_HEADER_BYTES = 42;
const MAX_FRAME_HEADER_BYTES = 16;
const LAST_METADATA_FLAG = 0x80;
/** Reading this far to reach the target costs about as much as another probe. */
const SEEK_TOLERANCE_SECONDS = 1;
/** Later probes bisect, since interpolation converges slowly on an uneven bitrate. */
const INTERPOLATED_PROBE_COUNT = 5;

interface FlacStream {
	sampleRate: number;
	samplesPerFrame: number;
	/** The first four bytes of the first frame. */
	firstFrameWord: number;
	start: SeekPoint;
	end: SeekPoint;
}

export async function readFlacLayout(
	reader: RangeReader,
	durationSeconds: number,
): Promise<FileLayout> {
	const streamOffset = await skipId3Tags(reader);
	const bytes = await reader.readBlock(streamOffset, STREAM_HEADER_BYTES);
	const header = bytes.slice(0, STREAM_HEADER_BYTES);
	header[SIGNATURE_BYTES] = LAST_METADATA_FLAG;
	const offset = await skipMetadata(reader, streamOffset + SIGNATURE_BYTES);
	const stream: FlacStream = {
		sampleRate: createView(header).getUint32(18) >>> 12,
		samplesPerFrame: createView(header).getUint16(10),
		firstFrameWord: await readWord(reader, offset),
		start: { offset, timeSeconds: 0 },
		end: { offset: reader.sizeBytes, timeSeconds: durationSeconds },
	};
	return {
		header,
		paddingSeconds: 0,
		findSeekPoint: (seekReader, timeSeconds) =>
			searchFrames(seekReader, stream, timeSeconds),
	};
}

async function readWord(reader: RangeReader, offset: number): Promise<number> {
	return createView(await reader.readBlock(offset, 4)).getUint32(0);
}

async function skipMetadata(
	reader: RangeReader,
	offset: number,
): Promise<number> {
	const word = await readWord(reader, offset);
	const endOffset = offset + METADATA_HEADER_BYTES + (word & 0xff_ffff);
	const isLast = (word >>> 24) & LAST_METADATA_FLAG;
	return isLast ? endOffset : skipMetadata(reader, endOffset);
}

/** Every frame states its own position, so the result is exact without a seek table or a length. */
async function searchFrames(
	reader: RangeReader,
	stream: FlacStream,
	targetSeconds: number,
): Promise<SeekPoint> {
	let { start: low, end: high } = stream;
	const aimSeconds = targetSeconds - SEEK_TOLERANCE_SECONDS / 2;
	let probeCount = 0;
	while (
		targetSeconds - low.timeSeconds > SEEK_TOLERANCE_SECONDS &&
		high.offset - low.offset > BLOCK_BYTES
	) {
		const fraction =
			probeCount++ < INTERPOLATED_PROBE_COUNT
				? (aimSeconds - low.timeSeconds) /
					(high.timeSeconds - low.timeSeconds)
				: 0.5;
		const offset =
			low.offset + Math.ceil(fraction * (high.offset - low.offset));
		const frame = await findFrame(reader, stream, offset);
		if (frame && frame.timeSeconds <= targetSeconds) low = frame;
		else high = { offset, timeSeconds: (frame ?? high).timeSeconds };
	}
	return low;
}

/** Finds the first frame header in the block at `offset`. The demuxer verifies its checksum. */
async function findFrame(
	reader: RangeReader,
	{ firstFrameWord, samplesPerFrame, sampleRate }: FlacStream,
	offset: number,
): Promise<SeekPoint | null> {
	const view = createView(await reader.readBlock(offset, BLOCK_BYTES));
	const hasVariableFrames = (firstFrameWord & 0x1_0000) !== 0;
	// Covers the sync code, the frame size if it is fixed, the sample rate and the bit depth.
	const mask = hasVariableFrames ? 0xffff_0f0f : 0xffff_ff0f;
	const endIndex = view.byteLength - MAX_FRAME_HEADER_BYTES;
	for (let index = 0; index < endIndex; index++) {
		if ((view.getUint32(index) ^ firstFrameWord) & mask) continue;
		const sampleIndex =
			readCodedNumber(view, index + 4) *
			(hasVariableFrames ? 1 : samplesPerFrame);
		return {
			offset: offset + index,
			timeSeconds: sampleIndex / sampleRate,
		};
	}
	return null;
}

/** Reads a frame or sample number, which is coded like UTF-8 extended to 36 bits. */
function readCodedNumber(view: DataView, startIndex: number): number {
	const firstByte = view.getUint8(startIndex);
	const leadingOneCount = Math.clz32(~firstByte << 24);
	let value = firstByte & (0x7f >> leadingOneCount);
	for (let index = 1; index < leadingOneCount; index++)
		value = value * 64 + (view.getUint8(startIndex + index) & 0x3f);
	return value;
}
