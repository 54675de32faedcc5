import { Redirect } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { bulkEditTrackIdsAtom } from "~/actions/track-editing";
import { MissingScreen } from "~/components/collection/missing-screen";
import { useAccount } from "~/hooks/use-client";
import { useRouteAlbum } from "../album/use-route-album";
import { EditForm } from "./edit-form";
import type { TagName } from "./tag-values";

/** The tags that several tracks can have in common. */
const SHARED_TAGS: TagName[] = [
	"album",
	"albumArtist",
	"artist",
	"discNo",
	"year",
];

function BulkEditScreen({
	title,
	trackIds,
}: {
	title: string;
	trackIds: readonly string[];
}) {
	const { library } = useAccount();
	const tracks = useAtomValue(
		useMemo(
			() =>
				atom((get) =>
					trackIds.flatMap(
						(id) => get(library.getTrackAtom(id)) ?? [],
					),
				),
			[library, trackIds],
		),
	);
	return tracks.length > 0 ? (
		<EditForm title={title} tracks={tracks} tags={SHARED_TAGS} />
	) : (
		<MissingScreen />
	);
}

export function SelectionEditPage() {
	const { t } = useTranslation();
	const trackIds = useAtomValue(bulkEditTrackIdsAtom);
	// A reload ends the selection.
	if (trackIds.length === 0) return <Redirect href="/" />;
	return (
		<BulkEditScreen
			title={t("editing.editSongs", { count: trackIds.length })}
			trackIds={trackIds}
		/>
	);
}

export function AlbumEditPage() {
	const { t } = useTranslation();
	const album = useRouteAlbum();
	return album ? (
		<BulkEditScreen
			title={t("editing.editAlbum")}
			trackIds={album.trackIds}
		/>
	) : (
		<MissingScreen />
	);
}
