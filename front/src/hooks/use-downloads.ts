import type { DownloadTarget } from "@cratewell/state/downloads/download-requests";
import {
	filterIdList,
	type IdList,
} from "@cratewell/state/library/views/sorted-list";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAtomSelector } from "./use-atom-selector";
import { useAccount } from "./use-client";

/** True while the Offline banner shows. Unlike `useIsOnline`, it ignores a single failed request. */
export function useIsOffline(): boolean {
	return useAtomValue(useAccount().downloads.isOfflineAtom);
}

/** True while the track's row should be dimmed, with "Not available offline". */
export function useIsUnavailable(trackId: string): boolean {
	return useAtomSelector(
		useAccount().downloads.offlineDownloadsAtom,
		(downloads) => downloads !== null && !downloads.has(trackId),
	);
}

export function useIsDownloaded(trackId: string): boolean {
	return useAtomSelector(
		useAccount().downloads.downloadedIdsAtom,
		(downloads) => downloads.has(trackId),
	);
}

export function useDownloadProgress({ trackIds, listId }: DownloadTarget) {
	const { progress } = useAccount().downloads;
	return useAtomValue(
		useMemo(
			() => progress.createTargetAtom({ trackIds, listId }),
			[progress, trackIds, listId],
		),
	);
}

function useOfflineDownloads() {
	return useAtomValue(useAccount().downloads.offlineDownloadsAtom);
}

/** Returns `list` while online, and its entries that have a downloaded track while offline. */
export function useAvailableList(
	list: IdList,
	kind: "songs" | "albums" | "artists",
): IdList {
	const { albums, artists } = useAccount().library;
	const downloads = useOfflineDownloads();
	return useMemo(() => {
		if (!downloads) return list;
		const isDownloaded = (trackId: string) => downloads.has(trackId);
		if (kind === "songs") return filterIdList(list, isDownloaded);
		return filterIdList(list, (id) => {
			const group =
				kind === "albums" ? albums.getAlbum(id) : artists.getArtist(id);
			return group?.trackIds.some(isDownloaded) ?? false;
		});
	}, [downloads, list, kind, albums, artists]);
}

/** Like `useAvailableList`, for playlists and mixes. */
export function useAvailableItems<Item extends { trackIds: readonly string[] }>(
	items: readonly Item[],
): readonly Item[] {
	const downloads = useOfflineDownloads();
	return useMemo(
		() =>
			downloads
				? items.filter(({ trackIds }) =>
						trackIds.some((id) => downloads.has(id)),
					)
				: items,
		[downloads, items],
	);
}
