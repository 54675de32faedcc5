import { useTranslation } from "react-i18next";
import { createAddSongsAction } from "~/actions/playlist";
import { EmptyState } from "~/primitives/empty-state";

export function EmptyPlaylist({ playlistId }: { playlistId: string }) {
	const { t } = useTranslation();
	const { label, icon, run } = createAddSongsAction(playlistId);
	return (
		<EmptyState
			icon="playlist"
			title={t("library.playlists.emptyTitle")}
			message={t("library.playlists.emptyMessage")}
			action={{ label, icon, onPress: run }}
		/>
	);
}
