import { router } from "expo-router";
import { useAtom } from "jotai";
import { memo, use } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { navigateBack } from "~/components/screen";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Button } from "~/primitives/button";
import { SearchField } from "~/primitives/search-field";
import { Text } from "~/primitives/text";
import { SearchQueryContext } from "../search/search-query";
import { SectionTabs } from "./section-tabs";

function LibrarySearchField({ isSearching }: { isSearching: boolean }) {
	const { t } = useTranslation();
	const { search } = useAccount().library;
	const [query, setQuery] = useAtom(use(SearchQueryContext));
	const text = isSearching ? query : "";

	function changeQuery(nextQuery: string) {
		setQuery(nextQuery);
		if (!isSearching) router.navigate("/search");
	}

	return (
		<SearchField
			value={text}
			placeholder={t(
				isSearching
					? "library.search.placeholder"
					: "library.search.title",
			)}
			onChangeText={changeQuery}
			// Focus alone opens nothing, so that Tab can pass the field. Phones send the first event, and browsers the second.
			onPressIn={() => changeQuery(text)}
			onPointerUp={() => changeQuery(text)}
			onFocus={() => search.prepareIndex()}
			// A URL change renders every navigator, which is too slow for each keystroke.
			onBlur={() =>
				isSearching && router.setParams({ q: query || undefined })
			}
		/>
	);
}

interface LibraryHeaderProps {
	title: string;
	/** The section that shows. Undefined while searching. */
	activeHref?: string;
}

export const LibraryHeader = memo(function LibraryHeader({
	title,
	activeHref,
}: LibraryHeaderProps) {
	const { t } = useTranslation();
	const { isWide, isShort, gutter, headerHeight } = useLayout();
	const isSearching = !activeHref;
	const isFieldExpanded = isSearching && !isWide;
	const tabs = activeHref && !isWide && (
		<SectionTabs activeHref={activeHref} />
	);

	function cancelSearch() {
		Keyboard.dismiss();
		navigateBack();
	}

	return (
		<>
			<View style={styles.header(gutter, headerHeight)}>
				{isShort && tabs && (
					<View style={styles.inlineTabs}>{tabs}</View>
				)}
				{!isFieldExpanded && (
					<Text
						role="heading"
						aria-level={1}
						variant="title"
						maxFontSizeMultiplier={1.3}
						style={
							isShort ? styles.screenReaderTitle : styles.title
						}
					>
						{title}
					</Text>
				)}
				<View style={styles.field(isFieldExpanded)}>
					<LibrarySearchField isSearching={isSearching} />
				</View>
				{isFieldExpanded && (
					<Button
						variant="text"
						label={t("common.cancel")}
						onPress={cancelSearch}
						style={styles.cancelButton}
					/>
				)}
			</View>
			{!isShort && tabs}
		</>
	);
});

const styles = StyleSheet.create({
	header: (paddingHorizontal: number, minHeight: number) => ({
		minHeight,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal,
	}),
	title: { marginRight: 20 },
	screenReaderTitle: {
		position: "absolute",
		width: 1,
		height: 1,
		overflow: "hidden",
	},
	inlineTabs: { flex: 2, maxWidth: 480, marginLeft: -16, marginRight: 20 },
	field: (isExpanded: boolean) => ({
		flex: 1,
		maxWidth: isExpanded ? "100%" : 360,
	}),
	cancelButton: { marginLeft: 4, marginRight: -12 },
});
