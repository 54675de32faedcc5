import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import {
	createPickedFile,
	createPickedFiles,
	FILES_PER_TURN,
} from "./browser-files";

function isDirectoryEntry(
	entry: FileSystemEntry | null,
): entry is FileSystemDirectoryEntry {
	return Boolean(entry?.isDirectory);
}

async function listChildren(
	directory: FileSystemDirectoryEntry,
): Promise<FileSystemEntry[]> {
	const reader = directory.createReader();
	const children: FileSystemEntry[] = [];
	while (true) {
		const page = await new Promise<FileSystemEntry[]>((resolve, reject) =>
			reader.readEntries(resolve, reject),
		);
		if (page.length === 0) return children;
		children.push(...page);
	}
}

async function readFile(entry: FileSystemFileEntry): Promise<PickedFile> {
	const file = await new Promise<File | null>((resolve) =>
		entry.file(resolve, () => resolve(null)),
	);
	return createPickedFile(entry.fullPath, file);
}

/** Keeps few requests in flight, because Chromium handles all the replies that are waiting in one task. */
async function readDirectories(
	directories: FileSystemDirectoryEntry[],
): Promise<PickedFile[]> {
	const files: PickedFile[] = [];
	const unreadEntries: FileSystemEntry[] = [...directories];
	async function readEntry(entry: FileSystemEntry): Promise<void> {
		if (!isDirectoryEntry(entry)) {
			files.push(await readFile(entry as FileSystemFileEntry));
			return;
		}
		try {
			for (const child of await listChildren(entry))
				unreadEntries.push(child);
		} catch {
			files.push({
				...createPickedFile(entry.fullPath, null),
				isUnreadableDirectory: true,
			});
		}
	}
	while (unreadEntries.length > 0)
		await Promise.all(unreadEntries.splice(-FILES_PER_TURN).map(readEntry));
	return files;
}

/**
 * Lists the dropped files and the contents of dropped directories. Call it during the drop event.
 * Rejects if the drop holds only directories that cannot be listed.
 *
 * It uses the Entries API, because Chromium's directory handles silently leave out names such as
 * "Why?.mp3" and "R.E.M.".
 */
export async function readDrop({ items }: DataTransfer): Promise<PickedFile[]> {
	const directories: FileSystemDirectoryEntry[] = [];
	const files: File[] = [];
	for (const item of items) {
		const entry = item.webkitGetAsEntry();
		const file = item.getAsFile();
		if (isDirectoryEntry(entry)) directories.push(entry);
		else if (file) files.push(file);
	}
	const pickedFiles = [
		...(await createPickedFiles(files)),
		...(await readDirectories(directories)),
	];
	if (
		pickedFiles.length > 0 &&
		pickedFiles.every((file) => file.isUnreadableDirectory)
	)
		throw new Error("The browser cannot list the dropped directories");
	return pickedFiles;
}
