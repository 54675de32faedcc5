import { useEffect } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Toast, {
	type ToastConfig,
	type ToastConfigParams,
	type ToastShowParams,
} from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset } from "~/hooks/use-layout";
import { RADII, SIZES } from "~/theme/tokens";
import { Button } from "../button";
import { Text } from "../text";

const WINDOW_MARGIN = 16;

interface ToastAction {
	label: string;
	onPress(): void;
}

/** The toast on screen. Hosts come and go with the screens above the tabs, and the next one shows it again. */
let currentToast: ToastShowParams | undefined;

export function showToast(message: string, action?: ToastAction): void {
	AccessibilityInfo.announceForAccessibility(message);
	currentToast = {
		text1: message,
		props: { action },
		visibilityTime: action ? 8_000 : 4_000,
		onHide: forgetToast,
	};
	Toast.show(currentToast);
}

/** Keeps the next host from showing the current toast, as when the account changes. */
export function forgetToast(): void {
	currentToast = undefined;
}

function ToastCard({
	text1: message,
	isVisible,
	hide,
	props,
}: ToastConfigParams<{ action?: ToastAction }>) {
	const { action } = props;
	const windowWidth = useWindowDimensions().width;
	if (!isVisible) return null;
	function runAction() {
		hide();
		action?.onPress();
	}
	// The toast slides in over the tab bar and the player, so only its button takes presses.
	return (
		<View
			role="alert"
			pointerEvents="box-none"
			style={styles.card(windowWidth)}
		>
			<View pointerEvents="none" style={styles.message}>
				<Text color="onButton" numberOfLines={4}>
					{message}
				</Text>
			</View>
			{action && <Button label={action.label} onPress={runAction} />}
		</View>
	);
}

const CONFIG: ToastConfig = { message: (params) => <ToastCard {...params} /> };

const NO_ANIMATION = { type: "timing", duration: 0 } as const;

export function ToastHost() {
	const bottomOffset = useBottomInset();
	// A toast keeps the offset that it was shown with, and would cover a player that appears with it.
	useEffect(() => {
		if (currentToast) Toast.show({ ...currentToast, bottomOffset });
	}, [bottomOffset]);
	return (
		<Toast
			type="message"
			config={CONFIG}
			position="bottom"
			bottomOffset={bottomOffset}
			animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (windowWidth: number) => ({
		maxWidth: Math.min(SIZES.form, windowWidth - 2 * WINDOW_MARGIN),
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.card,
		// Sets it apart from a filled button behind it.
		borderWidth: 1,
		borderColor: theme.colors.background,
		overflow: "hidden",
		backgroundColor: theme.colors.button,
		boxShadow: "0 5px 15px rgba(0, 0, 0, 0.25)",
	}),
	message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12 },
}));
