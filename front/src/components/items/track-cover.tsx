import { useAccount } from "~/hooks/use-client";
import { useItemValue } from "~/hooks/use-item-value";
import { Cover } from "../cover";

/** A track's own artwork, or else its album's. */
export function TrackCover({
	trackId,
	size,
}: {
	trackId: string;
	size?: number;
}) {
	const { library } = useAccount();
	const artworkKey = useItemValue(library.covers.getCoverKeyAtom(trackId));
	return (
		<Cover
			artworkKey={artworkKey}
			name={library.getTrack(trackId)?.album ?? ""}
			size={size}
		/>
	);
}
