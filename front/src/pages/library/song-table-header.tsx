import type { SongSort } from "@cratewell/state/library/songs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	TEXT_COLUMN_WIDTH,
	type TrackColumn,
} from "~/components/items/track-columns";
import { ROW_PADDING } from "~/components/row";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { SIZES } from "~/theme/tokens";
import type { SortControlProps } from "./sort-button";

type ColumnHeadingProps = SortControlProps<SongSort> &
	Pick<TouchableProps, "style"> & { sort: SongSort };

function ColumnHeading({ sort, order, onChange, style }: ColumnHeadingProps) {
	const { t } = useTranslation();
	const isActive = sort === order.sort;
	const name = t(`library.sort.${sort}`);
	return (
		<Touchable
			label={name}
			aria-current={isActive}
			feedback="dim"
			onPress={() =>
				onChange({ sort, isReversed: isActive && !order.isReversed })
			}
			style={[styles.heading, style]}
		>
			<Text variant="label" color={isActive ? "text" : "secondary"}>
				{name}
			</Text>
			{isActive && (
				<Icon
					name={order.isReversed ? "chevronUp" : "chevronDown"}
					size={14}
				/>
			)}
		</Touchable>
	);
}

/** A press on a column sorts by it, and a second press reverses the order. */
export function SongTableHeader({
	columns,
	...props
}: SortControlProps<SongSort> & { columns: readonly TrackColumn[] }) {
	const { t } = useTranslation();
	return (
		<View
			role="group"
			aria-label={t("library.sort.menu")}
			style={styles.header}
		>
			<ColumnHeading {...props} sort="title" style={styles.titleColumn} />
			{columns.map(({ sort, width }) => (
				<ColumnHeading
					{...props}
					key={sort}
					sort={sort}
					style={styles.column(width)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		flexDirection: "row",
		gap: 16,
		marginBottom: 4,
		paddingLeft: ROW_PADDING,
		paddingRight: ROW_PADDING + SIZES.touchTarget,
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
	},
	heading: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
	},
	titleColumn: { flex: 1 },
	column: (width: TrackColumn["width"]) => ({
		width: width ?? TEXT_COLUMN_WIDTH,
		flexDirection: width ? "row-reverse" : "row",
	}),
}));
