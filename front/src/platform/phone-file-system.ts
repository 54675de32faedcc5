import type { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

/** react-native-blob-util takes plain paths and `content://` URIs, and does not decode a `file://` URI. */
export function convertToBlobUtilPath(uri: string): string {
	return uri.startsWith("file://")
		? decodeURIComponent(uri.slice("file://".length))
		: uri;
}

/** Creates `directory` if it is missing, and excludes it from iCloud backups. */
export async function createLocalOnlyDirectory(
	directory: Directory,
): Promise<void> {
	if (directory.exists) return;
	directory.create({ intermediates: true });
	if (Platform.OS === "ios")
		await BlobUtil.ios.excludeFromBackupKey(
			convertToBlobUtilPath(directory.uri),
		);
}

export function deleteIfPresent(entry: Directory | File): void {
	if (entry.exists) entry.delete();
}
