import { ActivityIndicator } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
	/** One `filled` button a screen, for its main action. */
	variant?: "filled" | "outlined" | "text" | "destructive";
	icon?: IconName;
	isBusy?: boolean;
}

export function Button({
	variant = "filled",
	icon,
	isBusy,
	onPress,
	style,
	...props
}: ButtonProps) {
	const colors = useColors();
	const isSolid = variant === "filled" || variant === "destructive";
	const color = isSolid ? "onButton" : "text";
	return (
		<Touchable
			{...props}
			aria-busy={isBusy}
			onPress={isBusy ? undefined : onPress}
			feedback={isSolid ? "dim" : "highlight"}
			style={[styles.button, styles[variant], style]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors[color]} />
			) : (
				icon && (
					<Icon
						name={icon}
						size={20}
						color={color}
						isFilled={icon === "play"}
					/>
				)
			)}
			<Text
				variant="label"
				color={color}
				align="center"
				style={styles.label}
			>
				{props.label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 20,
		paddingVertical: 8,
		borderRadius: RADII.base,
	},
	label: { flexShrink: 1 },
	filled: { backgroundColor: theme.colors.button },
	destructive: { backgroundColor: theme.colors.error },
	outlined: { borderWidth: 1, borderColor: theme.colors.outline },
	text: { paddingHorizontal: 12 },
}));
