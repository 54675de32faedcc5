import { splitIntoBatches } from "@cratewell/state/sync/split-into-batches";
import type { PickedFile } from "@cratewell/state/uploads/upload-platform";

/** Opening a file or reading its size waits for the disk, so the UI thread gets a turn after this many. */
export const FILES_PER_TURN = 50;

/**
 * The files that this tab can read, by `localUri`. A File is only a reference to the disk, but
 * storing it in IndexedDB would copy its bytes, so these do not outlive the tab.
 */
export const retainedFiles = new Map<string, File>();

/** `file` is null if the browser could list `path` but not open it. */
export function createPickedFile(path: string, file: File | null): PickedFile {
	const segments = path.split("/").filter(Boolean);
	return {
		fileName: segments.pop() ?? path,
		folder: segments.join("/") || null,
		// Zero would report the file as empty.
		sizeBytes: file?.size ?? 1,
		modifiedAtMs: file?.lastModified ?? 0,
		async retainFile() {
			if (!file) throw new Error("The browser cannot open the file");
			const localUri = crypto.randomUUID();
			retainedFiles.set(localUri, file);
			return localUri;
		},
	};
}

export async function createPickedFiles(
	files: readonly File[],
): Promise<PickedFile[]> {
	const pickedFiles: PickedFile[] = [];
	for (const batch of splitIntoBatches(files, FILES_PER_TURN)) {
		if (pickedFiles.length > 0)
			await new Promise((resolve) => setTimeout(resolve));
		for (const file of batch)
			pickedFiles.push(
				createPickedFile(file.webkitRelativePath || file.name, file),
			);
	}
	return pickedFiles;
}
