import type { ReactNode } from "react";
import {
	ItemText,
	ItemTouchable,
	ItemView,
} from "~/primitives/item-parts/item-parts";
import type {
	ItemStyle,
	ItemTouchableProps,
} from "~/primitives/item-parts/item-parts-props";
import { RADII, TYPE_SCALE } from "~/theme/tokens";
import { MenuButton } from "./row";

export const TILE_PADDING = 8;
export const TILE_CAPTION_HEIGHT =
	8 + TYPE_SCALE.item.lineHeight + TYPE_SCALE.body.lineHeight;
/** The part of the subtitle's line that the dots take. */
const MENU_ICON_WIDTH = 28;
const PREFERRED_TILE_WIDTH = 170 + 2 * TILE_PADDING;

export function countTileColumns(gridWidth: number): number {
	return Math.max(2, Math.round(gridWidth / PREFERRED_TILE_WIDTH));
}

export interface TileProps
	extends Omit<ItemTouchableProps, "label" | "children" | "style"> {
	cover: ReactNode;
	title: string;
	subtitle: string;
	isCentered?: boolean;
}

export function Tile({
	cover,
	title,
	subtitle,
	isCentered = false,
	...props
}: TileProps) {
	const align = isCentered ? "center" : "left";
	return (
		<ItemView style={STYLES.container}>
			<ItemTouchable
				{...props}
				label={`${title}, ${subtitle}`}
				style={STYLES.tile}
			>
				{cover}
				<ItemText variant="item" align={align} style={STYLES.title}>
					{title}
				</ItemText>
				<ItemText
					color="secondary"
					align={align}
					style={{
						marginLeft: isCentered ? MENU_ICON_WIDTH : 0,
						marginRight: MENU_ICON_WIDTH,
					}}
				>
					{subtitle}
				</ItemText>
			</ItemTouchable>
			{props.onContextMenu && (
				<MenuButton
					name={title}
					onPress={props.onContextMenu}
					style={STYLES.menuButton}
				/>
			)}
		</ItemView>
	);
}

const STYLES = {
	container: { position: "relative" },
	tile: { padding: TILE_PADDING, borderRadius: RADII.sheet },
	title: { marginTop: 8 },
	// The target stays inside the tile, with the dots in its corner on the subtitle's line.
	menuButton: {
		position: "absolute",
		right: 0,
		bottom: 0,
		paddingTop: 11,
		paddingLeft: 12,
		borderRadius: RADII.sheet,
	},
} satisfies Record<string, ItemStyle>;
