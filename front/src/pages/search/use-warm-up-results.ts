import {
	NO_RESULTS,
	type SearchResults,
} from "@cratewell/state/library/search";
import { startTransition, useEffect, useState } from "react";
import { useAccount } from "~/hooks/use-client";
import { runWhenIdle } from "~/platform/idle";
import { FIRST_TRACK_COUNT } from "./use-search-results";

const COMMON_INITIAL = "s";

/** Results to render hidden while the query is blank, so that the first keystroke has rows to recycle. They are read once. */
export function useWarmUpResults(query: string): SearchResults {
	const { search } = useAccount().library;
	const [results, setResults] = useState(NO_RESULTS);
	const needsResults = !query && results === NO_RESULTS;
	// A hidden Layer runs no effects on phones, whose lists recycle rows themselves.
	useEffect(() => {
		if (!needsResults) return;
		return runWhenIdle(() => {
			const matches = search.getResults(
				COMMON_INITIAL,
				FIRST_TRACK_COUNT,
			);
			startTransition(() => setResults(matches));
		});
	}, [needsResults, search]);
	return results;
}
