import { dirname, join } from "node:path";
import { Directory, type File, Paths } from "expo-file-system";

const DEFAULT_CAPACITY_BYTES = 64e9;

/** The in-memory native module that expo-file-system ships for Jest. The package does not export it. */
export const fileSystemModule = require(
	join(dirname(require.resolve("expo-file-system")), "ExpoFileSystem"),
).default;

let capacityBytes = DEFAULT_CAPACITY_BYTES;

function getUsedBytes(): number {
	return Paths.document.size + Paths.cache.size;
}

function listFiles(directory: Directory): File[] {
	return directory
		.list()
		.flatMap((entry) =>
			entry instanceof Directory ? listFiles(entry) : entry,
		);
}

Object.defineProperty(fileSystemModule, "availableDiskSpace", {
	get: () => Math.max(capacityBytes - getUsedBytes(), 0),
});

export const fileSystem = {
	/** Later writes and deletions change the free space from this value. */
	setAvailableBytes(availableBytes: number) {
		capacityBytes = getUsedBytes() + availableBytes;
	},
	/** Lists the files of the app's document and cache directories. */
	listFiles: () => [...listFiles(Paths.document), ...listFiles(Paths.cache)],
	reset() {
		capacityBytes = DEFAULT_CAPACITY_BYTES;
		for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
			entry.delete();
	},
};
