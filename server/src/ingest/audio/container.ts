import { fileTypeFromBuffer } from "file-type";
import { UnsupportedFormatException } from "../ingest.exceptions";
import { getId3TagLength, ID3_HEADER_BYTES } from "../tags/id3-tag";
import { type FileReader, readBytes } from "./file-reader";

/** `mp3` stands for any bare sequence of frames, which may turn out to be AAC. */
type ContainerType = "mp3" | "m4a" | "flac" | "wav" | "aiff";

interface Chunk {
	offset: number;
	length: number;
}

export interface Container {
	type: ContainerType;
	/** Where the container starts, after any ID3v2 tags and their padding. */
	startOffset: number;
	id3Offsets: number[];
	/** The top-level chunks of a WAV or AIFF file, by lower-case id. */
	chunks: Map<string, Chunk>;
}

const SIGNATURE_BYTES = 4_100;
const MAX_ID3_TAG_COUNT = 16;
const MAX_CHUNK_COUNT = 256;

/** By file-type's name. An MP4 brand does not tell audio from video: its tracks do. */
const CONTAINER_TYPES: Record<string, ContainerType> = {
	mp1: "mp3",
	mp2: "mp3",
	mp3: "mp3",
	aac: "mp3",
	mp4: "m4a",
	m4a: "m4a",
	m4b: "m4a",
	m4p: "m4a",
	mov: "m4a",
	"3gp": "m4a",
	"3g2": "m4a",
	flac: "flac",
	wav: "wav",
	aif: "aiff",
};

async function detectType(head: Buffer): Promise<ContainerType> {
	// file-type does not know the 64-bit and big-endian variants of WAV.
	if (/^(RF64|RIFX).{4}WAVE/s.test(head.toString("latin1", 0, 12)))
		return "wav";
	const fileType = await fileTypeFromBuffer(head).catch(() => undefined);
	// A recorded stream starts in the middle of a frame, so it has no signature.
	if (!fileType) return "mp3";
	const type = CONTAINER_TYPES[fileType.ext];
	if (type) return type;
	const name =
		fileType.ext === "asf" ? "Windows Media" : fileType.ext.toUpperCase();
	throw new UnsupportedFormatException(`the content of this file is ${name}`);
}

/** Ignores the outer length field, which recorders and taggers often leave stale. */
async function listChunks(
	reader: FileReader,
	startOffset: number,
	isLittleEndian: boolean,
): Promise<Map<string, Chunk>> {
	const chunks = new Map<string, Chunk>();
	let position = startOffset + 12;
	for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
		const header = await readBytes(reader, position, 8);
		if (header.length < 8) break;
		const offset = position + header.length;
		const length = Math.min(
			isLittleEndian ? header.readUInt32LE(4) : header.readUInt32BE(4),
			reader.fileInfo.size - offset,
		);
		chunks.set(header.toString("latin1", 0, 4).toLowerCase(), {
			offset,
			length,
		});
		position = offset + length + (length % 2);
	}
	return chunks;
}

/** Judges by content alone. Throws UnsupportedFormatException for a known type that is not accepted. */
export async function detectContainer(reader: FileReader): Promise<Container> {
	const id3Offsets: number[] = [];
	let startOffset = 0;
	while (id3Offsets.length < MAX_ID3_TAG_COUNT) {
		const tagLength = getId3TagLength(
			await readBytes(reader, startOffset, ID3_HEADER_BYTES),
		);
		if (tagLength === 0) break;
		id3Offsets.push(startOffset);
		const padding = await readBytes(
			reader,
			startOffset + tagLength,
			SIGNATURE_BYTES,
		);
		startOffset += tagLength + Math.max(padding.findIndex(Boolean), 0);
	}
	const type = await detectType(
		await readBytes(reader, startOffset, SIGNATURE_BYTES),
	);
	const chunks =
		type === "wav" || type === "aiff"
			? await listChunks(reader, startOffset, type === "wav")
			: new Map<string, Chunk>();
	const id3Chunk = chunks.get("id3 ");
	if (id3Chunk) id3Offsets.unshift(id3Chunk.offset);
	return { type, startOffset, id3Offsets, chunks };
}
