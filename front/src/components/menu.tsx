import type { ReactNode } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Action, runCommand } from "~/actions/action";
import { Icon } from "~/primitives/icon";
import { closeSheet, openSheet } from "~/primitives/overlay/sheet-store";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { SIZES } from "~/theme/tokens";
import { RowContent } from "./row";

interface Menu {
	title: string;
	subtitle?: string;
	cover?: ReactNode;
	/** Separated by dividers. Queue actions go first and Delete last. False entries are left out. */
	groups: (Action | false)[][];
}

function MenuItem({ action }: { action: Action }) {
	const color = action.isDestructive ? "error" : "text";
	function runAction() {
		closeSheet();
		runCommand(action.run);
	}
	return (
		<Touchable
			role="menuitem"
			label={action.label}
			onPress={runAction}
			style={styles.item}
		>
			<Icon
				name={action.icon}
				size={22}
				color={color}
				isFilled={action.isIconFilled}
			/>
			<Text variant="label" color={color} style={styles.label}>
				{action.label}
			</Text>
		</Touchable>
	);
}

/** Opens the context menu: a sheet on phones, and a popover at the pointer on wide screens. */
export function openMenu(
	{ title, subtitle, cover, groups }: Menu,
	event?: GestureResponderEvent,
): void {
	const actionGroups = groups
		.map((group) => group.filter((action) => action !== false))
		.filter((group) => group.length > 0);
	const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
	openSheet({
		title,
		// A key press has no position, so it opens a centred dialog.
		anchor: x && y ? { x, y } : undefined,
		header: (
			<View style={styles.header}>
				<RowContent leading={cover} title={title} subtitle={subtitle} />
			</View>
		),
		content: (
			<View role="menu" aria-label={title}>
				{actionGroups.map((actions) => (
					<View key={actions[0]?.label} style={styles.group}>
						{actions.map((action) => (
							<MenuItem key={action.label} action={action} />
						))}
					</View>
				))}
			</View>
		),
	});
}

const styles = StyleSheet.create((theme) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: 16,
		paddingVertical: 8,
	},
	group: {
		marginTop: 4,
		paddingTop: 4,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	},
	item: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: 16,
	},
	label: { flexShrink: 1 },
}));
