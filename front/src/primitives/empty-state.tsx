import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII } from "~/theme/tokens";
import { Button, type ButtonProps } from "./button";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";

/** In a shorter window, the icon and the spacing shrink so that the button clears the dock. */
const MIN_REGULAR_HEIGHT = 660;

interface EmptyStateProps {
	icon: IconName;
	title: string;
	message?: string;
	/** The next step. */
	action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
	const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
	return (
		<View style={styles.container(isCompact)}>
			<View style={styles.iconDisc(isCompact)}>
				<Icon
					name={icon}
					size={isCompact ? 28 : 36}
					color="secondary"
				/>
			</View>
			<View style={styles.text}>
				<Text
					role="heading"
					aria-level={2}
					variant="heading"
					align="center"
				>
					{title}
				</Text>
				{message ? (
					<Text color="secondary" align="center">
						{message}
					</Text>
				) : null}
			</View>
			{action && <Button {...action} />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: (isCompact: boolean) => ({
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: isCompact ? 12 : 16,
		padding: isCompact ? 16 : 24,
	}),
	iconDisc: (isCompact: boolean) => ({
		padding: isCompact ? 16 : 22,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.fill,
	}),
	text: { width: "100%", maxWidth: 340, gap: 6 },
}));
