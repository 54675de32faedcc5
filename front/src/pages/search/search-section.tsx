import { useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { SearchHistory } from "./search-history";
import { searchQueryAtom } from "./search-query";
import { SearchResults } from "./search-results";

export function SearchSection() {
	const { q: urlQuery } = useLocalSearchParams<{ q?: string }>();
	const [query, setQuery] = useAtom(searchQueryAtom);
	useEffect(() => {
		if (urlQuery) setQuery(String(urlQuery));
	}, [urlQuery, setQuery]);
	// The next account must not see this one's query.
	useEffect(() => () => setQuery(""), [setQuery]);
	return query.trim() ? (
		<SearchResults query={query} />
	) : (
		<SearchHistory onSelect={setQuery} />
	);
}
