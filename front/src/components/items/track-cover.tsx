import { useAccount } from "~/hooks/use-client";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { Cover } from "../cover";

/** A track's own artwork, or else its album's. */
export function TrackCover({
	trackId,
	size,
	hasInitials,
}: {
	trackId: string;
	size?: number;
	hasInitials?: boolean;
}) {
	const { library } = useAccount();
	const artworkKey = useLibrarySelector(({ covers }) =>
		covers.getCoverKey(trackId),
	);
	return (
		<Cover
			artworkKey={artworkKey}
			name={library.getTrack(trackId)?.album ?? ""}
			size={size}
			hasInitials={hasInitials}
		/>
	);
}
