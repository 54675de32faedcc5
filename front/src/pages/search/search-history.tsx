import { memo } from "react";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { ListHeading } from "~/components/list-heading";
import { ROW_PADDING, Row } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { EmptyState } from "~/primitives/empty-state";
import { Icon } from "~/primitives/icon";
import { VirtualList } from "~/primitives/virtual-list";
import { SIZES } from "~/theme/tokens";

interface SearchHistoryProps {
	queries: readonly string[];
	onSelect(query: string): void;
}

export const SearchHistory = memo(function SearchHistory({
	queries,
	onSelect,
}: SearchHistoryProps) {
	const { t } = useTranslation();
	const { searchHistory } = useAccount().library;
	const header = (
		<ListHeading
			title={t("library.search.history")}
			action={{
				label: t("library.search.clearHistory"),
				onPress: () => runCommand(() => searchHistory.clearHistory()),
			}}
		/>
	);
	return (
		<VirtualList
			items={queries}
			getKey={String}
			itemHeight={SIZES.touchTarget}
			paddingHorizontal={useLayout().gutter - ROW_PADDING}
			renderItem={(query) => (
				<Row
					title={query}
					leading={<Icon name="recent" size={20} color="secondary" />}
					minHeight={SIZES.touchTarget}
					onPress={() => onSelect(query)}
				/>
			)}
			header={queries.length > 0 ? header : null}
			empty={
				<EmptyState
					icon="search"
					title={t("library.search.label")}
					message={t("library.search.hint")}
				/>
			}
		/>
	);
});
