import {
	ItemText,
	ItemTouchable,
	ItemView,
} from "~/primitives/item-parts/item-parts";
import type { ItemStyle } from "~/primitives/item-parts/item-parts-props";
import { RADII, SIZES } from "~/theme/tokens";
import { ROW_PADDING } from "./row";

export const LIST_HEADING_HEIGHT = 56;

interface ListHeadingProps {
	title: string;
	/** A text button at the trailing edge. */
	action?: { label: string; onPress(): void };
}

/** Names a group of rows or tiles. */
export function ListHeading({ title, action }: ListHeadingProps) {
	return (
		<ItemView style={STYLES.container}>
			<ItemText isHeading variant="subheading" style={STYLES.title}>
				{title}
			</ItemText>
			{action && (
				<ItemTouchable {...action} style={STYLES.action}>
					<ItemText variant="label">{action.label}</ItemText>
				</ItemTouchable>
			)}
		</ItemView>
	);
}

const STYLES = {
	container: {
		minHeight: LIST_HEADING_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		paddingTop: 8,
		paddingLeft: ROW_PADDING,
	},
	title: { flex: 1, fontWeight: "500" },
	action: {
		minHeight: SIZES.touchTarget,
		justifyContent: "center",
		paddingInline: 12,
		borderRadius: RADII.base,
	},
} satisfies Record<string, ItemStyle>;
