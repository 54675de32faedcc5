import type { Unsubscribe } from "@cratewell/state/platform";
import { BackHandler } from "react-native";

/** Calls `listener` in place of navigating when Android's Back is pressed. */
export function onDismissRequest(listener: () => void): Unsubscribe {
	const subscription = BackHandler.addEventListener(
		"hardwareBackPress",
		() => {
			listener();
			return true;
		},
	);
	return () => subscription.remove();
}
