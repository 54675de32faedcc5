import { hash } from "node:crypto";
import type {
	DownloadDirectory,
	DownloadStorage,
	TransferRequest,
} from "@cratewell/state/downloads/download-storage";

/** Download storage whose files outlive the app. Transfers are real HTTP requests. */
export function createMemoryDownloadStorage() {
	const filesByUserId = new Map<string, Map<string, Buffer>>();

	function getFiles(userId: string) {
		const files = filesByUserId.get(userId) ?? new Map<string, Buffer>();
		filesByUserId.set(userId, files);
		return files;
	}

	function openDirectory(userId: string): DownloadDirectory {
		const files = getFiles(userId);
		const readFile = (fileName: string) =>
			files.get(fileName) ?? Buffer.alloc(0);
		const getAvailableBytes = () =>
			[...files.values()].reduce(
				(rest, { length }) => rest - length,
				storage.capacityBytes,
			);
		return {
			listFileNames: async () => [...files.keys()],
			getFileSize: async (fileName) => readFile(fileName).length,
			getAvailableBytes: async () => getAvailableBytes(),
			async transferFile(request) {
				const { url, fileName, offset, signal } = request;
				const isAudio = url.includes("/api/audio/");
				if (isAudio) storage.audioTransfers.push(request);
				const response = await fetch(url, {
					signal,
					headers: offset > 0 ? { range: `bytes=${offset}-` } : {},
				});
				if (!response.ok)
					throw new Error(
						`Unexpected HTTP status ${response.status}`,
					);
				const body = Buffer.from(await response.arrayBuffer());
				const received = isAudio
					? await storage.receiveAudio(body, request)
					: body;
				signal.throwIfAborted();
				files.set(
					fileName,
					Buffer.concat([readFile(fileName), received]),
				);
				request.onProgress?.(offset + received.length);
				if (received.length < body.length)
					throw new Error("The connection was cut");
			},
			hashFile: async (fileName) => hash("sha256", readFile(fileName)),
			async openFile(fileName) {
				storage.openedFileNames.push(fileName);
				return files.has(fileName)
					? { uri: `file:///${fileName}`, release() {} }
					: null;
			},
			deleteFile: async (fileName) => void files.delete(fileName),
		};
	}

	const storage = {
		capacityBytes: Number.POSITIVE_INFINITY,
		audioTransfers: [] as TransferRequest[],
		openedFileNames: [] as string[],
		/** Replace it to delay, corrupt or cut a response. A shorter result fails the transfer after it is written. */
		receiveAudio: (
			body: Buffer,
			_request: TransferRequest,
		): Buffer | Promise<Buffer> => body,
		getFiles,
		openDirectory,
		eraseAccountFiles: async (userId: string) => getFiles(userId).clear(),
	};
	return storage satisfies DownloadStorage;
}
