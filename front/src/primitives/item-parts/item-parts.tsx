// The parts of list rows and tiles. Browsers have lighter versions of them.
import { View } from "react-native";
import { Text } from "../text";
import { Touchable } from "../touchable";
import type {
	ItemTextProps,
	ItemTouchableProps,
	ItemViewProps,
} from "./item-parts-props";

export function ItemView({ style, children }: ItemViewProps) {
	return <View style={style}>{children}</View>;
}

/** One line, cut off with an ellipsis. */
export function ItemText(props: ItemTextProps) {
	return <Text {...props} numberOfLines={1} />;
}

export function ItemTouchable(props: ItemTouchableProps) {
	return <Touchable {...props} />;
}
