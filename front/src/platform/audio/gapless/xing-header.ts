import { createView, decodeLatin1 } from "./file-layout";

/** The header is in the first frame, which a tagger's stray padding may precede. */
export const XING_SEARCH_BYTES = 4_096;
/** The frame count, the byte count and the table of contents, which precede LAME's extension. */
const REQUIRED_FLAGS = 0b111;
/** MPEG-2 halves both the rate and the frame, so its frames last as long as these of MPEG-1. */
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
const MPEG1_SAMPLES_PER_FRAME = 1_152;
/** Offsets from the "Xing" or "Info" signature. The last two are in LAME's extension. */
const FIELD_OFFSETS = {
	flags: 4,
	frameCount: 8,
	encoder: 120,
	delayAndPadding: 141,
};

export interface XingHeader {
	delaySeconds: number;
	paddingSeconds: number;
}

/** Returns null if there is no header, or if it contradicts `durationSeconds`, as in cut or concatenated files. */
export function parseXingHeader(
	bytes: Uint8Array,
	durationSeconds: number,
): XingHeader | null {
	const text = decodeLatin1(bytes.subarray(0, XING_SEARCH_BYTES));
	const index = text.search(/Xing|Info/);
	const frameIndex = bytes.lastIndexOf(0xff, index);
	if (index < 0 || frameIndex < 0) return null;
	const frameWord = createView(bytes).getUint32(frameIndex);
	const mpeg1SampleRate = MPEG1_SAMPLE_RATES[(frameWord >> 10) & 0b11];
	const fields = createView(bytes.subarray(index));
	const flags = fields.getUint32(FIELD_OFFSETS.flags);
	if (!mpeg1SampleRate || (flags & REQUIRED_FLAGS) !== REQUIRED_FLAGS)
		return null;
	const frameSeconds = MPEG1_SAMPLES_PER_FRAME / mpeg1SampleRate;
	const frameCount = fields.getUint32(FIELD_OFFSETS.frameCount);
	if (Math.abs(frameCount * frameSeconds - durationSeconds) > 1) return null;

	const isMpeg1 = (frameWord >> 19) & 1;
	const sampleRate = isMpeg1 ? mpeg1SampleRate : mpeg1SampleRate / 2;
	// FFmpeg writes LAME's extension under its own name.
	const hasExtension = /^(LAME|Lav[cf])/.test(
		text.slice(index + FIELD_OFFSETS.encoder),
	);
	// Two sample counts of 12 bits each.
	const delayAndPadding = hasExtension
		? fields.getUint32(FIELD_OFFSETS.delayAndPadding) >>> 8
		: 0;
	return {
		delaySeconds: (delayAndPadding >> 12) / sampleRate,
		paddingSeconds: (delayAndPadding & 0xfff) / sampleRate,
	};
}
