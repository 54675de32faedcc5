import type { LibraryEngine } from "@cratewell/state/library/library-engine";
import { useAtomSelector } from "./use-atom-selector";
import { useAccount } from "./use-client";

/** Follows one record of the library. `selectValue` must not build a new object. */
export function useLibrarySelector<Selection>(
	selectValue: (library: LibraryEngine) => Selection,
): Selection {
	const { library } = useAccount();
	return useAtomSelector(library.versionAtom, () => selectValue(library));
}
