// The parts of list rows and tiles. Browsers have lighter versions of them.
import { View } from "react-native";
import { Icon } from "../icon";
import { Text } from "../text";
import { Touchable } from "../touchable";
import type {
	ItemTextProps,
	ItemTouchableProps,
	ItemViewProps,
} from "./item-parts-props";

export const MENU_DOTS = <Icon name="more" size={20} color="secondary" />;

export function ItemView({ style, children }: ItemViewProps) {
	return <View style={style}>{children}</View>;
}

/** One line, cut off with an ellipsis. A heading wraps in large text. */
export function ItemText({ isHeading, ...props }: ItemTextProps) {
	return (
		<Text
			{...props}
			role={isHeading ? "heading" : undefined}
			numberOfLines={isHeading ? undefined : 1}
		/>
	);
}

export function ItemTouchable(props: ItemTouchableProps) {
	return <Touchable {...props} />;
}
