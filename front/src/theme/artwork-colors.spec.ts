import { colord } from "colord";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
	adaptArtworkColor,
	BACKDROP_OPACITY,
	generateArtworkColors,
} from "./artwork-colors";
import { THEMES } from "./tokens";

const channel = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
const hexColor = fc
	.record({ r: channel, g: channel, b: channel })
	.map((rgb) => colord(rgb).toHex());

function blendColors(foreground, background) {
	const top = colord(foreground).toRgb();
	const bottom = colord(background).toRgb();
	const [r, g, b] = ["r", "g", "b"].map(
		(name) => top[name] * top.a + bottom[name] * (1 - top.a),
	);
	return colord({ r, g, b });
}

describe.each(["light", "dark"])("backdrop in the %s theme", (themeName) => {
	it.each(["text", "secondary", "error"])(
		"keeps the contrast of %s at 4.5 or more",
		(colorName) => {
			const { colors } = THEMES[themeName];
			fc.assert(
				fc.property(hexColor, (artworkColor) => {
					const layer = colord(
						adaptArtworkColor(artworkColor, themeName),
					).alpha(BACKDROP_OPACITY[themeName]);
					const backdrop = blendColors(layer, colors.background);
					expect(
						blendColors(colors[colorName], backdrop).contrast(
							backdrop,
						),
					).toBeGreaterThanOrEqual(4.5);
				}),
				{ seed: 1, numRuns: 300 },
			);
		},
	);
});

it("generates colours on which white initials are readable", () => {
	fc.assert(
		fc.property(fc.string({ unit: "grapheme" }), (name) => {
			for (const color of generateArtworkColors(name))
				expect(colord(color).contrast("#fff")).toBeGreaterThanOrEqual(
					4.5,
				);
		}),
		{ seed: 1, numRuns: 300 },
	);
});
