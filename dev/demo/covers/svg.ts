import sharp from "sharp";

export function drawRepeated(
	count: number,
	drawItem: (index: number) => string,
): string {
	return Array.from({ length: count }, (_, index) => drawItem(index)).join(
		"",
	);
}

export function drawBackground(fill: string): string {
	return `<rect width="1000" height="1000" fill="${fill}"/>`;
}

/** Defines a top-to-bottom gradient with evenly spaced stops. */
export function defineGradient(id: string, colors: string[]): string {
	const stops = colors.map(
		(color, index) =>
			`<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
	);
	return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
}

/** Renders SVG content on a 1000 by 1000 canvas, as a JPEG. */
export async function writeCover(content: string, path: string): Promise<void> {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${content}</svg>`;
	await sharp(Buffer.from(svg))
		.jpeg({ quality: 80, mozjpeg: true, chromaSubsampling: "4:4:4" })
		.toFile(path);
}
