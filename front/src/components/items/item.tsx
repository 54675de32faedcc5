import { router } from "expo-router";
import type { ReactNode } from "react";
import { SIZES } from "~/theme/tokens";
import { Row } from "../row";
import { Tile, type TileProps } from "../tile";

export interface ItemOptions {
	layout: "tile" | "row";
	/** Called when the user opens the item. */
	onOpen?(): void;
}

interface ItemProps extends ItemOptions, Omit<TileProps, "cover"> {
	href: string;
	/** A tile's cover has no `size`: it fills the tile. */
	renderCover(size?: number): ReactNode;
}

/** A link to an album, artist, playlist or mix. */
export function Item({
	layout,
	onOpen,
	renderCover,
	isCentered,
	...props
}: ItemProps) {
	function openItem() {
		onOpen?.();
		router.navigate(props.href);
	}
	return layout === "tile" ? (
		<Tile
			{...props}
			onPress={openItem}
			isCentered={isCentered}
			cover={renderCover()}
		/>
	) : (
		<Row
			{...props}
			onPress={openItem}
			leading={renderCover(SIZES.rowArtwork)}
		/>
	);
}
