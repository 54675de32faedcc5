import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";

/** What a legacy encoding, or UTF-16 without a byte-order mark, decodes to as UTF-8. */
const UNDECODABLE_CHARACTER = /[\0\ufffd]/;

/** Any bytes decode as Windows-1252. These results reveal another encoding. */
const MOJIBAKE_PATTERNS = [
	UNDECODABLE_CHARACTER,
	// The words of Cyrillic, Greek, Hebrew, Arabic and East Asian code pages.
	/[\u0080-\uffff]{4}/,
	// Common letters of Shift JIS and of the Central European and Turkish code pages.
	/[ƒ³¹ðýþ]/,
	// UTF-8 with a damaged byte.
	/[ÂÃ][\u00a0-\u00bf]|â€/,
];

/** Decodes UTF-8, the encoding that a byte-order mark names, or Windows-1252. Returns null for other encodings. */
export function decodeText(bytes: Uint8Array): string | null {
	const unicodeText = legacyHookDecode(bytes);
	if (!UNDECODABLE_CHARACTER.test(unicodeText)) return unicodeText;
	const text = legacyHookDecode(bytes, "windows-1252");
	return MOJIBAKE_PATTERNS.some((pattern) => pattern.test(text))
		? null
		: text;
}
