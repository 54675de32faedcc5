import arabic from "@fontsource-variable/rubik/files/rubik-arabic-wght-normal.woff2";
import cyrillic from "@fontsource-variable/rubik/files/rubik-cyrillic-wght-normal.woff2";
import hebrew from "@fontsource-variable/rubik/files/rubik-hebrew-wght-normal.woff2";
import latinExtended from "@fontsource-variable/rubik/files/rubik-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/rubik/files/rubik-latin-wght-normal.woff2";
import unicodeRanges from "@fontsource-variable/rubik/unicode.json";

export const FONT_FAMILY = "Rubik, system-ui, sans-serif";

const SUBSETS = [
	[arabic, unicodeRanges.arabic],
	[cyrillic, unicodeRanges.cyrillic],
	[hebrew, unicodeRanges.hebrew],
	[latinExtended, unicodeRanges["latin-ext"]],
	[latin, unicodeRanges.latin],
];

// The browser fetches a subset only when text on the page needs it.
for (const [url, unicodeRange] of SUBSETS) {
	document.fonts.add(
		new FontFace("Rubik", `url("${url}")`, {
			weight: "300 900",
			display: "swap",
			unicodeRange,
		}),
	);
}
