import { Platform } from "react-native";

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const items = new Map<string, { value: string; keychainAccessible?: number }>();
let isDeviceLocked = false;

export const secureStoreModule = {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	async getItemAsync(key: string) {
		const item = items.get(key);
		if (!item) return null;
		const needsUnlock =
			Platform.OS === "ios" &&
			item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
		if (isDeviceLocked && needsUnlock)
			throw new Error("User interaction is not allowed.");
		return item.value;
	},
	async setItemAsync(key: string, value: string, options = {}) {
		items.set(key, { value, ...options });
	},
	deleteItemAsync: async (key: string) => void items.delete(key),
};

export const secureStore = {
	listKeys: () => [...items.keys()],
	lockDevice() {
		isDeviceLocked = true;
	},
	reset() {
		items.clear();
		isDeviceLocked = false;
	},
};
