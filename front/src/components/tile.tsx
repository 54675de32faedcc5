import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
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
	extends Omit<TouchableProps, "label" | "children" | "style"> {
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
		<View>
			<Touchable
				{...props}
				label={`${title}, ${subtitle}`}
				style={styles.tile}
			>
				{cover}
				<Text
					variant="item"
					align={align}
					numberOfLines={1}
					style={styles.title}
				>
					{title}
				</Text>
				<Text
					color="secondary"
					align={align}
					numberOfLines={1}
					style={styles.subtitle(isCentered)}
				>
					{subtitle}
				</Text>
			</Touchable>
			{props.onContextMenu && (
				<MenuButton
					name={title}
					onPress={props.onContextMenu}
					style={styles.menuButton}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { padding: TILE_PADDING, borderRadius: RADII.sheet },
	title: { marginTop: 8 },
	subtitle: (isCentered: boolean) => ({
		marginLeft: isCentered ? MENU_ICON_WIDTH : 0,
		marginRight: MENU_ICON_WIDTH,
	}),
	// The target stays inside the tile, with the dots in its corner on the subtitle's line.
	menuButton: {
		position: "absolute",
		right: 0,
		bottom: 0,
		paddingTop: 11,
		paddingLeft: 12,
		borderRadius: RADII.sheet,
	},
});
