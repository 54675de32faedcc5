import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { ScrollColumn } from "~/primitives/scroll-column";
import { NotFoundState } from "../not-found-state";
import { ROW_PADDING } from "../row";
import { Screen, ScreenHeader } from "../screen";
import { ListSkeleton } from "../skeleton";

/** Stands in for a page whose record is not in the library, or has not loaded yet. */
export function MissingScreen({ isLoading = false }: { isLoading?: boolean }) {
	const { t } = useTranslation();
	const { gutter } = useLayout();
	const isMissing =
		useAtomValue(useAccount().library.hasSyncedAtom) && !isLoading;
	return (
		<Screen
			title={t(isMissing ? "common.notFound.title" : "common.loading")}
		>
			<ScreenHeader hasBackButton />
			{isMissing ? (
				<ScrollColumn>
					<NotFoundState />
				</ScrollColumn>
			) : (
				<View style={styles.skeleton(gutter - ROW_PADDING)}>
					<ListSkeleton />
				</View>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	skeleton: (paddingHorizontal: number) => ({
		flex: 1,
		overflow: "hidden",
		paddingHorizontal,
	}),
});
