export const ID3_HEADER_BYTES = 10;
const FRAME_HEADER_BYTES = 10;
const FRAME_ID = /^[A-Z][A-Z0-9]{2}[A-Z0-9 \0]$/;

const UNSYNCHRONISATION_FLAG = 0x80;
const EXTENDED_HEADER_FLAG = 0x40;
const FOOTER_FLAG = 0x10;
/** The frame flags for compression and encryption, by major version. */
const OPAQUE_FRAME_FLAGS: Record<number, number> = { 3: 0xc0, 4: 0x0c };

export interface Id3Tag {
	version: number;
	/** Each includes its header. */
	frames: Buffer[];
}

function readSyncsafeInteger(bytes: Buffer, offset: number): number {
	return bytes
		.subarray(offset, offset + 4)
		.reduce((value, byte) => (value << 7) | (byte & 0x7f), 0);
}

function encodeSyncsafeInteger(value: number): number[] {
	return [21, 14, 7, 0].map((shift) => (value >>> shift) & 0x7f);
}

/** Returns 0 if `header` does not start an ID3v2 tag. */
export function getId3TagLength(header: Buffer): number {
	if (
		header.length < ID3_HEADER_BYTES ||
		header.toString("latin1", 0, 3) !== "ID3"
	)
		return 0;
	const footerBytes =
		header.readUInt8(5) & FOOTER_FLAG ? ID3_HEADER_BYTES : 0;
	return ID3_HEADER_BYTES + readSyncsafeInteger(header, 6) + footerBytes;
}

function startsFrame(body: Buffer, offset: number): boolean {
	return (
		offset + FRAME_HEADER_BYTES <= body.length &&
		FRAME_ID.test(body.toString("latin1", offset, offset + 4))
	);
}

function isFrameBoundary(body: Buffer, offset: number): boolean {
	return (
		startsFrame(body, offset) ||
		(offset <= body.length && !body.subarray(offset).some(Boolean))
	);
}

function readFrameLength(
	body: Buffer,
	offset: number,
	version: number,
): number {
	const plainLength = body.readUInt32BE(offset + 4);
	if (version === 3) return plainLength;
	// Old versions of iTunes wrote plain lengths in ID3v2.4, where they must be syncsafe.
	const syncsafeLength = readSyncsafeInteger(body, offset + 4);
	return (
		[syncsafeLength, plainLength].find((length) =>
			isFrameBoundary(body, offset + FRAME_HEADER_BYTES + length),
		) ?? syncsafeLength
	);
}

function convertFrames(body: Buffer, version: number): Buffer[] {
	const frames: Buffer[] = [];
	let offset = 0;
	while (startsFrame(body, offset)) {
		const length = readFrameLength(body, offset, version);
		const frame = body.subarray(
			offset,
			offset + FRAME_HEADER_BYTES + length,
		);
		offset += frame.length;
		if (frame.readUInt8(9) & (OPAQUE_FRAME_FLAGS[version] ?? 0)) continue;
		frame.set(encodeSyncsafeInteger(length), 4);
		if (version === 3) frame.writeUInt16BE(0, 8);
		frames.push(frame);
	}
	return frames;
}

/**
 * Rewrites the frames of an ID3v2.3 or ID3v2.4 tag, in place, as plain ID3v2.4. music-metadata splits
 * ID3v2.3 names at slashes, and misreads unsynchronised tags, extended headers and plain frame lengths.
 */
export function normalizeId3Tag(tag: Buffer): Id3Tag {
	const version = tag.readUInt8(3);
	const flags = tag.readUInt8(5);
	let body = tag.subarray(ID3_HEADER_BYTES);
	if (version < 4 && flags & UNSYNCHRONISATION_FLAG)
		body = Buffer.from(
			body.toString("latin1").replaceAll("\xff\0", "\xff"),
			"latin1",
		);
	if (version === 2) return { version, frames: [body] };
	if (flags & EXTENDED_HEADER_FLAG && !startsFrame(body, 0)) {
		// In ID3v2.3 the length field does not count itself.
		body = body.subarray(
			readSyncsafeInteger(body, 0) + (version === 3 ? 4 : 0),
		);
	}
	return { version: 4, frames: convertFrames(body, version) };
}

export function encodeId3Tag({ version, frames }: Id3Tag): Buffer {
	const length = frames.reduce((sum, frame) => sum + frame.length, 0);
	return Buffer.concat([
		Buffer.from("ID3"),
		Buffer.from([version, 0, 0, ...encodeSyncsafeInteger(length)]),
		...frames,
	]);
}
