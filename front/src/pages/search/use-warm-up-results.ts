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
export function useWarmUpResults(): SearchResults {
	const { search } = useAccount().library;
	const [results, setResults] = useState(NO_RESULTS);
	useEffect(
		() =>
			runWhenIdle(() =>
				startTransition(() =>
					setResults(
						search.getResults(COMMON_INITIAL, FIRST_TRACK_COUNT),
					),
				),
			),
		[search],
	);
	return results;
}
