import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import type { IconName } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";

interface StatusCardProps {
	icon: IconName;
	title: string;
	message: string;
	isError?: boolean;
	footer?: ReactNode;
}

/** `children` are buttons. They wrap below the text when narrow. */
export function StatusCard({
	icon,
	title,
	message,
	isError,
	footer,
	children,
}: PropsWithChildren<StatusCardProps>) {
	const color = isError ? "error" : "text";
	return (
		<View style={styles.card}>
			<View style={styles.content}>
				<View style={styles.label}>
					<Icon name={icon} color={color} />
					<View style={styles.text}>
						<Text role="status" variant="label" color={color}>
							{title}
						</Text>
						<Text color="secondary">{message}</Text>
					</View>
				</View>
				<View style={styles.buttons}>{children}</View>
			</View>
			{footer && <View style={styles.footer}>{footer}</View>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		paddingHorizontal: 16,
		paddingVertical: 8,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	content: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 12,
	},
	label: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 168,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingVertical: 4,
	},
	text: { flex: 1 },
	buttons: { flexDirection: "row", gap: 8 },
	footer: { paddingVertical: 8 },
}));
