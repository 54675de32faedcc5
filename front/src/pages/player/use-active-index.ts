import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAccount } from "~/hooks/use-client";

/** The index of the last of the ascending `startTimesMs` that playback has reached, or -1. */
export function useActiveIndex(startTimesMs: readonly number[]): number {
	const { player } = useAccount();
	return useAtomValue(
		useMemo(
			() =>
				atom((get) => {
					const positionMs = get(player.positionMsAtom);
					return startTimesMs.findLastIndex(
						(startMs) => startMs <= positionMs,
					);
				}),
			[player, startTimesMs],
		),
	);
}
