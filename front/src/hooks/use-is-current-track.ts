import { useAtomSelector } from "./use-atom-selector";
import { useAccount } from "./use-client";

export function useIsCurrentTrack(trackId: string): boolean {
	return useAtomSelector(
		useAccount().player.currentTrackAtom,
		(track) => track?.id === trackId,
	);
}
