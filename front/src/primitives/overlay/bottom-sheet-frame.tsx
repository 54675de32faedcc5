import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { DURATIONS_MS, RADII } from "~/theme/tokens";
import { closeSheet } from "./sheet-store";

const MAX_WIDTH = 560;
const ANIMATION = { duration: DURATIONS_MS.fade };

// The library's own background and handle announce themselves as sliders.
function Background() {
	return <View style={styles.background} />;
}

function Handle() {
	return <View style={styles.handle} />;
}

export function BottomSheetFrame({ children }: PropsWithChildren) {
	const marginHorizontal = Math.max(
		0,
		(useWindowDimensions().width - MAX_WIDTH) / 2,
	);
	const insets = useSafeAreaInsets();
	return (
		<BottomSheet
			enablePanDownToClose
			// Otherwise its container hides overflow, and browsers scroll that to the focused item.
			detached
			enableOverDrag={false}
			containerStyle={{ marginHorizontal }}
			onClose={closeSheet}
			topInset={insets.top + 24}
			animationConfigs={ANIMATION}
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
			backgroundComponent={Background}
			handleComponent={Handle}
		>
			<BottomSheetScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
			>
				{children}
			</BottomSheetScrollView>
		</BottomSheet>
	);
}

const styles = StyleSheet.create((theme) => ({
	background: {
		...StyleSheet.absoluteFillObject,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: theme.colors.surface,
	},
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: 10,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.outline,
	},
}));
