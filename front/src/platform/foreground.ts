import type { Unsubscribe } from "@cratewell/state/platform";
import { AppState } from "react-native";

export function onForeground(listener: () => void): Unsubscribe {
	const subscription = AppState.addEventListener("change", (state) => {
		if (state === "active") listener();
	});
	return () => subscription.remove();
}
