import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
	icon?: IconName;
	isSelected?: boolean;
	isCompact?: boolean;
}

/** A compact pill inside a full-size touch target. */
export function Chip({ icon, isSelected, isCompact, ...props }: ChipProps) {
	const color = isSelected ? "onButton" : "text";
	return (
		<Touchable {...props} feedback="dim" style={styles.target}>
			<View
				style={[
					styles.pill,
					isCompact && styles.compact,
					isSelected && styles.selected,
				]}
			>
				{icon && <Icon name={icon} size={16} color={color} />}
				<Text
					variant={isCompact ? "caption" : "label"}
					color={color}
					numberOfLines={1}
				>
					{props.label}
				</Text>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create((theme) => ({
	target: {
		minHeight: SIZES.touchTarget,
		minWidth: SIZES.touchTarget,
		justifyContent: "center",
		borderRadius: RADII.pill,
	},
	pill: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 12,
		paddingVertical: 6,
		borderRadius: RADII.pill,
		borderWidth: 1,
		borderColor: theme.colors.outline,
	},
	compact: { paddingHorizontal: 9, paddingVertical: 8 },
	selected: {
		backgroundColor: theme.colors.button,
		borderColor: theme.colors.button,
	},
}));
