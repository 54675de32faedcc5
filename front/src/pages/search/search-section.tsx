import { useLocalSearchParams } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import { use, useEffect, useState } from "react";
import { useAccount } from "~/hooks/use-client";
import { useTypedText } from "~/platform/typed-text";
import { Layer } from "~/primitives/layer";
import { SearchHistory } from "./search-history";
import { SearchQueryContext } from "./search-query";
import { SearchResults } from "./search-results";

/** A common initial. Its hidden results are the rows that the first keystroke recycles. */
const WARM_UP_QUERY = "s";

export function SearchSection() {
	const { q: urlQuery } = useLocalSearchParams<{ q?: string }>();
	const [text, setText] = useAtom(use(SearchQueryContext));
	// After a reload or from a link. From then on the field leads, and the URL follows it.
	const [initialQuery] = useState(urlQuery);
	useEffect(() => {
		if (initialQuery) setText(String(initialQuery));
	}, [initialQuery, setText]);
	const query = useTypedText(text.trim());
	// Each new subscription fetches the history, so it is read outside the Layer.
	const recentQueries = useAtomValue(
		useAccount().library.searchHistory.queriesAtom,
	);
	// Both lists stay mounted, so that the first keystroke costs no more than the others.
	return (
		<>
			<Layer isVisible={query !== ""}>
				<SearchResults query={query || WARM_UP_QUERY} />
			</Layer>
			<Layer isVisible={query === ""}>
				<SearchHistory queries={recentQueries} onSelect={setText} />
			</Layer>
		</>
	);
}
