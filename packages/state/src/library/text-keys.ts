import MurmurHash3 from "imurmurhash";

/** Letters that Unicode decomposition leaves as they are. */
const LETTER_FOLDS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	þ: "th",
	ħ: "h",
	ı: "i",
	ς: "σ",
};
const FOLDED_LETTER = new RegExp(
	`[${Object.keys(LETTER_FOLDS).join("")}]`,
	"g",
);
const NON_ASCII = /[^ -~]/;
const ACCENT = /[\u0300-\u036f]/g;
const PUNCTUATION =
	/[!-/:-@[-`{-~¡«·»¿\u02bc\u2010-\u205e\u3001\u3002\u3008-\u3011\u30fb]/g;
/** Sorts after every letter, so names that start with no Latin letter form the last section. */
const OTHER_SECTION_PREFIX = "~";
const NUMBER_WIDTH = 8;

function removeAccents(text: string): string {
	return text
		.replace(/´/g, "'")
		.normalize("NFKD")
		.replace(ACCENT, "")
		.normalize("NFC")
		.toLowerCase()
		.replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Drops case, accents and punctuation. A text of punctuation only, such as "!!!", keeps it. */
export function foldText(text: string): string {
	const lowerCase = NON_ASCII.test(text)
		? removeAccents(text)
		: text.toLowerCase();
	return (
		lowerCase.replace(PUNCTUATION, "").trim() || lowerCase.trim()
	).replace(/\s+/g, " ");
}

/** Returns a key to compare with `<`. It ignores a leading "The", and orders numbers by value. */
export function createSortKey(foldedText: string): string {
	const key = foldedText
		.replace(/^the /, "")
		.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
	return key >= "a" && key < "{" ? key : OTHER_SECTION_PREFIX + key;
}

/** Returns "A" to "Z", or "#". */
export function getSectionLetter(sortKey: string): string {
	return sortKey.startsWith(OTHER_SECTION_PREFIX)
		? "#"
		: sortKey.charAt(0).toUpperCase();
}

/** Puts a space before each word and a line feed after each field, which lets search rank matches. */
export function createSearchText(...foldedFields: string[]): string {
	return ` ${foldedFields.join("\n ")}\n`;
}

/** Returns 64 bits of hash in 14 URL-safe characters, equal on every device. */
export function createShortId(key: string): string {
	return [1, 2]
		.map((seed) =>
			new MurmurHash3(key, seed).result().toString(36).padStart(7, "0"),
		)
		.join("");
}
