import { useStore } from "jotai";
import { Fragment, memo, use, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { runCommand } from "~/actions/action";
import { TWO_LINE_ROW_LAYOUT } from "~/components/items/track-row-layout";
import { LIST_HEADING_HEIGHT, ListHeading } from "~/components/list-heading";
import { ROW_PADDING } from "~/components/row";
import { TrackList } from "~/components/track-list/track-list";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { VirtualList } from "~/primitives/virtual-list";
import { SIZES } from "~/theme/tokens";
import { NoResults } from "./no-results";
import { RESULT_GROUPS, type ResultGroup } from "./result-groups";
import { SearchQueryContext } from "./search-query";
import { useSearchResults } from "./use-search-results";
import { useWarmUpResults } from "./use-warm-up-results";

/** Few enough that the first songs still show on a phone. */
const PREVIEW_COUNT = 2;

function getPreviewHeight(ids: readonly string[]): number {
	return (
		LIST_HEADING_HEIGHT + Math.min(ids.length, PREVIEW_COUNT) * SIZES.row
	);
}

/** The best artists, albums and playlists, above every matching song. Show all lists one of those groups alone. */
export const SearchResults = memo(function SearchResults({
	query,
}: {
	query: string;
}) {
	const { t } = useTranslation();
	const { gutter, headerHeight } = useLayout();
	const store = useStore();
	const queryAtom = use(SearchQueryContext);
	const { searchHistory } = useAccount().library;
	const matches = useSearchResults(query);
	const warmUpResults = useWarmUpResults(query);
	const results = query ? matches : warmUpResults;
	const [expansion, setExpansion] = useState<{
		query: string;
		group: ResultGroup;
	}>();
	const groups = RESULT_GROUPS.filter(
		({ field }) => results[field].length > 0,
	);

	const recordSearch = useCallback(() => {
		Keyboard.dismiss();
		runCommand(() => searchHistory.recordSearch(store.get(queryAtom)));
	}, [searchHistory, store, queryAtom]);

	function renderPreview(group: ResultGroup) {
		const ids = results[group.field];
		const showAllAction = {
			label: t("library.search.showAll", { count: ids.length }),
			onPress: () => setExpansion({ query, group }),
		};
		return (
			<Fragment key={group.field}>
				<ListHeading
					title={t(group.labelKey)}
					action={
						ids.length > PREVIEW_COUNT ? showAllAction : undefined
					}
				/>
				{ids.slice(0, PREVIEW_COUNT).map((id, index) => (
					<group.Item
						// biome-ignore lint/suspicious/noArrayIndexKey: each keystroke recycles the rows.
						key={index}
						id={id}
						layout="row"
						onOpen={recordSearch}
					/>
				))}
			</Fragment>
		);
	}

	if (expansion?.query === query) {
		const { group } = expansion;
		return (
			<VirtualList
				items={results[group.field]}
				getKey={String}
				itemHeight={SIZES.row}
				paddingHorizontal={gutter - ROW_PADDING}
				renderItem={(id) => (
					<group.Item id={id} layout="row" onOpen={recordSearch} />
				)}
				header={
					<ListHeading
						title={t(group.labelKey)}
						action={{
							label: t("library.search.all"),
							onPress: () => setExpansion(undefined),
						}}
					/>
				}
			/>
		);
	}
	return (
		<TrackList
			trackIds={results.trackIds}
			rowLayout={TWO_LINE_ROW_LAYOUT}
			onPlay={recordSearch}
			scrollResetKey={query}
			selectionResetKey={query}
			header={
				<>
					{groups.map(renderPreview)}
					{results.trackIds.length > 0 && (
						<ListHeading title={t("library.sections.songs")} />
					)}
				</>
			}
			recyclesRows
			minRowsTop={groups.reduce(
				(height, { field }) =>
					height + getPreviewHeight(results[field]),
				headerHeight + LIST_HEADING_HEIGHT,
			)}
			empty={groups.length === 0 ? <NoResults /> : null}
		/>
	);
});
