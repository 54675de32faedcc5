import { foldText } from "./text-keys";

/** Punctuation that separates words in a query. Apostrophes and periods belong to their word. */
const WORD_SEPARATOR = /[,;:/&+()[\]_\u2010-\u2015-]/g;

export interface Searchable {
	id: string;
	/** See `createSearchText`. The first field is the item's own name. */
	searchText: string;
}

/**
 * Returns the ids of the items that contain every word of `query`, in any field. They are ordered
 * by rank, and within a rank as in `items`.
 */
export function findMatches(
	items: readonly Searchable[],
	query: string,
): string[] {
	const phrase = foldText(query);
	if (!phrase) return [];
	const queryWords = foldText(query.replace(WORD_SEPARATOR, " "))
		.split(" ")
		.filter(Boolean);
	// The longest word rejects the most items, so it is tested first.
	const [longestWord = phrase, ...otherWords] = [...new Set(queryWords)].sort(
		(left, right) => right.length - left.length,
	);
	const wordStarts = [longestWord, ...otherWords].map((word) => ` ${word}`);
	const phraseStart = ` ${phrase}`;

	const equalNames: string[] = [];
	const nameStarts: string[] = [];
	const phrasesInName: string[] = [];
	const wordStartMatches: string[] = [];
	const substringMatches: string[] = [];
	for (const { id, searchText } of items) {
		if (!searchText.includes(longestWord)) continue;
		if (otherWords.length > 0 && !containsAll(searchText, otherWords))
			continue;
		const phraseIndex = searchText.indexOf(phraseStart);
		if (phraseIndex === 0)
			(searchText[phraseStart.length] === "\n"
				? equalNames
				: nameStarts
			).push(id);
		else if (phraseIndex > 0)
			(phraseIndex < searchText.indexOf("\n")
				? phrasesInName
				: wordStartMatches
			).push(id);
		else if (otherWords.length > 0 && containsAll(searchText, wordStarts))
			wordStartMatches.push(id);
		else substringMatches.push(id);
	}
	return equalNames.concat(
		nameStarts,
		phrasesInName,
		wordStartMatches,
		substringMatches,
	);
}

function containsAll(text: string, parts: string[]): boolean {
	return parts.every((part) => text.includes(part));
}
