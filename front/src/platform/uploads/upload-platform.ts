import type {
	SendRequest,
	SendResponse,
	UploadPlatform,
} from "@cratewell/state/uploads/upload-platform";
import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { hashFile } from "../hashing/hash-file";
import { eraseCacheDirectories, getCacheDirectory } from "../phone-cache";
import { convertToBlobUtilPath, deleteIfPresent } from "../phone-file-system";
import {
	eraseAccountFiles,
	getFile,
	hasFile,
	releaseFile,
} from "./phone-files";

function uploadWholeFile(
	file: File,
	{ url, headers, signal, onProgress }: SendRequest,
): Promise<SendResponse> {
	const task = file.createUploadTask(url, {
		httpMethod: "PUT",
		sessionType: "background",
		headers,
		signal,
		onProgress: ({ bytesSent }) => onProgress(bytesSent),
	});
	return task.uploadAsync().finally(() => task.release());
}

async function sendFile(request: SendRequest): Promise<SendResponse> {
	const file = getFile(request.localUri);
	if (request.offset === 0) return uploadWholeFile(file, request);
	// An upload task cannot start at an offset, so the remaining bytes become a file of their own.
	const directory = getCacheDirectory("uploadRemainders");
	directory.create({ idempotent: true });
	const remainder = new File(directory, randomUUID());
	try {
		await BlobUtil.fs.slice(
			convertToBlobUtilPath(file.uri),
			convertToBlobUtilPath(remainder.uri),
			request.offset,
			request.sizeBytes,
		);
		return await uploadWholeFile(remainder, request);
	} finally {
		deleteIfPresent(remainder);
	}
}

export const uploadPlatform: UploadPlatform = {
	// iOS finishes the tasks that it was given before it suspended the app. The limit remains because each
	// resumed task needs a copy of its remaining bytes, and downloads queue in the same session.
	maxTransferCount: Platform.OS === "ios" ? 20 : 3,
	hasFile,
	hashFile: async (localUri) => hashFile(getFile(localUri).uri),
	readBytes: async (localUri) => getFile(localUri).bytes(),
	sendFile,
	releaseFile,
	async eraseAccountFiles(userId) {
		await eraseAccountFiles(userId);
		eraseCacheDirectories();
	},
	directoryRegistry: null,
};
