import type { SearchResults } from "@cratewell/state/library/search";
import { useDeferredValue, useMemo } from "react";
import { useAccount } from "~/hooks/use-client";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";

/** More rows than a screen shows. */
export const FIRST_TRACK_COUNT = 32;

/** For a new `query`, it returns the first tracks at once, and all of them in the next render. */
export function useSearchResults(query: string): SearchResults {
	const { search } = useAccount().library;
	const maxTrackCount =
		useDeferredValue(query) === query ? undefined : FIRST_TRACK_COUNT;
	return useFocusedAtomValue(
		useMemo(
			() => search.createResultsAtom(query, maxTrackCount),
			[search, query, maxTrackCount],
		),
	);
}
