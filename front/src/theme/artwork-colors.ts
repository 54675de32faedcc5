import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import type { ThemeName } from "./tokens";

extend([a11yPlugin]);

const MAX_DARK_LUMINANCE = 0.2;
const MIN_LIGHT_CHANNEL = 150;

export const BACKDROP_OPACITY: Record<ThemeName, number> = {
	light: 0.5,
	dark: 0.4,
};

/** Limits an artwork colour so that the theme's text keeps its contrast on top of it. */
export function adaptArtworkColor(color: string, themeName: ThemeName): string {
	let adapted = colord(color);
	if (themeName === "light") {
		const { r, g, b } = adapted.toRgb();
		const liftChannel = (value: number) =>
			MIN_LIGHT_CHANNEL + (value * (255 - MIN_LIGHT_CHANNEL)) / 255;
		return colord({
			r: liftChannel(r),
			g: liftChannel(g),
			b: liftChannel(b),
		}).toHex();
	}
	while (adapted.luminance() >= MAX_DARK_LUMINANCE)
		adapted = adapted.darken(0.02);
	return adapted.toHex();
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
