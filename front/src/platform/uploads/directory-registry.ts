/// <reference types="wicg-file-system-access" />
import type {
	DirectoryRegistry,
	PickedFile,
} from "@cratewell/state/uploads/upload-platform";
import { openKeyValueStore } from "../key-value-store";
import { createPickedFile } from "./browser-files";

/** Directory handles by user id. IndexedDB stores a handle as a reference. */
const handleStore = openKeyValueStore("watched-directories");

async function listFiles(
	directory: FileSystemDirectoryHandle,
	directoryPath: string,
	includesPath: (path: string) => boolean,
): Promise<PickedFile[]> {
	const reads: Promise<PickedFile[]>[] = [];
	async function readChild(child: FileSystemHandleUnion, path: string) {
		if (child.kind === "directory")
			return listFiles(child, path, includesPath);
		return includesPath(path)
			? [createPickedFile(path, await child.getFile())]
			: [];
	}
	// A child that is locked or moves during the scan is left for the next scan.
	for await (const child of directory.values())
		reads.push(
			readChild(child, `${directoryPath}/${child.name}`).catch(() => []),
		);
	return (await Promise.all(reads)).flat();
}

const registry: DirectoryRegistry = {
	async chooseDirectory(userId) {
		try {
			const handle = await showDirectoryPicker({ startIn: "music" });
			await handleStore.writeEntries([[userId, handle]]);
			return true;
		} catch (error) {
			if (error instanceof DOMException && error.name === "AbortError")
				return false;
			throw error;
		}
	},
	async loadDirectory(userId) {
		const handle =
			await handleStore.readValue<FileSystemDirectoryHandle>(userId);
		if (!handle) return null;
		return {
			name: handle.name,
			hasPermission: async () =>
				(await handle.queryPermission()) === "granted",
			requestPermission: async () =>
				void (await handle.requestPermission()),
			listFiles: (includesPath) =>
				listFiles(handle, handle.name, includesPath),
		};
	},
	deleteDirectory: (userId) =>
		handleStore.writeEntries([[userId, undefined]]),
};

/** Only Chromium browsers can keep access to a directory. */
export const directoryRegistry =
	"showDirectoryPicker" in globalThis ? registry : null;
