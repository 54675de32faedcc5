import { expect, it } from "vitest";
import { decodeText } from "./decode-text";

it.each([
	["Björk – Jóga", "426af6726b2096204af36761"],
	["Größe", "4772f6df65"],
	["Coração", "436f7261e7e36f"],
	["Don’t «écoute»", "446f6e927420abe9636f757465bb"],
])("decodes %s from Windows-1252", (expectedText, hex) => {
	expect(decodeText(Buffer.from(hex, "hex"))).toBe(expectedText);
});

it.each([
	["Кино", "Windows-1251", "cae8edee"],
	["Małgośka", "Windows-1250", "4d61b3676f9c6b61"],
	["Barış", "Windows-1254", "426172fdfe"],
	["アイドル", "Shift JIS", "834183438368838b"],
	["月亮", "GBK", "d4c2c1c1"],
	["사랑", "EUC-KR", "bbe7b6fb"],
	["Song", "UTF-16 without a byte-order mark", "53006f006e006700"],
	["Café", "UTF-8 with a damaged byte", "436166c3a920ff"],
])("refuses %s in %s", (_text, _encoding, hex) => {
	expect(decodeText(Buffer.from(hex, "hex"))).toBeNull();
});
