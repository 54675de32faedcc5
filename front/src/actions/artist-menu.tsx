import type { Account } from "@cratewell/state/client";
import type { Artist } from "@cratewell/state/library/artists";
import { t } from "i18next";
import type { GestureResponderEvent } from "react-native";
import { Cover } from "~/components/cover";
import { openMenu } from "~/components/menu";
import { SIZES } from "~/theme/tokens";
import { formatSongCount } from "~/translations/cached-text";
import { createDownloadAction } from "./download";
import { createPlayActions, createShortcuts } from "./menu-shortcuts";
import { createEditAction } from "./track-editing";

export function openArtistMenu(
	account: Account,
	{ name, artworkKey, trackIds }: Artist,
	event?: GestureResponderEvent,
): void {
	const count = trackIds.length;
	openMenu(
		{
			title: name,
			subtitle: formatSongCount(count),
			cover: (
				<Cover
					shape="circle"
					artworkKey={artworkKey}
					name={name}
					size={SIZES.rowArtwork}
				/>
			),
			shortcuts: createShortcuts(account, trackIds),
			groups: [
				[
					...createPlayActions(account, trackIds),
					createDownloadAction(account, { trackIds }),
				],
				[
					{
						...createEditAction(account, trackIds),
						label: t("editing.editSongs", { count }),
					},
				],
			],
		},
		event,
	);
}
