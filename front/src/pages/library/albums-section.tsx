import type { Preference } from "@cratewell/state/device/preferences";
import type { AlbumSort } from "@cratewell/state/library/albums";
import { useTranslation } from "react-i18next";
import { AlbumItem } from "~/components/items/album-item";
import { GridSkeleton } from "~/components/skeleton";
import { TileGrid } from "~/components/tile-grid";
import { useAccount, usePreference } from "~/hooks/use-client";
import { useAvailableList } from "~/hooks/use-downloads";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { RepairLink } from "../repair/repair-link";
import { EmptyLibrary } from "./empty-library";
import { useSectionBackdrop } from "./section-backdrop";
import { SectionHeader } from "./section-header";
import { SortButton, type SortOrder } from "./sort-button";
import { useLetterRail } from "./use-letter-rail";

const SORTS: AlbumSort[] = ["title", "artist", "recentlyAdded", "year"];
const ALBUM_ORDER: Preference<SortOrder<AlbumSort>> = {
	key: "albumOrder",
	defaultValue: { sort: "title", isReversed: false },
};

export function AlbumsSection() {
	const { t } = useTranslation();
	const { albums } = useAccount().library;
	const [order, setOrder] = usePreference(ALBUM_ORDER);
	const fullList = useFocusedAtomValue(
		albums.getListAtom(order.sort, order.isReversed),
	);
	const list = useAvailableList(fullList, "albums");
	const { ids } = list;
	const { rail, listProps } = useLetterRail(list);
	useSectionBackdrop(albums.getAlbum(ids[0] ?? "")?.trackIds[0]);

	const header = (
		<SectionHeader
			summary={t("common.albumCount", { count: ids.length })}
			sortButton={
				<SortButton sorts={SORTS} order={order} onChange={setOrder} />
			}
		>
			<RepairLink />
		</SectionHeader>
	);
	return (
		<>
			{rail}
			<TileGrid
				{...listProps}
				items={ids}
				getKey={String}
				renderTile={(id) => <AlbumItem id={id} layout="tile" />}
				header={ids.length > 0 ? header : null}
				empty={<EmptyLibrary skeleton={<GridSkeleton />} />}
			/>
		</>
	);
}
