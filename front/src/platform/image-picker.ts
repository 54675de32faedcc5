import { File } from "expo-file-system";
import {
	launchImageLibraryAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { PickedImage } from "./picked-image";

/** Opens the system's photo picker, which needs no permission. Resolves to null if the user cancels. */
export async function pickImage(): Promise<PickedImage | null> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: "images",
		// Converts HEIC, which the server cannot decode, to JPEG.
		preferredAssetRepresentationMode:
			UIImagePickerPreferredAssetRepresentationMode.Compatible,
	});
	const asset = assets?.[0];
	if (!asset) return null;
	const file = new File(asset.uri);
	return {
		uri: asset.uri,
		mimeType: asset.mimeType ?? "image/jpeg",
		sizeBytes: file.size,
		readBytes: () => file.bytes(),
		// The picker's copy is in the cache directory, which the system clears.
		release() {},
	};
}
