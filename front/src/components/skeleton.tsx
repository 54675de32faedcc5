import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { RADII, SIZES } from "~/theme/tokens";
import { ROW_PADDING } from "./row";
import { countTileColumns, TILE_PADDING } from "./tile";

const GRID_ROW_COUNT = 3;

function Placeholders({
	count,
	columnCount = 1,
	children,
}: PropsWithChildren<{ count: number; columnCount?: number }>) {
	const { t } = useTranslation();
	const indexes = Array.from({ length: count }, (_, index) => index);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			style={styles.grid}
		>
			{indexes.map((index) => (
				<View key={index} style={styles.cell(columnCount)}>
					{children}
				</View>
			))}
		</View>
	);
}

function TextLines() {
	return (
		<View style={styles.lines}>
			<View style={[styles.block, styles.title]} />
			<View style={[styles.block, styles.subtitle]} />
		</View>
	);
}

/** A screenful of placeholder rows. */
export function ListSkeleton() {
	return (
		<Placeholders
			count={Math.floor(useWindowDimensions().height / SIZES.row)}
		>
			<View style={styles.row}>
				<View style={[styles.block, styles.cover]} />
				<TextLines />
			</View>
		</Placeholders>
	);
}

/** A screenful of placeholder tiles. */
export function GridSkeleton() {
	const { contentWidth, gutter } = useLayout();
	const columnCount = countTileColumns(
		contentWidth - 2 * (gutter - TILE_PADDING),
	);
	return (
		<Placeholders
			count={columnCount * GRID_ROW_COUNT}
			columnCount={columnCount}
		>
			<View style={styles.tile}>
				<View style={[styles.block, styles.tileCover]} />
				<TextLines />
			</View>
		</Placeholders>
	);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: (columnCount: number) => ({ width: `${100 / columnCount}%` }),
	tile: { gap: 14, padding: TILE_PADDING },
	tileCover: { aspectRatio: 1 },
	row: {
		height: SIZES.row,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
	},
	block: { borderRadius: RADII.base, backgroundColor: theme.colors.divider },
	cover: { width: SIZES.rowArtwork, height: SIZES.rowArtwork },
	lines: { flexGrow: 1, maxWidth: 240, gap: 10 },
	title: { width: "75%", height: 14 },
	subtitle: { width: "45%", height: 12 },
}));
