import { useAtomValue } from "jotai";
import { useAccount } from "~/hooks/use-client";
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
	const artworkKey = useAtomValue(library.covers.getCoverKeyAtom(trackId));
	return (
		<Cover
			artworkKey={artworkKey}
			name={library.getTrack(trackId)?.album ?? ""}
			size={size}
		/>
	);
}
