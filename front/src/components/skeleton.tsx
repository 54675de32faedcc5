import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII, SIZES } from "~/theme/tokens";
import { ROW_PADDING } from "./row";

/** A screenful of placeholder rows. */
export function ListSkeleton() {
	const { t } = useTranslation();
	const rowCount = Math.floor(useWindowDimensions().height / SIZES.row);
	const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
	return (
		<View accessible role="progressbar" aria-label={t("common.loading")}>
			{rowIndexes.map((rowIndex) => (
				<View key={rowIndex} style={styles.row}>
					<View style={[styles.block, styles.cover]} />
					<View style={styles.lines}>
						<View style={[styles.block, styles.title]} />
						<View style={[styles.block, styles.subtitle]} />
					</View>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		height: SIZES.row,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
	},
	block: { borderRadius: RADII.base, backgroundColor: theme.colors.divider },
	cover: { width: SIZES.rowArtwork, height: SIZES.rowArtwork },
	lines: { gap: 10 },
	title: { width: 180, height: 14 },
	subtitle: { width: 110, height: 12 },
}));
