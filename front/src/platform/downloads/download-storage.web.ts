import type {
	DownloadDirectory,
	DownloadStorage,
} from "@cratewell/state/downloads/download-storage";
import { hashBlob } from "../hashing/hash-blob";
import { fetchToFile } from "./fetch-to-file";

/** A private window of Firefox has no file system, and says so with a SecurityError. */
const MISSING_ENTRY_ERRORS = ["NotFoundError", "SecurityError"];
/** A frozen tab never releases its lock. An erasure that times out is retried at the next launch. */
const ERASURE_LOCK_TIMEOUT_MS = 10_000;

function ignoreMissingEntry(error: unknown): null {
	if (
		error instanceof DOMException &&
		MISSING_ENTRY_ERRORS.includes(error.name)
	)
		return null;
	throw error;
}

function getDirectoryName(userId: string): string {
	return `downloads-${userId}`;
}

/** Keeps the files in the origin private file system. */
function openDirectory(userId: string): DownloadDirectory {
	let hasRequestedPersistence = false;
	/** Saves two round trips to the browser process for each file that is read. */
	let lastHandle: FileSystemDirectoryHandle | undefined;

	async function getDirectoryHandle(create = false) {
		const root = await navigator.storage.getDirectory();
		lastHandle = await root.getDirectoryHandle(getDirectoryName(userId), {
			create,
		});
		return lastHandle;
	}

	/** Never uses `lastHandle`, because the browser may have evicted the directory. */
	async function createFile(fileName: string) {
		const directory = await getDirectoryHandle(true);
		return directory.getFileHandle(fileName, { create: true });
	}

	async function readFile(fileName: string) {
		const directory = lastHandle ?? (await getDirectoryHandle());
		return (await directory.getFileHandle(fileName)).getFile();
	}

	return {
		async listFileNames() {
			const directory =
				await getDirectoryHandle().catch(ignoreMissingEntry);
			return directory ? Array.fromAsync(directory.keys()) : [];
		},
		getFileSize: async (fileName) =>
			(await readFile(fileName).catch(ignoreMissingEntry))?.size ?? 0,
		async getAvailableBytes() {
			const { quota = Number.POSITIVE_INFINITY, usage = 0 } =
				await navigator.storage.estimate();
			return quota - usage;
		},
		async transferFile(request) {
			// Not awaited: Firefox asks the user.
			if (!hasRequestedPersistence) navigator.storage.persist();
			hasRequestedPersistence = true;
			await navigator.locks.request(
				getDirectoryName(userId),
				{ mode: "shared" },
				() => fetchToFile(request, () => createFile(request.fileName)),
			);
		},
		hashFile: async (fileName) => hashBlob(await readFile(fileName)),
		async openFile(fileName) {
			const file = await readFile(fileName).catch(ignoreMissingEntry);
			if (!file) return null;
			const uri = URL.createObjectURL(file);
			return { uri, release: () => URL.revokeObjectURL(uri) };
		},
		async deleteFile(fileName) {
			await getDirectoryHandle()
				.then((directory) => directory.removeEntry(fileName))
				.catch(ignoreMissingEntry);
		},
	};
}

export const downloadStorage: DownloadStorage = {
	openDirectory,
	async eraseAccountFiles(userId) {
		const name = getDirectoryName(userId);
		const signal = AbortSignal.timeout(ERASURE_LOCK_TIMEOUT_MS);
		// A file cannot be deleted until the aborted transfers of every tab have closed it.
		await navigator.locks
			.request(name, { signal }, async () => {
				const root = await navigator.storage.getDirectory();
				await root.removeEntry(name, { recursive: true });
			})
			.catch(ignoreMissingEntry);
	},
};
