import { Directory, Paths } from "expo-file-system";
import { deleteIfPresent } from "./phone-file-system";

const DIRECTORY_NAMES = {
	exports: "exports",
	// Where expo-image-picker puts its copies.
	pickedImages: "ImagePicker",
	uploadRemainders: "upload-remainders",
};

/** For temporary copies of the user's data. The system can evict what a killed process leaves there. */
export function getCacheDirectory(
	kind: keyof typeof DIRECTORY_NAMES,
): Directory {
	return new Directory(Paths.cache, DIRECTORY_NAMES[kind]);
}

export function eraseCacheDirectories(): void {
	for (const name of Object.values(DIRECTORY_NAMES))
		deleteIfPresent(new Directory(Paths.cache, name));
}
