import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useAccount } from "~/hooks/use-client";
import { runWhenIdle } from "~/platform/idle";

/** Groups albums and artists once the first section shows, so that a switch to theirs only has to render. */
export function useIdleGrouping(): void {
	const { hasSyncedAtom, artists } = useAccount().library;
	const hasSynced = useAtomValue(hasSyncedAtom);
	useEffect(() => {
		if (hasSynced) return runWhenIdle(() => artists.getCollection());
	}, [hasSynced, artists]);
}
