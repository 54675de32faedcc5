import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Glass } from "~/primitives/glass";
import { Icon } from "~/primitives/icon";
import type { IconName } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";

interface QueueCardProps {
	icon: IconName;
	title: string;
	/** Buttons beside the title. */
	controls?: ReactNode;
}

/** A translucent card above the queue. */
export function QueueCard({
	icon,
	title,
	controls,
	children,
}: PropsWithChildren<QueueCardProps>) {
	const hidesIcon = useLayout().isCompact && Boolean(controls);
	return (
		<Glass style={styles.card}>
			<View style={styles.heading}>
				{!hidesIcon && <Icon name={icon} size={22} />}
				<Text
					role="heading"
					aria-level={2}
					aria-live="polite"
					variant="item"
					style={styles.title}
				>
					{title}
				</Text>
				{controls && <View style={styles.controls}>{controls}</View>}
			</View>
			{children}
		</Glass>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: 12,
		padding: 16,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: theme.colors.divider,
	},
	heading: { flexDirection: "row", alignItems: "center", gap: 16 },
	title: { flex: 1 },
	// The touch targets reach into the card's padding.
	controls: { flexDirection: "row", margin: -12 },
}));
