import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import { createKeyProps } from "./key-handlers";
import { Text } from "./text";

const REMOVE_PANEL_WIDTH = 112;
const REMOVE_THRESHOLD = 80;

interface DragHandleProps {
	label: string;
	onDragStart(): void;
	onStep(step: 1 | -1): void;
	onRemove(): void;
}

function DragHandle({ label, onDragStart, onStep, onRemove }: DragHandleProps) {
	const { t } = useTranslation();
	const commands = {
		moveUp: () => onStep(-1),
		moveDown: () => onStep(1),
		remove: onRemove,
	};
	const commandNames = ["moveUp", "moveDown", "remove"] as const;
	return (
		<View
			accessible
			role="button"
			aria-label={t("player.reorder.handle", { name: label })}
			accessibilityActions={commandNames.map((name) => ({
				name,
				label: t(`player.reorder.${name}`),
			}))}
			onAccessibilityAction={({ nativeEvent: { actionName } }) => {
				const name = commandNames.find(
					(candidate) => candidate === actionName,
				);
				if (name) commands[name]();
			}}
			onStartShouldSetResponder={() => true}
			onResponderGrant={onDragStart}
			{...createKeyProps({
				ArrowUp: commands.moveUp,
				ArrowDown: commands.moveDown,
				Delete: commands.remove,
				Backspace: commands.remove,
			})}
			style={styles.handle}
		>
			<Icon name="dragHandle" size={20} color="secondary" />
		</View>
	);
}

/** Slides in with the row, because rows are transparent and would show a panel behind them. */
function RemovePanel({ offset }: { offset: SharedValue<number> }) {
	const { t } = useTranslation();
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: offset.value + REMOVE_PANEL_WIDTH }],
	}));
	return (
		<Animated.View aria-hidden style={slideStyle}>
			<View style={styles.removePanel}>
				<Text variant="label" color="onButton">
					{t("player.reorder.remove")}
				</Text>
			</View>
		</Animated.View>
	);
}

export function ReorderableRow({
	height,
	isDragged,
	children,
	...handleProps
}: PropsWithChildren<
	DragHandleProps & { height: number; isDragged: boolean }
>) {
	const [isSwiping, setIsSwiping] = useState(false);
	return (
		<Swipeable
			enabled={!isDragged}
			overshootRight={false}
			rightThreshold={REMOVE_THRESHOLD}
			renderRightActions={(_progress, offset) => (
				<RemovePanel offset={offset} />
			)}
			onSwipeableOpenStartDrag={() => setIsSwiping(true)}
			onSwipeableWillClose={() => setIsSwiping(false)}
			onSwipeableWillOpen={handleProps.onRemove}
		>
			<View
				role="group"
				style={[styles.row(height), isDragged && styles.draggedRow]}
			>
				<View style={styles.content}>{children}</View>
				<DragHandle {...handleProps} />
				{isSwiping && <View style={styles.clickShield} />}
			</View>
		</Swipeable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: (height: number) => ({
		height,
		flexDirection: "row",
		borderRadius: RADII.card,
	}),
	draggedRow: { backgroundColor: theme.colors.surface },
	content: { flex: 1, justifyContent: "center" },
	// Without it, a browser also clicks the row when a mouse swipe ends.
	clickShield: { ...StyleSheet.absoluteFillObject },
	handle: {
		width: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.card,
		_web: { touchAction: "none", cursor: "grab" },
	},
	removePanel: {
		flex: 1,
		width: REMOVE_PANEL_WIDTH,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.card,
		backgroundColor: theme.colors.error,
	},
}));
