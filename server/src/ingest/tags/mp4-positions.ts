import { type FileReader, readBytes } from "../audio/file-reader";

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const TAG_LIST_PATH = ["moov", "udta", "meta", "ilst"];
/** The version and flags before the children of `meta`. */
const META_PREFIX_BYTES = 4;
/** The type, the locale and the padding before the number in a `data` box. */
const NUMBER_PREFIX_BYTES = 10;

interface BoxContent {
	startOffset: number;
	/** Exclusive. */
	endOffset: number;
}

/** Follows a path of box types from `parent`. Returns null if a box is missing or malformed. */
async function findBox(
	reader: FileReader,
	parent: BoxContent,
	[type, ...remainingPath]: string[],
): Promise<BoxContent | null> {
	if (!type) return parent;
	let offset = parent.startOffset;
	while (offset < parent.endOffset) {
		const header = await readBytes(reader, offset, LARGE_BOX_HEADER_BYTES);
		if (header.length < LARGE_BOX_HEADER_BYTES) return null;
		const isLarge = header.readUInt32BE() === 1;
		const headerBytes = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
		const sizeBytes = isLarge
			? Number(header.readBigUInt64BE(BOX_HEADER_BYTES))
			: header.readUInt32BE();
		if (sizeBytes < headerBytes) return null;
		const endOffset = Math.min(offset + sizeBytes, parent.endOffset);
		if (header.toString("latin1", 4, BOX_HEADER_BYTES) === type) {
			const startOffset =
				offset +
				headerBytes +
				(type === "meta" ? META_PREFIX_BYTES : 0);
			return findBox(reader, { startOffset, endOffset }, remainingPath);
		}
		offset = endOffset;
	}
	return null;
}

/** Reads the 16-bit track and disc numbers, of which music-metadata keeps only the low byte. */
export async function readMp4Positions(
	reader: FileReader,
	startOffset: number,
) {
	const file = { startOffset, endOffset: reader.fileInfo.size };
	const tagList = await findBox(reader, file, TAG_LIST_PATH);
	if (!tagList) return [];
	const tags = [];
	for (const id of ["trkn", "disk"]) {
		const data = await findBox(reader, tagList, [id, "data"]);
		if (!data) continue;
		const numberOffset = data.startOffset + NUMBER_PREFIX_BYTES;
		if (numberOffset + 2 > data.endOffset) continue;
		const bytes = await readBytes(reader, numberOffset, 2);
		tags.push({ id, value: bytes.readUInt16BE() });
	}
	return tags;
}
