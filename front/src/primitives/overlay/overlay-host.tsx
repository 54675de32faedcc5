import { useIsFocused, usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { KeyboardAvoidingView } from "../keyboard";
import { Text } from "../text";
import { BottomSheetFrame } from "./bottom-sheet-frame";
import { DialogFrame } from "./dialog-frame";
import { closeSheet, sheetAtom } from "./sheet-store";
import { SheetWindow } from "./sheet-window";
import { ToastHost } from "./toast";

const FLEX_STYLE = { flex: 1 };

function SheetHost() {
	const sheet = useAtomValue(sheetAtom);
	const { isWide } = useLayout();
	const pathname = usePathname();
	// biome-ignore lint/correctness/useExhaustiveDependencies: a sheet must not outlive its screen, as after the browser's Back.
	useEffect(() => closeSheet, [pathname]);
	if (!sheet) return null;

	const Frame = isWide ? DialogFrame : BottomSheetFrame;
	const defaultHeader = (
		<Text
			role="heading"
			aria-level={2}
			variant="heading"
			style={styles.title}
		>
			{sheet.title}
		</Text>
	);
	return (
		<SheetWindow
			// Browsers move the focus into a modal only when it mounts, and a change of frame drops it.
			key={Platform.OS === "web" ? `${sheet.id} ${isWide}` : undefined}
			title={sheet.title}
		>
			<GestureHandlerRootView>
				<KeyboardAvoidingView behavior="padding" style={FLEX_STYLE}>
					<View
						style={styles.layer}
						onAccessibilityEscape={closeSheet}
					>
						<View
							style={styles.scrim(!(isWide && sheet.anchor))}
							onStartShouldSetResponder={() => true}
							onResponderRelease={(event) => {
								// Keeps the browser from clicking what is under the scrim after a touch.
								event.preventDefault();
								closeSheet();
							}}
						/>
						<Frame key={sheet.id} anchor={sheet.anchor}>
							{sheet.header === undefined
								? defaultHeader
								: sheet.header}
							{sheet.content}
						</Frame>
					</View>
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</SheetWindow>
	);
}

/** Renders sheets and toasts. A screen above the tabs needs its own, or it would cover the toasts. */
export function OverlayHost() {
	if (!useIsFocused()) return null;
	return (
		<>
			<SheetHost />
			<ToastHost />
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	layer: { flex: 1, _web: { overflow: "clip" } },
	scrim: (isVisible: boolean) => ({
		...StyleSheet.absoluteFillObject,
		backgroundColor: isVisible ? theme.colors.scrim : "transparent",
	}),
	title: { paddingHorizontal: 16, paddingVertical: 8 },
}));
