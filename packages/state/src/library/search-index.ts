import { foldText } from "./text-keys";
import { findBoundary } from "./views/sorted-list";

/** Punctuation that separates words in a query. Apostrophes and periods belong to their word. */
const WORD_SEPARATOR = /[,;:/&+()[\]_\u2010-\u2015-]/g;
const SINGLE_LATIN_LETTER = /^[a-z]$/;
const RANKS = {
	equalName: 0,
	nameStart: 1,
	phraseInName: 2,
	wordStarts: 3,
	substrings: 4,
};

export interface Searchable {
	id: string;
	/** See `createSearchText`. The first field is the item's own name. */
	searchText: string;
}

function containsAll(text: string, parts: string[]): boolean {
	return parts.every((part) => text.includes(part));
}

/** `phraseStart` and each of `wordStarts` begin with a space. */
function rankMatch(
	text: string,
	phraseStart: string,
	wordStarts: string[],
): number {
	const phraseIndex = text.indexOf(phraseStart);
	if (phraseIndex === 0)
		return text[phraseStart.length] === "\n"
			? RANKS.equalName
			: RANKS.nameStart;
	if (phraseIndex > 0)
		return phraseIndex < text.indexOf("\n")
			? RANKS.phraseInName
			: RANKS.wordStarts;
	return wordStarts.length > 1 && containsAll(text, wordStarts)
		? RANKS.wordStarts
		: RANKS.substrings;
}

/** Joins the items' texts into one string, so that a native `indexOf` skips all items that do not match. */
export class SearchIndex {
	private readonly ids: string[];
	private readonly itemTexts: string[];
	private readonly text: string;
	/** Where each item's text ends in `text`. */
	private readonly endOffsets: number[] = [];

	constructor(items: readonly Searchable[]) {
		this.ids = items.map((item) => item.id);
		this.itemTexts = items.map((item) => item.searchText);
		this.text = this.itemTexts.join("");
		let offset = 0;
		for (const { length } of this.itemTexts) {
			offset += length;
			this.endOffsets.push(offset);
		}
	}

	/**
	 * Returns the ids of the items that contain every word of `query`, in any field. They are ordered
	 * by rank, and within a rank as the items were.
	 */
	findMatches(query: string): string[] {
		const phrase = foldText(query);
		if (!phrase) return [];
		const words = (
			foldText(query.replace(WORD_SEPARATOR, " ")) || phrase
		).split(" ");
		const phraseStart = ` ${phrase}`;
		const wordStarts = words.map((word) => ` ${word}`);
		const [longestWord = phrase, ...otherWords] = words.sort(
			(left, right) => right.length - left.length,
		);
		// Nearly every item has any one letter somewhere, so that must start a word.
		const needle = SINGLE_LATIN_LETTER.test(phrase)
			? phraseStart
			: longestWord;

		const { ids, text, endOffsets } = this;
		const idsByRank = Object.values(RANKS).map((): string[] => []);
		let itemIndex = 0;
		for (
			let offset = text.indexOf(needle);
			offset >= 0;
			offset = text.indexOf(needle, endOffsets[itemIndex])
		) {
			while ((endOffsets[itemIndex] as number) <= offset) itemIndex++;
			const itemText = text.slice(
				itemIndex > 0 ? endOffsets[itemIndex - 1] : 0,
				endOffsets[itemIndex],
			);
			if (otherWords.length === 0 || containsAll(itemText, otherWords))
				idsByRank[rankMatch(itemText, phraseStart, wordStarts)]?.push(
					ids[itemIndex] as string,
				);
		}
		return ([] as string[]).concat(...idsByRank);
	}

	/** Returns the first `count` ids of `findMatches`. The items must be sorted by `searchText`. */
	findFirstMatches(query: string, count: number): string[] {
		const { ids, itemTexts } = this;
		const phraseStart = ` ${foldText(query)}`;
		const startIndex = findBoundary(
			itemTexts,
			(text) => text < phraseStart,
		);
		const endIndex = startIndex + count;
		// Names that start with the query rank first, so enough of them spare the scan.
		return itemTexts[endIndex - 1]?.startsWith(phraseStart)
			? ids.slice(startIndex, endIndex)
			: this.findMatches(query).slice(0, count);
	}
}
