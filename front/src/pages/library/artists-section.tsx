import type { Preference } from "@cratewell/state/device/preferences";
import type { ArtistSort } from "@cratewell/state/library/artists";
import { useTranslation } from "react-i18next";
import { ArtistItem } from "~/components/items/artist-item";
import { ROW_PADDING } from "~/components/row";
import { GridSkeleton, ListSkeleton } from "~/components/skeleton";
import { TileGrid } from "~/components/tile-grid";
import { useAccount, usePreference } from "~/hooks/use-client";
import { useAvailableList } from "~/hooks/use-downloads";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { useLayout } from "~/hooks/use-layout";
import { VirtualList } from "~/primitives/virtual-list";
import { BREAKPOINTS, SIZES } from "~/theme/tokens";
import { EmptyLibrary } from "./empty-library";
import { useSectionBackdrop } from "./section-backdrop";
import { SectionHeader } from "./section-header";
import { SortButton, type SortOrder } from "./sort-button";
import { useLetterRail } from "./use-letter-rail";

const SORTS: ArtistSort[] = ["name"];
const ARTIST_ORDER: Preference<SortOrder<ArtistSort>> = {
	key: "artistOrder",
	defaultValue: { sort: "name", isReversed: false },
};

export function ArtistsSection() {
	const { t } = useTranslation();
	const { contentWidth, gutter } = useLayout();
	const isGrid = contentWidth >= BREAKPOINTS.sm;
	const { artists } = useAccount().library;
	const [order, setOrder] = usePreference(ARTIST_ORDER);
	const fullList = useFocusedAtomValue(
		artists.getListAtom(order.sort, order.isReversed),
	);
	const list = useAvailableList(fullList, "artists");
	const { ids } = list;
	const { rail, listProps } = useLetterRail(list);
	useSectionBackdrop(artists.getArtist(ids[0] ?? "")?.trackIds[0]);

	const header = (
		<SectionHeader
			summary={t("library.artistCount", { count: ids.length })}
			sortButton={
				<SortButton sorts={SORTS} order={order} onChange={setOrder} />
			}
		/>
	);
	const Skeleton = isGrid ? GridSkeleton : ListSkeleton;
	const props = {
		...listProps,
		items: ids,
		getKey: String,
		header: ids.length > 0 ? header : null,
		empty: <EmptyLibrary skeleton={<Skeleton isCoverRound />} />,
	};
	return (
		<>
			{rail}
			{isGrid ? (
				<TileGrid
					{...props}
					renderTile={(id) => <ArtistItem id={id} layout="tile" />}
				/>
			) : (
				<VirtualList
					{...props}
					itemHeight={SIZES.row}
					paddingHorizontal={gutter - ROW_PADDING}
					renderItem={(id) => <ArtistItem id={id} layout="row" />}
				/>
			)}
		</>
	);
}
