import { UnreadableImageException } from "../artwork/artwork.exceptions";
import { detectContainer } from "./audio/container";
import { withFileReader } from "./audio/file-reader";
import { extractTags } from "./tags/extract-tags";
import { selectCover } from "./tags/select-cover";

/**
 * Reads the image whose hash `readAudioFile` returned. A task of its own, because most tracks share
 * a stored cover, and their copy of it need not reach the server process.
 */
export function readCover(path: string): Promise<Buffer> {
	return withFileReader(path, async (reader) => {
		const { tagBlocks } = await extractTags(
			reader,
			await detectContainer(reader),
		);
		const cover = await selectCover(tagBlocks.flat());
		if (!cover) throw new UnreadableImageException();
		const { buffer, byteOffset, length } = cover.image;
		return Buffer.from(buffer, byteOffset, length);
	});
}
