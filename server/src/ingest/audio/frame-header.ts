export interface FrameHeader {
	format: "mp3" | "aac";
	byteLength: number;
	sampleCount: number;
	sampleRate: number;
	channelCount: number | null;
}

const HEADER_BYTES = 7;
const MAX_XING_END_OFFSET = 42;
const LAME_DELAY_OFFSET = 141;
const MPEG1_KBPS = [
	0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
	0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
/** By the version field: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const MP3_SAMPLE_RATES = [
	[11_025, 12_000, 8_000],
	[],
	[22_050, 24_000, 16_000],
	[44_100, 48_000, 32_000],
];
const AAC_SAMPLE_RATES = [
	96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000,
	12_000, 11_025, 8_000, 7_350,
];
const AAC_CHANNEL_COUNTS = [null, 1, 2, 3, 4, 5, 6, 8];

/** ISO/IEC 11172-3, section 2.4.1.3. */
function parseMp3Header(bits: number): FrameHeader | null {
	const version = (bits >>> 19) & 0b11;
	const isMpeg1 = version === 0b11;
	const kbps = (isMpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[(bits >>> 12) & 0b1111];
	const sampleRate = MP3_SAMPLE_RATES[version]?.[(bits >>> 10) & 0b11];
	if (!kbps || !sampleRate) return null;
	const sampleCount = isMpeg1 ? 1152 : 576;
	const paddingBytes = (bits >>> 9) & 1;
	const isMono = ((bits >>> 6) & 0b11) === 0b11;
	return {
		format: "mp3",
		byteLength:
			Math.floor((sampleCount * kbps * 1000) / 8 / sampleRate) +
			paddingBytes,
		sampleCount,
		sampleRate,
		channelCount: isMono ? 1 : 2,
	};
}

/** ISO/IEC 13818-7, section 6.2. */
function parseAdtsHeader(bits: number, lengthBits: number): FrameHeader | null {
	const sampleRate = AAC_SAMPLE_RATES[(bits >>> 10) & 0b1111];
	const byteLength = (lengthBits >>> 13) & 0x1fff;
	if (!sampleRate || byteLength <= HEADER_BYTES) return null;
	return {
		format: "aac",
		byteLength,
		sampleCount: 1024 * ((lengthBits & 0b11) + 1),
		sampleRate,
		channelCount: AAC_CHANNEL_COUNTS[(bits >>> 6) & 0b111] ?? null,
	};
}

/** Returns null unless an MP3 or ADTS frame header starts at `offset`. */
export function parseFrameHeader(
	bytes: Buffer,
	offset: number,
): FrameHeader | null {
	if (bytes[offset] !== 0xff || offset + HEADER_BYTES > bytes.length)
		return null;
	const bits = bytes.readUInt32BE(offset);
	const syncAndLayer = bits >>> 16;
	if ((syncAndLayer & 0xffe6) === 0xffe2) return parseMp3Header(bits);
	if ((syncAndLayer & 0xfff6) === 0xfff0)
		return parseAdtsHeader(bits, bytes.readUInt32BE(offset + 3));
	return null;
}

/** Counts the samples that players skip, from a file's first frame: a Xing frame, and the encoder's delay and padding. */
export function countSilentSamples(frame: FrameHeader, bytes: Buffer): number {
	const xingOffset = bytes
		.toString("latin1", 0, MAX_XING_END_OFFSET)
		.search(/Xing|Info/);
	if (frame.format !== "mp3" || xingOffset === -1) return 0;
	const fieldOffset = xingOffset + LAME_DELAY_OFFSET;
	if (fieldOffset + 3 > frame.byteLength) return frame.sampleCount;
	const delayAndPadding = bytes.readUIntBE(fieldOffset, 3);
	return (
		frame.sampleCount + (delayAndPadding >>> 12) + (delayAndPadding & 0xfff)
	);
}
