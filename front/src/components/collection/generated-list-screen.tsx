import type { MixKind } from "@cratewell/models/mix";
import { createAddToPlaylistAction } from "~/actions/playlist";
import { openListMenu } from "~/actions/playlist-menu";
import { useAccount } from "~/hooks/use-client";
import type { IconName } from "~/primitives/icons";
import { formatSongCount } from "~/translations/cached-text";
import { formatDuration, formatFacts } from "~/translations/format";
import { ActionButton } from "../action-button";
import { DownloadButton } from "../downloads/download-button";
import { Mosaic } from "../mosaic";
import { TrackList } from "../track-list/track-list";
import { CollectionScreen } from "./collection-screen";

export const GENERATED_LIST_ICONS: Record<MixKind, IconName> = {
	favorites: "favorite",
	mostPlayed: "mostPlayed",
	recentlyAdded: "recent",
	artistShuffle: "artist",
};

interface GeneratedListScreenProps {
	kind: MixKind;
	name: string;
	description?: string;
	trackIds: readonly string[];
	/** Given for a list whose download follows its changes. */
	listId?: string;
}

/** The page of a mix or smart list. */
export function GeneratedListScreen({
	kind,
	name,
	description,
	trackIds,
	listId,
}: GeneratedListScreenProps) {
	const account = useAccount();
	const durationMs = trackIds.reduce(
		(sum, id) => sum + (account.library.getTrack(id)?.durationMs ?? 0),
		0,
	);
	return (
		<CollectionScreen
			title={name}
			facts={formatFacts(
				description,
				formatSongCount(trackIds.length),
				formatDuration(durationMs),
			)}
			trackIds={trackIds}
			renderCover={(size) => (
				<Mosaic
					trackIds={trackIds}
					name={name}
					size={size}
					icon={GENERATED_LIST_ICONS[kind]}
				/>
			)}
			buttons={
				<>
					<DownloadButton trackIds={trackIds} listId={listId} />
					<ActionButton
						action={createAddToPlaylistAction(trackIds)}
					/>
				</>
			}
			onOpenMenu={(event) =>
				openListMenu(account, { name, trackIds, listId }, event)
			}
			renderList={(listProps) => (
				<TrackList {...listProps} trackIds={trackIds} />
			)}
		/>
	);
}
