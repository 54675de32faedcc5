import type { Track } from "@cratewell/models/track";
import { runCommand } from "~/actions/action";
import { createFavoriteAction } from "~/actions/favorite";
import { useAccount } from "~/hooks/use-client";
import { IconButton } from "~/primitives/icon-button";

export function FavoriteButton({
	track,
	iconSize,
}: {
	track: Track;
	iconSize?: number;
}) {
	const { label, icon, run } = createFavoriteAction(useAccount(), [track.id]);
	return (
		<IconButton
			icon={icon}
			iconSize={iconSize}
			color={track.isFavorite ? "text" : "secondary"}
			isFilled={track.isFavorite}
			label={label}
			onPress={() => runCommand(run)}
		/>
	);
}
