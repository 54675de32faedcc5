import { useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { use, useDeferredValue, useEffect } from "react";
import { SearchHistory } from "./search-history";
import { SearchQueryContext } from "./search-query";
import { SearchResults } from "./search-results";

export function SearchSection() {
	const { q: urlQuery } = useLocalSearchParams<{ q?: string }>();
	const [query, setQuery] = useAtom(use(SearchQueryContext));
	useEffect(() => {
		if (urlQuery) setQuery(String(urlQuery));
	}, [urlQuery, setQuery]);
	// Typing interrupts the rendering of results that are already outdated.
	const deferredQuery = useDeferredValue(query.trim());
	return deferredQuery ? (
		<SearchResults query={deferredQuery} />
	) : (
		<SearchHistory onSelect={setQuery} />
	);
}
