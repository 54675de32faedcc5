import { useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useMemo, useState } from "react";
import { useAccount, useIsOnline } from "~/hooks/use-client";

/** The mixes that have tracks. They are fetched again whenever the screen gains focus or a connection. */
export function useMixes() {
	const { library } = useAccount();
	const storedMixes = useAtomValue(library.mixes.listAtom);
	const hasTracks = useAtomValue(library.songs.countAtom) > 0;
	const canRefresh = useIsOnline() && hasTracks;
	const [isRefreshing, setIsRefreshing] = useState(true);
	const refreshMixes = useCallback(async () => {
		await library.mixes.refreshMixes();
		setIsRefreshing(false);
	}, [library]);
	useFocusEffect(
		useCallback(() => {
			if (canRefresh) refreshMixes();
		}, [canRefresh, refreshMixes]),
	);
	// Automatic retries leave `isRefreshing` alone, or the error and the skeleton would alternate.
	function retryRefresh() {
		setIsRefreshing(true);
		refreshMixes();
	}
	const mixes = useMemo(
		() => storedMixes?.filter((mix) => mix.trackIds.length > 0) ?? [],
		[storedMixes],
	);
	return {
		mixes,
		hasTracks,
		isRefreshing: isRefreshing && canRefresh,
		retryRefresh,
	};
}
