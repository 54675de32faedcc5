import { LRUCache } from "lru-cache";
import { z } from "zod";
import { hashImage } from "../../artwork/hash-image";
import { readImageSize } from "../../artwork/render-artwork";
import type { RawTag } from "./extract-tags";

const FRONT_COVER_LABEL = /front/i;
/** Many taggers store the front cover as "Other", and MP4 has no picture types. */
const UNTYPED_LABEL = /^(other|covr)$/i;

const pictureSchema = z.object({
	data: z.instanceof(Uint8Array),
	type: z.string().optional(),
});

interface Cover {
	image: Uint8Array;
	contentHash: string;
}

/** The tracks of an album embed the same image, so its header is checked once. */
const usableHashes = new LRUCache<string, true>({ max: 100 });

async function isUsableCover({ image, contentHash }: Cover): Promise<boolean> {
	if (usableHashes.has(contentHash)) return true;
	const size = await readImageSize(image).catch(() => null);
	if (size) usableHashes.set(contentHash, true);
	return size !== null;
}

/** `label` is the picture type, or the tag's key where that names it, as in APEv2. */
function getPictureRank(label: string): number {
	if (FRONT_COVER_LABEL.test(label)) return 0;
	return UNTYPED_LABEL.test(label) ? 1 : 2;
}

/** Returns the most likely front cover among the pictures that can be shown. */
export async function selectCover(rawTags: RawTag[]): Promise<Cover | null> {
	const pictures = rawTags
		.filter(({ value }) => typeof value === "object")
		.flatMap(({ id, value }) => {
			const picture = pictureSchema.safeParse(value).data;
			return picture
				? {
						image: picture.data,
						rank: getPictureRank(picture.type ?? id),
					}
				: [];
		})
		.sort((left, right) => left.rank - right.rank);
	for (const { image } of pictures) {
		const cover = { image, contentHash: hashImage(image) };
		if (await isUsableCover(cover)) return cover;
	}
	return null;
}
