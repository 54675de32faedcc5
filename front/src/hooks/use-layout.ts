import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BREAKPOINTS, SIZES } from "~/theme/tokens";

/** Below this height, as on a phone in landscape, the sidebar does not fit. */
const MIN_WIDE_HEIGHT = 480;
const MIN_REGULAR_WIDTH = 370;
const MIN_LANDSCAPE_WIDTH = 640;

/** Height of the bars that float over the bottom of a screen. Null outside the shell. */
export const DockHeightContext = createContext<number | null>(null);

export function useLayout() {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const isWide = width >= BREAKPOINTS.wide && height >= MIN_WIDE_HEIGHT;
	return {
		/** True where the shell has a sidebar and sheets become dialogs. */
		isWide,
		/** True on the smallest phones, where rows of controls fit only in smaller type. */
		isCompact: width < MIN_REGULAR_WIDTH,
		/** True on a phone in landscape, where bars share a line to leave room for content. */
		isShort: width >= MIN_LANDSCAPE_WIDTH && height < MIN_WIDE_HEIGHT,
		contentWidth:
			width - insets.left - insets.right - (isWide ? SIZES.sidebar : 0),
		contentHeight: height - insets.top - insets.bottom,
		/** Space between a screen's edge and its content. */
		gutter: isWide ? 32 : 16,
		headerHeight: isWide ? 100 : 64,
	};
}

/** The padding that lets scrolling content clear the tab bar, the player and the home indicator. */
export function useBottomInset(): number {
	const insets = useSafeAreaInsets();
	return (use(DockHeightContext) ?? insets.bottom) + 16;
}
