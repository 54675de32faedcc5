import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";

interface RowContentProps {
	leading?: ReactNode;
	title: string;
	subtitle?: string;
	/** Not interactive: it is inside the row's own touch target. */
	trailing?: ReactNode;
}

export function RowContent({
	leading,
	title,
	subtitle,
	trailing,
}: RowContentProps) {
	return (
		<>
			{leading}
			<View style={styles.text}>
				<Text variant="item" numberOfLines={1}>
					{title}
				</Text>
				{subtitle ? (
					<Text color="secondary" numberOfLines={1}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{trailing}
		</>
	);
}

type RowProps = RowContentProps &
	Omit<TouchableProps, "label" | "children" | "style">;

/** The list row of every resource. `onContextMenu` also adds the dots button. */
export function Row({
	leading,
	title,
	subtitle,
	trailing,
	...props
}: RowProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<Touchable
				{...props}
				feedback="dim"
				label={subtitle ? `${title}, ${subtitle}` : title}
				style={styles.main}
			>
				<RowContent
					leading={leading}
					title={title}
					subtitle={subtitle}
					trailing={trailing}
				/>
			</Touchable>
			{props.onContextMenu && (
				<IconButton
					icon="more"
					iconSize={20}
					color="secondary"
					label={t("common.moreOptions", { name: title })}
					onPress={props.onContextMenu}
				/>
			)}
		</View>
	);
}

/** Rows are padded by this much, so a list's own padding is the gutter minus this. */
export const ROW_PADDING = 8;

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.card,
		_web: { _hover: { backgroundColor: theme.colors.fill } },
	},
	main: {
		flex: 1,
		minHeight: SIZES.row,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
		borderRadius: RADII.card,
		_web: { outlineOffset: -2 },
	},
	text: { flex: 1 },
}));
