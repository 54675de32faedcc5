import { useAtomValue } from "jotai";
import { memo } from "react";
import { createFavoriteAction } from "~/actions/favorite";
import { useAccount } from "~/hooks/use-client";
import { SIZES } from "~/theme/tokens";
import { Cover } from "../cover";
import { openMenu } from "../menu";
import { Row } from "../row";

export const TrackRow = memo(function TrackRow({
	trackId,
}: {
	trackId: string;
}) {
	const account = useAccount();
	const track = useAtomValue(account.library.getTrackAtom(trackId));
	const artworkKey = useAtomValue(
		account.library.covers.getCoverKeyAtom(trackId),
	);
	if (!track) return null;
	const cover = (
		<Cover
			artworkKey={artworkKey}
			name={track.album}
			size={SIZES.rowArtwork}
		/>
	);
	const text = { title: track.title, subtitle: track.artist };
	return (
		<Row
			{...text}
			leading={cover}
			onContextMenu={(event) =>
				openMenu(
					{
						...text,
						cover,
						groups: [[createFavoriteAction(account, [trackId])]],
					},
					event,
				)
			}
		/>
	);
});
