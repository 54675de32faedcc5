import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useLayout } from "~/hooks/use-layout";
import { ItemView } from "~/primitives/item-parts/item-parts";
import type { ItemStyle } from "~/primitives/item-parts/item-parts-props";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { TEXT_COLUMN_WIDTH, type TrackColumn } from "./items/track-columns";
import {
	type TrackRowLayout,
	TWO_LINE_ROW_LAYOUT,
} from "./items/track-row-layout";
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

function Block({ style, isRound }: { style: ItemStyle; isRound?: boolean }) {
	const borderRadius = isRound ? RADII.pill : RADII.base;
	const backgroundColor = useColors().divider;
	return <ItemView style={{ ...style, borderRadius, backgroundColor }} />;
}

function TextLines({ isCentered }: { isCentered?: boolean }) {
	const alignItems = isCentered ? "center" : "flex-start";
	return (
		<ItemView style={{ ...STYLES.lines, alignItems }}>
			<Block style={STYLES.title} />
			<Block style={STYLES.subtitle} />
		</ItemView>
	);
}

function TableCells({ columns }: { columns: readonly TrackColumn[] }) {
	return (
		<>
			<ItemView style={STYLES.titleCell}>
				<Block style={STYLES.cellText} />
			</ItemView>
			{columns.map(({ sort, width }) => (
				<ItemView
					key={sort}
					style={{
						width: width ?? TEXT_COLUMN_WIDTH,
						alignItems: width ? "flex-end" : "flex-start",
					}}
				>
					<Block style={STYLES.cellText} />
				</ItemView>
			))}
		</>
	);
}

interface ListSkeletonProps {
	layout?: TrackRowLayout;
	isCoverRound?: boolean;
}

/** A screenful of placeholder rows. */
export function ListSkeleton({
	layout = TWO_LINE_ROW_LAYOUT,
	isCoverRound,
}: ListSkeletonProps) {
	const { height, coverSize, columns } = layout;
	return (
		<Placeholders count={Math.floor(useWindowDimensions().height / height)}>
			<ItemView style={{ ...STYLES.row, height }}>
				{coverSize !== null && (
					<Block
						style={{ width: coverSize, height: coverSize }}
						isRound={isCoverRound}
					/>
				)}
				{columns.length > 0 ? (
					<TableCells columns={columns} />
				) : (
					<TextLines />
				)}
			</ItemView>
		</Placeholders>
	);
}

interface GridSkeletonProps {
	maxColumnCount?: number;
	isCoverRound?: boolean;
}

/** A screenful of placeholder tiles. */
export function GridSkeleton({
	maxColumnCount = Number.POSITIVE_INFINITY,
	isCoverRound,
}: GridSkeletonProps) {
	const { contentWidth, gutter } = useLayout();
	const columnCount = Math.min(
		maxColumnCount,
		countTileColumns(contentWidth - 2 * (gutter - TILE_PADDING)),
	);
	return (
		<Placeholders
			count={columnCount * GRID_ROW_COUNT}
			columnCount={columnCount}
		>
			<ItemView style={STYLES.tile}>
				<Block style={STYLES.tileCover} isRound={isCoverRound} />
				<TextLines isCentered={isCoverRound} />
			</ItemView>
		</Placeholders>
	);
}

/** Placeholders for titled cards of settings. */
export function SettingsSkeleton({ sectionCount }: { sectionCount: number }) {
	return (
		<Placeholders count={sectionCount}>
			<ItemView style={STYLES.section}>
				<Block style={STYLES.sectionTitle} />
				<Block style={STYLES.sectionCard} />
			</ItemView>
		</Placeholders>
	);
}

const STYLES = {
	grid: { flexDirection: "row", flexWrap: "wrap" },
	tile: { gap: 14, padding: TILE_PADDING },
	tileCover: { aspectRatio: 1 },
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
		// The space of the menu button.
		marginRight: SIZES.touchTarget,
	},
	lines: { flexGrow: 1, maxWidth: 240, gap: 10 },
	title: { width: "75%", height: 14 },
	subtitle: { width: "45%", height: 12 },
	titleCell: { flex: 1 },
	cellText: { width: "60%", height: 12 },
	section: { gap: 13, paddingTop: 13, paddingBottom: 16 },
	sectionTitle: { width: 100, height: 14 },
	sectionCard: { height: 66 },
} satisfies Record<string, ItemStyle>;
