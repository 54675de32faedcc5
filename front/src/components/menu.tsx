import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Action, runCommand } from "~/actions/action";
import { Icon } from "~/primitives/icon";
import { ICON_BUTTON_STYLE } from "~/primitives/icon-button";
import { createKeyProps } from "~/primitives/key-handlers";
import { closeSheet, openSheet } from "~/primitives/overlay/sheet-store";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";
import { getNaturalAlignment } from "~/translations/text-direction";

interface Menu {
	title: string;
	subtitle?: string;
	cover?: ReactNode;
	/** An icon beside the title, such as a track's heart. */
	titleAction?: Action;
	/** Up to three actions with short labels, side by side above the groups. */
	shortcuts?: Action[];
	/** Separated by dividers. Delete goes last. False entries are left out. */
	groups: (Action | false)[][];
}

interface MenuItemProps extends Pick<TouchableProps, "ref" | "onFocus"> {
	action: Action;
	variant: "icon" | "shortcut" | "row";
}

function MenuItem({ action, variant, ...props }: MenuItemProps) {
	const isShortcut = variant === "shortcut";
	const color = action.isDestructive ? "error" : "text";
	function runAction() {
		closeSheet();
		runCommand(action.run);
	}
	return (
		<Touchable
			{...props}
			role="menuitem"
			aria-current={action.isChecked}
			accessibilityState={{ checked: action.isChecked }}
			label={action.label}
			onPress={runAction}
			feedback={isShortcut ? "dim" : "highlight"}
			style={styles[variant]}
		>
			<Icon
				name={action.icon}
				size={22}
				color={color}
				isFilled={action.isIconFilled}
			/>
			{variant !== "icon" && (
				<Text
					variant={isShortcut ? "caption" : "label"}
					align={isShortcut ? "center" : "left"}
					color={color}
					numberOfLines={2}
					style={styles.label}
				>
					{action.label}
				</Text>
			)}
		</Touchable>
	);
}

function MenuContent({
	title,
	subtitle,
	cover,
	titleAction,
	shortcuts = [],
	groups,
}: Menu) {
	const itemRefs = useRef<(View | null)[]>([]);
	const focusedIndexRef = useRef(0);
	const actionGroups = groups
		.map((group) => group.filter((action) => action !== false))
		.filter((group) => group.length > 0);
	const actions = [titleAction ?? [], shortcuts, ...actionGroups].flat();
	const align = getNaturalAlignment(title);

	function focusItem(index: number) {
		itemRefs.current.at(index % actions.length)?.focus();
	}

	function renderItem(action: Action, variant: MenuItemProps["variant"]) {
		const index = actions.indexOf(action);
		return (
			<MenuItem
				key={index}
				ref={(item) => {
					itemRefs.current[index] = item;
				}}
				onFocus={() => {
					focusedIndexRef.current = index;
				}}
				action={action}
				variant={variant}
			/>
		);
	}

	return (
		<View
			role="menu"
			aria-label={title}
			{...createKeyProps({
				ArrowDown: () => focusItem(focusedIndexRef.current + 1),
				ArrowUp: () => focusItem(focusedIndexRef.current - 1),
				Home: () => focusItem(0),
				End: () => focusItem(-1),
			})}
		>
			<View style={styles.header}>
				{cover}
				<View style={styles.headerText}>
					<Text variant="item" align={align} numberOfLines={2}>
						{title}
					</Text>
					{subtitle ? (
						<Text color="secondary" align={align} numberOfLines={1}>
							{subtitle}
						</Text>
					) : null}
				</View>
				{titleAction && renderItem(titleAction, "icon")}
			</View>
			{shortcuts.length > 0 && (
				<View style={styles.shortcuts}>
					{shortcuts.map((action) => renderItem(action, "shortcut"))}
				</View>
			)}
			{actionGroups.map((group, index) => (
				<View
					key={group[0]?.label}
					style={
						(index > 0 || shortcuts.length === 0) &&
						styles.dividedGroup
					}
				>
					{group.map((action) => renderItem(action, "row"))}
				</View>
			))}
		</View>
	);
}

/** Opens the context menu: a sheet on phones, and a popover at the pointer on wide screens. */
export function openMenu(menu: Menu, event?: GestureResponderEvent): void {
	const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
	openSheet({
		title: menu.title,
		// A key press has no position, so it opens a centred dialog.
		anchor: x && y ? { x, y } : undefined,
		header: null,
		content: <MenuContent {...menu} />,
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
	headerText: { flex: 1 },
	shortcuts: {
		flexDirection: "row",
		gap: 8,
		paddingHorizontal: 16,
		paddingVertical: 8,
	},
	shortcut: {
		flex: 1,
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 2,
		paddingVertical: 12,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	dividedGroup: {
		marginTop: 4,
		paddingTop: 4,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	},
	icon: { ...ICON_BUTTON_STYLE, marginHorizontal: -8 },
	row: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: 16,
	},
	label: { flexShrink: 1 },
}));
