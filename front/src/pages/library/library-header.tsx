import { router } from "expo-router";
import { useAtom } from "jotai";
import { use } from "react";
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

export function LibraryHeader({
	title,
	isSearching,
}: {
	title: string;
	isSearching: boolean;
}) {
	const { t } = useTranslation();
	const { isWide, gutter, headerHeight } = useLayout();
	const isFieldExpanded = isSearching && !isWide;

	function cancelSearch() {
		Keyboard.dismiss();
		navigateBack();
	}

	return (
		<View style={styles.header(gutter, headerHeight)}>
			{!isFieldExpanded && (
				<Text
					role="heading"
					aria-level={1}
					variant="title"
					maxFontSizeMultiplier={1.3}
					style={styles.title}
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
	);
}

const styles = StyleSheet.create({
	header: (paddingHorizontal: number, minHeight: number) => ({
		minHeight,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal,
	}),
	title: { marginRight: 20 },
	field: (isExpanded: boolean) => ({
		flex: 1,
		maxWidth: isExpanded ? "100%" : 360,
	}),
	cancelButton: { marginLeft: 4, marginRight: -12 },
});
