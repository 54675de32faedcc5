import type { Getter } from "jotai/vanilla";
import type { Account } from "../client";

export type CarAccount = Pick<
	Account,
	"store" | "library" | "downloads" | "player"
>;

/** Returns a test for the tracks that can play now: all of them, or the downloads while offline. */
export function createAvailabilityCheck(
	get: Getter,
	{ downloads }: CarAccount,
): (trackId: string) => boolean {
	if (!get(downloads.isOfflineAtom)) return () => true;
	const downloadedIds = get(downloads.downloadedIdsAtom);
	return (trackId) => downloadedIds.has(trackId);
}
