import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import type { ThemeName } from "./tokens";

extend([a11yPlugin]);

const MAX_DARK_LUMINANCE = 0.2;
const MIN_LIGHT_CHANNEL = 150;
/** A dark yellow reads as olive, so these hues move to the orange end of the range. */
const YELLOW_HUES = { min: 28, max: 68 };

export const BACKDROP_OPACITY: Record<ThemeName, number> = {
	light: 0.5,
	dark: 0.4,
};

/** Limits an artwork colour so that the theme's text keeps its contrast on top of it. */
export function adaptArtworkColor(color: string, themeName: ThemeName): string {
	if (themeName === "light") {
		const { r, g, b } = colord(color).toRgb();
		const liftChannel = (value: number) =>
			MIN_LIGHT_CHANNEL + (value * (255 - MIN_LIGHT_CHANNEL)) / 255;
		return colord({
			r: liftChannel(r),
			g: liftChannel(g),
			b: liftChannel(b),
		}).toHex();
	}
	const { h, s, v } = colord(color).toHsv();
	const isYellow = h > YELLOW_HUES.min && h < YELLOW_HUES.max;
	const dimmed = { h: isYellow ? YELLOW_HUES.min : h, s, v };
	while (colord(dimmed).luminance() >= MAX_DARK_LUMINANCE) dimmed.v -= 2;
	return colord(dimmed).toHex();
}

/** Two stable colours for a name that has no artwork. White text is readable on both. */
export function generateArtworkColors(name: string): [string, string] {
	let hue = 0;
	for (const character of name)
		hue = (hue * 31 + (character.codePointAt(0) ?? 0)) % 359;
	return [
		colord({ h: hue, s: 42, l: 32 }).toHex(),
		colord({ h: hue + 40, s: 48, l: 22 }).toHex(),
	];
}
