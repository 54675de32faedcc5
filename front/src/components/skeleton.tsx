import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useLayout } from "~/hooks/use-layout";
import { ItemView } from "~/primitives/item-parts/item-parts";
import type { ItemStyle } from "~/primitives/item-parts/item-parts-props";
import { useColors } from "~/theme/appearance";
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
			style={STYLES.grid}
		>
			{indexes.map((index) => (
				<ItemView
					key={index}
					style={{ width: `${100 / columnCount}%` }}
				>
					{children}
				</ItemView>
			))}
		</View>
	);
}

function Block({ style }: { style: ItemStyle }) {
	const backgroundColor = useColors().divider;
	return (
		<ItemView
			style={{ ...style, borderRadius: RADII.base, backgroundColor }}
		/>
	);
}

function TextLines() {
	return (
		<ItemView style={STYLES.lines}>
			<Block style={STYLES.title} />
			<Block style={STYLES.subtitle} />
		</ItemView>
	);
}

/** A screenful of placeholder rows. */
export function ListSkeleton() {
	return (
		<Placeholders
			count={Math.floor(useWindowDimensions().height / SIZES.row)}
		>
			<ItemView style={STYLES.row}>
				<Block style={STYLES.cover} />
				<TextLines />
			</ItemView>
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
			<ItemView style={STYLES.tile}>
				<Block style={STYLES.tileCover} />
				<TextLines />
			</ItemView>
		</Placeholders>
	);
}

const STYLES = {
	grid: { flexDirection: "row", flexWrap: "wrap" },
	tile: { gap: 14, padding: TILE_PADDING },
	tileCover: { aspectRatio: 1 },
	row: {
		height: SIZES.row,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
	},
	cover: { width: SIZES.rowArtwork, height: SIZES.rowArtwork },
	lines: { flexGrow: 1, maxWidth: 240, gap: 10 },
	title: { width: "75%", height: 14 },
	subtitle: { width: "45%", height: 12 },
} satisfies Record<string, ItemStyle>;
