/** Matches text whose first letter is in the blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_START = /^\P{L}*(?=\p{L})[\u0590-\u08ff]/u;

function isRightToLeft(text: string): boolean {
	return RIGHT_TO_LEFT_START.test(text);
}

/** The side on which the lines of `text` start. */
export function getNaturalAlignment(text: string): "left" | "right" {
	return isRightToLeft(text) ? "right" : "left";
}

/** Keeps the digits and punctuation of right-to-left `text` in order inside an English sentence. */
export function isolateDirection(text: string): string {
	return isRightToLeft(text) ? `\u2067${text}\u2069` : text;
}
