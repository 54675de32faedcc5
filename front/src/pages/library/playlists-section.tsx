import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { openNewPlaylistSheet } from "~/actions/playlist";
import { PlaylistItem } from "~/components/items/playlist-item";
import { GridSkeleton } from "~/components/skeleton";
import { TileGrid } from "~/components/tile-grid";
import { useAccount } from "~/hooks/use-client";
import { useAvailableItems } from "~/hooks/use-downloads";
import { Chip } from "~/primitives/chip";
import { EmptyState } from "~/primitives/empty-state";
import { EmptyLibrary } from "./empty-library";
import { useSectionBackdrop } from "./section-backdrop";
import { SectionHeader } from "./section-header";

export function PlaylistsSection() {
	const { t } = useTranslation();
	const account = useAccount();
	const allPlaylists = useAtomValue(account.library.playlists.listAtom);
	const playlists = useAvailableItems(allPlaylists);
	const hasSynced = useAtomValue(account.library.hasSyncedAtom);
	useSectionBackdrop(playlists[0]?.trackIds[0]);

	const createButton = {
		label: t("library.playlists.create"),
		icon: "add",
		onPress: () => openNewPlaylistSheet(account),
	} as const;
	const header = (
		<SectionHeader
			summary={t("library.playlistCount", { count: playlists.length })}
		>
			<Chip isSelected {...createButton} />
		</SectionHeader>
	);
	const emptyState = (
		<EmptyState
			icon="playlist"
			title={t("library.playlists.noneTitle")}
			message={t("library.playlists.noneMessage")}
			action={createButton}
		/>
	);
	return (
		<TileGrid
			items={playlists}
			getKey={({ id }) => id}
			renderTile={({ id }) => <PlaylistItem id={id} layout="tile" />}
			header={allPlaylists.length > 0 ? header : null}
			empty={
				hasSynced && allPlaylists.length === 0 ? (
					emptyState
				) : (
					<EmptyLibrary skeleton={<GridSkeleton />} />
				)
			}
		/>
	);
}
