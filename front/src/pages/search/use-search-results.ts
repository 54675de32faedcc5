import type { SearchResults } from "@cratewell/state/library/search";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAccount } from "~/hooks/use-client";

export function useSearchResults(query: string): SearchResults {
	const { search } = useAccount().library;
	return useAtomValue(
		useMemo(() => search.createResultsAtom(query), [search, query]),
	);
}
