import { useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { Activity, use, useDeferredValue, useEffect, useState } from "react";
import { SearchHistory } from "./search-history";
import { SearchQueryContext } from "./search-query";
import { SearchResults } from "./search-results";

export function SearchSection() {
	const { q: urlQuery } = useLocalSearchParams<{ q?: string }>();
	const [query, setQuery] = useAtom(use(SearchQueryContext));
	// After a reload or from a link. From then on the field leads, and the URL follows it.
	const [initialQuery] = useState(urlQuery);
	useEffect(() => {
		if (initialQuery) setQuery(String(initialQuery));
	}, [initialQuery, setQuery]);
	// Typing interrupts the rendering of results that are already outdated.
	const deferredQuery = useDeferredValue(query.trim());
	// Both lists stay mounted, so that the first keystroke costs no more than the others.
	return (
		<>
			<Activity mode={deferredQuery ? "visible" : "hidden"}>
				<SearchResults query={deferredQuery} />
			</Activity>
			<Activity mode={deferredQuery ? "hidden" : "visible"}>
				<SearchHistory onSelect={setQuery} />
			</Activity>
		</>
	);
}
