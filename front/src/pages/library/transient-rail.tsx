import {
	type PropsWithChildren,
	type Ref,
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SIZES } from "~/theme/tokens";

const HIDE_DELAY_MS = 1_500;

export interface TransientRailHandle {
	showRail(): void;
}

/** Shows the A-Z rail over the rows' trailing edge after `showRail` or a keyboard focus, then hides it again. */
export function TransientRail({
	ref,
	children,
}: PropsWithChildren<{ ref: Ref<TransientRailHandle> }>) {
	const [isVisible, setIsVisible] = useState(false);
	const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

	function showRail() {
		setIsVisible(true);
		clearTimeout(timerRef.current);
		timerRef.current = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
	}
	useImperativeHandle(ref, () => ({ showRail }));
	useEffect(() => () => clearTimeout(timerRef.current), []);

	return (
		<View
			pointerEvents={isVisible ? "auto" : "none"}
			onFocus={showRail}
			style={styles.strip(isVisible)}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	strip: (isVisible: boolean) => ({
		position: "absolute",
		zIndex: 1,
		top: 0,
		right: 0,
		bottom: 0,
		width: SIZES.touchTarget,
		opacity: isVisible ? 1 : 0,
		backgroundColor: theme.colors.surface,
	}),
}));
