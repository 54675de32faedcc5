import { useAtom, useAtomValue } from "jotai";
import { use } from "react";
import { useAccount } from "~/hooks/use-client";
import { useTypedText } from "~/platform/typed-text";
import { Layer } from "~/primitives/layer";
import { SearchHistory } from "./search-history";
import { SearchQueryContext } from "./search-query";
import { SearchResults } from "./search-results";
import { useUrlQuery } from "./use-url-query";

export function SearchSection() {
	const [text, setText] = useAtom(use(SearchQueryContext));
	useUrlQuery(setText);
	const query = useTypedText(text.trim());
	// Each new subscription fetches the history, so it is read outside the Layer.
	const recentQueries = useAtomValue(
		useAccount().library.searchHistory.queriesAtom,
	);
	// Both lists stay mounted, so that the first keystroke costs no more than the others.
	return (
		<>
			<Layer isVisible={query !== ""}>
				<SearchResults query={query} />
			</Layer>
			<Layer isVisible={query === ""}>
				<SearchHistory queries={recentQueries} onSelect={setText} />
			</Layer>
		</>
	);
}
