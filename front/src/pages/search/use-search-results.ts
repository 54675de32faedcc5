import type { SearchResults } from "@cratewell/state/library/search";
import { useMemo } from "react";
import { useAccount } from "~/hooks/use-client";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";

export function useSearchResults(query: string): SearchResults {
	const { search } = useAccount().library;
	return useFocusedAtomValue(
		useMemo(() => search.createResultsAtom(query), [search, query]),
	);
}
