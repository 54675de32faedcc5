import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { MARK_PATH } from "@cratewell/front/src/theme/mark";
import { THEMES } from "@cratewell/front/src/theme/tokens";
import sharp from "sharp";

interface IconOptions {
	size: number;
	/** The mark's share of the icon's width. */
	scale: number;
	color: string;
	background?: string;
	cornerRadius?: number;
}

const DARK = THEMES.dark.colors.background;
const LIGHT = THEMES.light.colors.background;

const ICONS: Record<string, IconOptions> = {
	"assets/icon.png": {
		size: 1024,
		scale: 0.66,
		color: LIGHT,
		background: DARK,
	},
	"assets/adaptive-icon.png": { size: 1024, scale: 0.46, color: LIGHT },
	"assets/splash-light.png": { size: 512, scale: 0.7, color: DARK },
	"assets/splash-dark.png": { size: 512, scale: 0.7, color: LIGHT },
	"assets/favicon.png": {
		size: 96,
		scale: 0.8,
		color: LIGHT,
		background: DARK,
		cornerRadius: 10,
	},
	"public/icons/192.png": {
		size: 192,
		scale: 0.68,
		color: LIGHT,
		background: DARK,
		cornerRadius: 10,
	},
	"public/icons/512.png": {
		size: 512,
		scale: 0.68,
		color: LIGHT,
		background: DARK,
		cornerRadius: 10,
	},
	"public/icons/maskable.png": {
		size: 512,
		scale: 0.58,
		color: LIGHT,
		background: DARK,
	},
};

for (const [
	relativePath,
	{ size, scale, color, background = "none", cornerRadius = 0 },
] of Object.entries(ICONS)) {
	const margin = 24 * (1 - scale);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">
		<rect width="48" height="48" rx="${cornerRadius}" fill="${background}"/>
		<path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${scale})"/>
	</svg>`;
	const outputPath = `front/${relativePath}`;
	await mkdir(dirname(outputPath), { recursive: true });
	await sharp(Buffer.from(svg)).png({ palette: true }).toFile(outputPath);
}
