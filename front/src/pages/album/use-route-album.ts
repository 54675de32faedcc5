import type { Album } from "@cratewell/state/library/album";
import { getAlbumId } from "@cratewell/state/library/albums";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useAccount } from "~/hooks/use-client";
import { useLibrarySelector } from "~/hooks/use-library-selector";

/** The album of the route's `id`. A rename changes an album's id, so the route then follows its first track. */
export function useRouteAlbum(): Album | undefined {
	const { id } = useLocalSearchParams<{ id: string }>();
	const navigation = useNavigation<{
		setParams(params: { id: string }): void;
	}>();
	const { library } = useAccount();
	const album = useLibrarySelector(({ albums }) => albums.getAlbum(id));
	const [firstTrackId, setFirstTrackId] = useState<string>();
	if (album && album.trackIds[0] !== firstTrackId)
		setFirstTrackId(album.trackIds[0]);

	const movedTrack = album ? undefined : library.getTrack(firstTrackId ?? "");
	const renamedId = movedTrack && getAlbumId(movedTrack);
	useEffect(() => {
		if (renamedId) navigation.setParams({ id: renamedId });
	}, [renamedId, navigation]);
	return renamedId ? library.albums.getAlbum(renamedId) : album;
}
