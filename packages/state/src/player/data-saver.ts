import type { AudioCopy } from "@cratewell/models/stream";
import { type Atom, atom } from "jotai/vanilla";
import type { DeviceContext } from "../device/device-context";
import type { Preference } from "../device/preferences";

export const DATA_SAVER: Preference<"off" | "cellular" | "always"> = {
	key: "dataSaver",
	defaultValue: "off",
};

/** The copy to stream or download on the current network. */
export function createPreferredCopyAtom({
	preferences,
	connectivity,
}: Pick<DeviceContext, "preferences" | "connectivity">): Atom<AudioCopy> {
	return atom((get) => {
		const mode = get(preferences.getAtom(DATA_SAVER));
		const isSaving =
			mode === "always" ||
			(mode === "cellular" && get(connectivity.isCellularAtom));
		return isSaving ? "small" : "playable";
	});
}
