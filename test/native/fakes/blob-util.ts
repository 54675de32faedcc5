import { createHash } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** The library takes plain paths, and `content://` URIs on Android. */
function convertToUri(path: string): string {
	if (path.startsWith("/")) return `file://${encodeURI(path)}`;
	if (Platform.OS === "android" && path.startsWith("content://")) return path;
	throw new Error(`No such file '${path}'`);
}

export const blobUtilModule = {
	fs: {
		hash: async (path: string, algorithm: string) =>
			createHash(algorithm)
				.update(new File(convertToUri(path)).bytesSync())
				.digest("hex"),
		ls: async (path: string) =>
			new Directory(convertToUri(path)).list().map(({ name }) => name),
		async slice(
			source: string,
			target: string,
			start: number,
			end: number,
		) {
			const bytes = new File(convertToUri(source))
				.bytesSync()
				.subarray(start, end);
			if (bytes.length > Paths.availableDiskSpace)
				throw new Error("No space left on device");
			new File(convertToUri(target)).write(bytes);
			return target;
		},
	},
	ios: {
		excludeFromBackupKey: jest.fn(async (path: string) => {
			if (!Paths.info(convertToUri(path)).exists)
				throw new Error(`No such file '${path}'`);
		}),
	},
};
