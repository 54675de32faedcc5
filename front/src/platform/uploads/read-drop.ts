import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import { createPickedFile } from "./browser-files";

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

async function readEntry(entry: FileSystemEntry): Promise<PickedFile[]> {
	if (entry.isDirectory) {
		const children = await listChildren(entry as FileSystemDirectoryEntry);
		return (await Promise.all(children.map(readEntry))).flat();
	}
	const file = await new Promise<File | null>((resolve) =>
		(entry as FileSystemFileEntry).file(resolve, () => resolve(null)),
	);
	return [createPickedFile(entry.fullPath, file)];
}

/**
 * Lists the dropped files and the contents of dropped directories. Call it during the drop event.
 *
 * It uses the Entries API, because Chromium's directory handles silently leave out names such as
 * "Why?.mp3" and "R.E.M.".
 */
export async function readDrop({ items }: DataTransfer): Promise<PickedFile[]> {
	const reads = Array.from(items, (item) => {
		const entry = item.webkitGetAsEntry();
		if (entry?.isDirectory) return readEntry(entry);
		const file = item.getAsFile();
		return file ? [createPickedFile(file.name, file)] : [];
	});
	return (await Promise.all(reads)).flat();
}
