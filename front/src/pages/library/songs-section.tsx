import { useAtomValue } from "jotai";
import { TrackRow } from "~/components/items/track-row";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { VirtualList } from "~/primitives/virtual-list";
import { SIZES } from "~/theme/tokens";
import { EmptyLibrary } from "./empty-library";

export function SongsSection() {
	const { ids } = useAtomValue(
		useAccount().library.songs.getListAtom("title"),
	);
	const { gutter } = useLayout();
	return (
		<VirtualList
			items={ids}
			getKey={String}
			itemHeight={SIZES.row}
			paddingHorizontal={gutter - ROW_PADDING}
			renderItem={(trackId) => <TrackRow trackId={trackId} />}
			empty={<EmptyLibrary />}
		/>
	);
}
