import { describe, expect, it } from "vitest";
import {
	addSearch,
	clearSearches,
	EMPTY_SEARCH_HISTORY,
	SEARCH_HISTORY_LENGTH,
} from "./search-history";

const events = Array.from({ length: 30 }, (_, index) => ({
	query: `query ${index}`,
	at: new Date(index + 1).toISOString(),
}));

describe("search history", () => {
	it("keeps only the newest searches", () => {
		const history = events.reduce(addSearch, EMPTY_SEARCH_HISTORY);
		expect(history.events).toEqual(
			events.toReversed().slice(0, SEARCH_HISTORY_LENGTH),
		);
	});

	it("ignores a clear that arrives after a later one", () => {
		const history = clearSearches(EMPTY_SEARCH_HISTORY, events[9].at);
		expect(clearSearches(history, events[0].at)).toEqual(history);
	});
});
