import { getDocumentAsync } from "expo-document-picker";
import type { PickedImage } from "./picked-image";

/** Opens the browser's file chooser. Resolves to null if the user cancels. */
export async function pickImage(): Promise<PickedImage | null> {
	const { assets } = await getDocumentAsync({
		type: ["image/jpeg", "image/png", "image/webp", "image/gif"],
		base64: false,
	});
	const { uri, file } = assets?.[0] ?? {};
	if (!uri || !file) return null;
	return {
		uri,
		mimeType: file.type,
		sizeBytes: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
		release: () => URL.revokeObjectURL(uri),
	};
}
