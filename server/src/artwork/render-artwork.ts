import type { Artwork, ArtworkSize } from "@cratewell/models/artwork";
import { LIMITS } from "@cratewell/models/limits";
import { encode as encodeBlurhash } from "blurhash";
import { getPalette } from "colorthief";
import sharp, { type Sharp } from "sharp";
import {
	ImageTooLargeException,
	UnreadableImageException,
} from "./artwork.exceptions";

/** The longer side of each size: a list row, a tile and the player, at three pixels a point. */
const SIZE_PIXELS: Record<ArtworkSize, number> = {
	small: 168,
	medium: 512,
	large: 1200,
};
const SAMPLE_PIXELS = 32;
const COLOR_COUNT = 5;

// A cover is too small to repay a pool of threads.
sharp.concurrency(1);
// Each image is read once, and SVG and the other document formats are not covers.
sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
	operation: ["Jpeg", "Png", "Webp", "Nsgif", "Tiff", "Heif"].map(
		(format) => `VipsForeignLoad${format}Buffer`,
	),
});

interface RenderedArtwork extends Omit<Artwork, "key"> {
	smallImage: Buffer;
}

function throwUnreadableImage(): never {
	throw new UnreadableImageException();
}

/** Reads only the header. Throws an ApiException if `image` cannot be a cover. */
export async function readImageSize(image: Uint8Array) {
	const { autoOrient } = await sharp(image, {
		failOn: "none",
		limitInputPixels: false,
	})
		.metadata()
		.catch(throwUnreadableImage);
	if (
		image.length > LIMITS.artworkBytes ||
		autoOrient.width * autoOrient.height > LIMITS.artworkPixels
	)
		throw new ImageTooLargeException();
	return autoOrient;
}

function decodeImage(image: Uint8Array, size: ArtworkSize): Sharp {
	// Taggers often cut the last bytes of a JPEG, which leaves a usable picture.
	return sharp(image, { failOn: "none", autoOrient: true })
		.flatten({ background: "white" })
		.resize(SIZE_PIXELS[size], SIZE_PIXELS[size], {
			fit: "inside",
			withoutEnlargement: true,
		});
}

function encodeWebp(image: Sharp): Promise<Buffer> {
	return image.webp({ effort: 0 }).toBuffer();
}

/** A cover with fewer than five colours repeats them. */
async function extractColors(sample: Buffer): Promise<string[]> {
	const palette = await getPalette(sample, {
		colorCount: COLOR_COUNT,
		quality: 1,
		ignoreWhite: false,
	});
	const colors = (palette ?? [])
		.filter((color) => color.population > 0)
		.sort((left, right) => right.population - left.population)
		.map((color) => color.hex());
	return Array.from({ length: COLOR_COUNT }, () => colors)
		.flat()
		.slice(0, COLOR_COUNT);
}

async function createBlurhash(sample: Buffer): Promise<string> {
	const pixels = await sharp(sample).ensureAlpha().raw().toBuffer();
	return encodeBlurhash(
		new Uint8ClampedArray(pixels),
		SAMPLE_PIXELS,
		SAMPLE_PIXELS,
		4,
		4,
	);
}

/** Derives the blurhash and the colours from one small sample of `image`. */
async function describeImage(image: Sharp) {
	const sample = await image
		.resize(SAMPLE_PIXELS, SAMPLE_PIXELS, { fit: "fill" })
		.png()
		.toBuffer();
	return {
		blurhash: await createBlurhash(sample),
		colors: await extractColors(sample),
	};
}

/** Decodes `image` once, and derives its small size, the blurhash and the colours. */
export async function renderArtwork(
	image: Uint8Array,
): Promise<RenderedArtwork> {
	const { width, height } = await readImageSize(image);
	const { data, info } = await decodeImage(image, "small")
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(throwUnreadableImage);
	const raw = {
		width: info.width,
		height: info.height,
		channels: info.channels,
	};
	const [smallImage, description] = await Promise.all([
		encodeWebp(sharp(data, { raw })),
		describeImage(sharp(data, { raw })),
	]);
	return { ...description, smallImage, width, height };
}

/** `image` must have passed `renderArtwork`, which checks the limits. */
export function renderArtworkSize(
	image: Uint8Array,
	size: ArtworkSize,
): Promise<Buffer> {
	return encodeWebp(decodeImage(image, size)).catch(throwUnreadableImage);
}
