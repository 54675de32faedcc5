import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { navigateBack } from "~/components/screen";

/** Goes back when the record that the screen was showing leaves the library. */
export function useLeaveWhenRemoved(isPresent: boolean): void {
	const isFocused = useIsFocused();
	const wasPresentRef = useRef(false);
	useEffect(() => {
		if (!isFocused) return;
		if (wasPresentRef.current && !isPresent) navigateBack();
		wasPresentRef.current = isPresent;
	}, [isPresent, isFocused]);
}
