import { useLocalSearchParams } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import { Activity, use, useEffect, useState } from "react";
import { useAccount } from "~/hooks/use-client";
import { useTypedText } from "~/platform/typed-text";
import { SearchHistory } from "./search-history";
import { SearchQueryContext } from "./search-query";
import { SearchResults } from "./search-results";

export function SearchSection() {
	const { q: urlQuery } = useLocalSearchParams<{ q?: string }>();
	const [text, setText] = useAtom(use(SearchQueryContext));
	// After a reload or from a link. From then on the field leads, and the URL follows it.
	const [initialQuery] = useState(urlQuery);
	useEffect(() => {
		if (initialQuery) setText(String(initialQuery));
	}, [initialQuery, setText]);
	const query = useTypedText(text.trim());
	// Each new subscription fetches the history, so it is read outside the Activity.
	const recentQueries = useAtomValue(
		useAccount().library.searchHistory.queriesAtom,
	);
	// Both lists stay mounted, so that the first keystroke costs no more than the others.
	return (
		<>
			<Activity mode={query ? "visible" : "hidden"}>
				<SearchResults query={query} />
			</Activity>
			<Activity mode={query ? "hidden" : "visible"}>
				<SearchHistory queries={recentQueries} onSelect={setText} />
			</Activity>
		</>
	);
}
