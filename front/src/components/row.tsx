import type { ReactNode } from "react";
import { ICON_BUTTON_STYLE } from "~/primitives/icon-button";
import {
	ItemText,
	ItemTouchable,
	ItemView,
	MENU_DOTS,
} from "~/primitives/item-parts/item-parts";
import type {
	ItemStyle,
	ItemTouchableProps,
} from "~/primitives/item-parts/item-parts-props";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { formatMenuLabel } from "~/translations/row-text";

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
			<ItemView style={STYLES.text}>
				<ItemText
					variant="item"
					color={isDimmed ? "secondary" : "text"}
				>
					{title}
				</ItemText>
				{subtitle ? (
					<ItemText color="secondary">{subtitle}</ItemText>
				) : null}
			</ItemView>
			{trailing}
		</>
	);
}

interface MenuButtonProps
	extends Pick<ItemTouchableProps, "style" | "onPress"> {
	/** What the menu is about. */
	name: string;
}

export function MenuButton({ name, style, onPress }: MenuButtonProps) {
	return (
		<ItemTouchable
			label={formatMenuLabel(name)}
			onPress={onPress}
			style={{ ...ICON_BUTTON_STYLE, ...style }}
		>
			{MENU_DOTS}
		</ItemTouchable>
	);
}

type RowProps = RowContentProps &
	Partial<Omit<ItemTouchableProps, "style">> & {
		minHeight?: number;
		isHighlighted?: boolean;
	};

/** The list row of every resource. `onContextMenu` also adds the dots button, unless `children` are other buttons. */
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
	const { fill } = useColors();
	const backgroundColor = isHighlighted ? fill : undefined;
	return (
		<ItemView hasHoverFill style={{ ...STYLES.row, backgroundColor }}>
			<ItemTouchable
				label={subtitle ? `${title}, ${subtitle}` : title}
				{...props}
				feedback="dim"
				style={{ ...STYLES.main, minHeight }}
			>
				<RowContent
					leading={leading}
					title={title}
					subtitle={subtitle}
					isDimmed={isDimmed}
					trailing={trailing}
				/>
			</ItemTouchable>
			{children ??
				(props.onContextMenu && (
					<MenuButton name={title} onPress={props.onContextMenu} />
				))}
		</ItemView>
	);
}

/** Rows are padded by this much, so a list's own padding is the gutter minus this. */
export const ROW_PADDING = 8;

const STYLES = {
	row: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.card,
	},
	main: {
		position: "relative",
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingInline: ROW_PADDING,
		borderRadius: RADII.card,
	},
	text: { flex: 1 },
} satisfies Record<string, ItemStyle>;
