import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** Confirms a long press, the start of a drag, or a step. */
export function playHapticTick(): void {
	impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
