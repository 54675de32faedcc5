import type { Account } from "@cratewell/state/client";
import { t } from "i18next";
import type { Action } from "./action";

export function createFavoriteAction(
	{ library }: Account,
	trackIds: readonly string[],
): Action {
	const isFavorite = trackIds.every(
		(trackId) => library.getTrack(trackId)?.isFavorite,
	);
	return {
		label: t(isFavorite ? "library.unfavorite" : "library.favorite"),
		icon: "favorite",
		isIconFilled: isFavorite,
		run: () =>
			library.editor.editTracks(trackIds, { isFavorite: !isFavorite }),
	};
}
