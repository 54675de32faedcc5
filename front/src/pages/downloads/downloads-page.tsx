import type { Download } from "@cratewell/state/downloads/download-index";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { removeAllDownloads } from "~/actions/download";
import { LIST_HEADING_HEIGHT, ListHeading } from "~/components/list-heading";
import { ROW_PADDING } from "~/components/row";
import { Screen, ScreenHeader } from "~/components/screen";
import { ListSkeleton } from "~/components/skeleton";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";
import { EmptyState } from "~/primitives/empty-state";
import { VirtualList } from "~/primitives/virtual-list";
import { BREAKPOINTS, SIZES } from "~/theme/tokens";
import { DownloadedRow, OnlyCopyRow, PendingRow } from "./download-row";
import { DownloadsHeader } from "./downloads-header";

/** A long queue must not bury the downloads, which the user removes to make room for it. */
const MAX_PENDING_ROW_COUNT = 4;

type SectionName = "onlyCopies" | "downloaded" | "pending";
type ListItem = { key: string } & (
	| { kind: "heading"; section: SectionName }
	| { kind: "pending" }
	| { kind: "onlyCopies" | "downloaded"; download: Download }
);

function getItemHeight({ kind }: ListItem): number {
	return kind === "heading" ? LIST_HEADING_HEIGHT : SIZES.row;
}

function buildItems(
	onlyCopies: readonly Download[],
	downloaded: readonly Download[],
	pendingIds: Iterable<string>,
): ListItem[] {
	const convertDownloads = (
		kind: "onlyCopies" | "downloaded",
		downloads: readonly Download[],
	) =>
		downloads.map(
			(download): ListItem => ({ kind, key: download.trackId, download }),
		);
	const addHeading = (section: SectionName, rows: ListItem[]): ListItem[] =>
		rows.length > 0
			? [{ kind: "heading", key: section, section }, ...rows]
			: [];
	const otherItems = [
		...addHeading("onlyCopies", convertDownloads("onlyCopies", onlyCopies)),
		...addHeading(
			"pending",
			[...pendingIds]
				.slice(0, MAX_PENDING_ROW_COUNT)
				.map((key) => ({ kind: "pending", key })),
		),
	];
	const downloadedRows = convertDownloads("downloaded", downloaded);
	return otherItems.length > 0
		? otherItems.concat(addHeading("downloaded", downloadedRows))
		: downloadedRows;
}

function NoDownloads() {
	const { t } = useTranslation();
	if (!useAtomValue(useAccount().downloads.isLoadedAtom))
		return <ListSkeleton />;
	return (
		<EmptyState
			icon="download"
			title={t("downloads.empty.title")}
			message={t("downloads.empty.message")}
			action={{
				label: t("downloads.empty.action"),
				onPress: () => router.navigate("/albums"),
			}}
		/>
	);
}

export function DownloadsPage() {
	const { t } = useTranslation();
	const account = useAccount();
	const { downloads, player } = account;
	const { gutter, contentWidth } = useLayout();
	const downloaded = useFocusedAtomValue(downloads.lists.inLibraryAtom);
	const onlyCopies = useFocusedAtomValue(downloads.lists.onlyCopiesAtom);
	const pendingIds = useFocusedAtomValue(downloads.progress.pendingIdsAtom);
	const items = useMemo(
		() => buildItems(onlyCopies, downloaded, pendingIds),
		[onlyCopies, downloaded, pendingIds],
	);
	const trackIds = useMemo(
		() => downloaded.map(({ trackId }) => trackId),
		[downloaded],
	);
	const playFromTrack = useCallback(
		(trackId: string) =>
			player.playTracks(trackIds, trackIds.indexOf(trackId)),
		[player, trackIds],
	);
	const isWideLayout = contentWidth >= BREAKPOINTS.sm;
	const title = t("common.navigation.downloads");

	function renderItem(item: ListItem) {
		switch (item.kind) {
			case "heading":
				return (
					<ListHeading
						title={t(`downloads.sections.${item.section}`)}
					/>
				);
			case "pending":
				return <PendingRow trackId={item.key} />;
			case "onlyCopies":
				return <OnlyCopyRow download={item.download} />;
			case "downloaded":
				return (
					<DownloadedRow
						download={item.download}
						isWideLayout={isWideLayout}
						onPlay={playFromTrack}
					/>
				);
		}
	}

	return (
		<Screen title={title} backdropColors={useCoverColors(trackIds[0])}>
			<ScreenHeader title={title}>
				{downloaded.length + onlyCopies.length > 0 && (
					<Chip
						label={t("downloads.removeAll")}
						onPress={() =>
							runCommand(() => removeAllDownloads(account))
						}
					/>
				)}
			</ScreenHeader>
			<VirtualList
				items={items}
				getKey={({ key }) => key}
				getItemType={({ kind }) => kind}
				itemHeight={getItemHeight}
				paddingHorizontal={gutter - ROW_PADDING}
				renderItem={renderItem}
				header={
					items.length > 0 ? (
						<DownloadsHeader
							trackIds={trackIds}
							isWideLayout={isWideLayout}
						/>
					) : null
				}
				empty={<NoDownloads />}
			/>
		</Screen>
	);
}
