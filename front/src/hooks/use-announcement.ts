import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak each new `text`. Browsers rely on the `alert` and `status` roles. */
export function useAnnouncement(text: string | undefined): void {
	useEffect(() => {
		if (text) AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
}
