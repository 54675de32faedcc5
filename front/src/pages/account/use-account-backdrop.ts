import { useAtomValue } from "jotai";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";

/** Account screens have no cover of their own, so they take the colours of the current track. */
export function useAccountBackdrop() {
	return useCoverColors(
		useAtomValue(useAccount().player.currentTrackAtom)?.id,
	);
}
