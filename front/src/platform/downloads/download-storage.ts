import type {
	DownloadDirectory,
	DownloadStorage,
	TransferRequest,
} from "@cratewell/state/downloads/download-storage";
import {
	Directory,
	DownloadTask,
	type DownloadTaskOptions,
	File,
	Paths,
} from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { hashFile } from "../hashing/hash-file";
import {
	convertToBlobUtilPath,
	createLocalOnlyDirectory,
	deleteIfPresent,
} from "../phone-file-system";

function getAccountDirectory(userId: string): Directory {
	return new Directory(Paths.document, "downloads", userId);
}

function startTransfer(
	file: File,
	{ url, offset, signal, onProgress }: TransferRequest,
): Promise<unknown> {
	const options: DownloadTaskOptions = {
		signal,
		onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
	};
	// Only Android leaves a partial file, and its resume data is the byte offset.
	if (offset > 0 && Platform.OS === "android")
		return DownloadTask.fromSavable(
			{
				url,
				fileUri: file.uri,
				isDirectory: false,
				resumeData: String(offset),
			},
			options,
		).resumeAsync();
	deleteIfPresent(file);
	return File.createDownloadTask(url, file, options).downloadAsync();
}

function runTransfer(file: File, request: TransferRequest): Promise<unknown> {
	const { signal } = request;
	return new Promise((resolve, reject) => {
		// Android never settles a task that is cancelled between two reads.
		const handleAbort = () => reject(new Error("The transfer was aborted"));
		signal.addEventListener("abort", handleAbort);
		startTransfer(file, request)
			.then(resolve, reject)
			.finally(() => signal.removeEventListener("abort", handleAbort));
	});
}

function openDirectory(userId: string): DownloadDirectory {
	const directory = getAccountDirectory(userId);
	const directoryUri = directory.uri;
	const findFile = (fileName: string) => {
		const file = new File(directory, fileName);
		return file.exists ? file : null;
	};
	return {
		// Directory.list is synchronous, and creates a native object for each file.
		listFileNames: async () =>
			directory.exists
				? BlobUtil.fs.ls(convertToBlobUtilPath(directory.uri))
				: [],
		getFileSize: async (fileName) => findFile(fileName)?.size ?? 0,
		getAvailableBytes: async () => Paths.availableDiskSpace,
		async transferFile(request) {
			if (request.signal.aborted)
				throw new Error("The transfer was aborted");
			await createLocalOnlyDirectory(directory);
			await runTransfer(new File(directory, request.fileName), request);
		},
		hashFile: (fileName) => hashFile(new File(directory, fileName).uri),
		async openFile(fileName) {
			const file = findFile(fileName);
			return file && { uri: file.uri, release() {} };
		},
		// Each cover asks on every render, and a File is a native object.
		getFileUri: (fileName) => directoryUri + fileName,
		deleteFile: async (fileName) => findFile(fileName)?.delete(),
	};
}

export const downloadStorage: DownloadStorage = {
	openDirectory,
	async eraseAccountFiles(userId) {
		deleteIfPresent(getAccountDirectory(userId));
		await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
	},
};
