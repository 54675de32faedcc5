import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII } from "~/theme/tokens";
import { Button, type ButtonProps } from "./button";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";

interface EmptyStateProps {
	icon: IconName;
	title: string;
	message?: string;
	/** The next step. */
	action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
	return (
		<View style={styles.container}>
			<View style={styles.iconDisc}>
				<Icon name={icon} size={36} color="secondary" />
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
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 16,
		padding: 24,
	},
	iconDisc: {
		padding: 22,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.fill,
	},
	text: { width: "100%", maxWidth: 340, gap: 6 },
}));
