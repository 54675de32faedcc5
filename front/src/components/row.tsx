import { t } from "i18next";
import type { ReactNode } from "react";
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
	/** For something that cannot be used right now. */
	isDimmed?: boolean;
	/** Not interactive: it is inside the row's own touch target. */
	trailing?: ReactNode;
}

export function RowContent({
	leading,
	title,
	subtitle,
	isDimmed,
	trailing,
}: RowContentProps) {
	return (
		<>
			{leading}
			<View style={styles.text}>
				<Text
					variant="item"
					color={isDimmed ? "secondary" : "text"}
					numberOfLines={1}
				>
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

interface MenuButtonProps extends Pick<TouchableProps, "style" | "onPress"> {
	/** What the menu is about. */
	name: string;
}

export function MenuButton({ name, ...props }: MenuButtonProps) {
	return (
		<IconButton
			{...props}
			icon="more"
			iconSize={20}
			color="secondary"
			label={t("common.moreOptions", { name })}
		/>
	);
}

type RowProps = RowContentProps &
	Partial<Omit<TouchableProps, "style">> & {
		minHeight?: number;
		isHighlighted?: boolean;
	};

/** The list row of every resource. `onContextMenu` also adds the dots button, and `children` are buttons before it. */
export function Row({
	leading,
	title,
	subtitle,
	isDimmed,
	trailing,
	minHeight = SIZES.row,
	isHighlighted = false,
	children,
	...props
}: RowProps) {
	return (
		<View style={styles.row(isHighlighted)}>
			<Touchable
				label={subtitle ? `${title}, ${subtitle}` : title}
				{...props}
				feedback="dim"
				style={styles.main(minHeight)}
			>
				<RowContent
					leading={leading}
					title={title}
					subtitle={subtitle}
					isDimmed={isDimmed}
					trailing={trailing}
				/>
			</Touchable>
			{children}
			{props.onContextMenu && (
				<MenuButton name={title} onPress={props.onContextMenu} />
			)}
		</View>
	);
}

/** Rows are padded by this much, so a list's own padding is the gutter minus this. */
export const ROW_PADDING = 8;

const styles = StyleSheet.create((theme) => ({
	row: (isHighlighted: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.card,
		backgroundColor: isHighlighted ? theme.colors.fill : "transparent",
		_web: { _hover: { backgroundColor: theme.colors.fill } },
	}),
	main: (minHeight: number) => ({
		flex: 1,
		minHeight,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: ROW_PADDING,
		borderRadius: RADII.card,
		_web: { outlineOffset: -2 },
	}),
	text: { flex: 1 },
}));
