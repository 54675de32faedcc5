import { useWindowDimensions } from "react-native";
import { useLayout } from "~/hooks/use-layout";

const MIN_TALL_HEIGHT = 700;

/** `portrait` and `wide` put the controls below the artwork, and `landscape` puts them beside it. */
export type Arrangement = "portrait" | "landscape" | "wide";

export function usePlayerLayout() {
	const { width, height } = useWindowDimensions();
	const { isWide } = useLayout();
	const isShort = height < MIN_TALL_HEIGHT;
	const narrowArrangement =
		isShort && width > height ? "landscape" : "portrait";
	const arrangement: Arrangement = isWide ? "wide" : narrowArrangement;
	return { arrangement, isShort };
}
