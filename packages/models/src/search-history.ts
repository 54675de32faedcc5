import { z } from "zod";
import { normalizeName } from "./album-key";
import { compareText } from "./compare";
import { idSchema, requiredNameSchema, timestampSchema } from "./fields";
import { clampTimestamp } from "./last-write-wins";

export const SEARCH_HISTORY_LENGTH = 20;

export const searchEventSchema = z.object({
	query: requiredNameSchema,
	at: timestampSchema,
});
export type SearchEvent = z.infer<typeof searchEventSchema>;

export const searchEntrySchema = searchEventSchema.extend({ userId: idSchema });
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchClearQuerySchema = z.object({
	/** Searches up to this time are removed. Defaults to now. */
	before: timestampSchema.optional(),
});
export type SearchClearQuery = z.infer<typeof searchClearQuerySchema>;

export interface SearchHistory {
	/** Newest first. */
	events: SearchEvent[];
	/** Keeps out earlier searches that an offline device sends after the history was cleared. */
	clearedAt: string;
}

export const EMPTY_SEARCH_HISTORY: SearchHistory = {
	events: [],
	clearedAt: new Date(0).toISOString(),
};

export function addSearch(
	history: SearchHistory,
	{ query, at }: SearchEvent,
): SearchHistory {
	const events = [...history.events, { query, at: clampTimestamp(at) }]
		.filter((event) => event.at > history.clearedAt)
		.sort(
			(left, right) =>
				compareText(right.at, left.at) ||
				compareText(left.query, right.query),
		);
	const queryKeys = events.map((event) => normalizeName(event.query));
	return {
		...history,
		events: events
			.filter(
				(event, index) =>
					queryKeys.indexOf(normalizeName(event.query)) === index,
			)
			.slice(0, SEARCH_HISTORY_LENGTH),
	};
}

export function clearSearches(
	history: SearchHistory,
	before = new Date().toISOString(),
): SearchHistory {
	const clearedAt = clampTimestamp(before);
	if (clearedAt <= history.clearedAt) return history;
	return {
		events: history.events.filter((event) => event.at > clearedAt),
		clearedAt,
	};
}
