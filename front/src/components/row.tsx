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
import { formatMenuLabel } from "~/translations/cached-text";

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

interface RowProps extends Partial<Omit<ItemTouchableProps, "style">> {
	leading?: ReactNode;
	title: string;
	subtitle?: string;
	/** Small icons. They precede the subtitle if there is one, which leaves the title its width. */
	marks?: ReactNode;
	/** Not interactive: it is inside the row's own touch target. */
	trailing?: ReactNode;
	/** For something that cannot be used right now. */
	isDimmed?: boolean;
	isHighlighted?: boolean;
	minHeight?: number;
}

/** The list row of every resource. `onContextMenu` also adds the dots button, unless `children` are other buttons. */
export function Row({
	leading,
	title,
	subtitle,
	marks,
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
				{leading}
				<ItemView style={STYLES.text}>
					<ItemText
						variant="item"
						color={isDimmed ? "secondary" : "text"}
					>
						{title}
					</ItemText>
					{subtitle ? (
						<ItemView style={STYLES.subtitleLine}>
							{marks}
							<ItemText color="secondary" style={STYLES.text}>
								{subtitle}
							</ItemText>
						</ItemView>
					) : null}
				</ItemView>
				{subtitle ? null : marks}
				{trailing}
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
	subtitleLine: { flexDirection: "row", alignItems: "center", gap: 4 },
} satisfies Record<string, ItemStyle>;
