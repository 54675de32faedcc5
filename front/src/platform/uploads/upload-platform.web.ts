import type { UploadPlatform } from "@cratewell/state/uploads/upload-platform";
import { hashBlob } from "../hashing/hash-blob";
import { retainedFiles } from "./browser-files";
import { directoryRegistry } from "./directory-registry";
import { sendBlob } from "./send-blob";

function getFile(localUri: string): File {
	const file = retainedFiles.get(localUri);
	if (!file) throw new Error(`This tab does not hold the file ${localUri}`);
	return file;
}

export const uploadPlatform: UploadPlatform = {
	// A browser opens six connections to a host. Playback, sync and covers need the other three.
	maxTransferCount: 3,
	hasFile: (localUri) => retainedFiles.has(localUri),
	hashFile: async (localUri, signal) => hashBlob(getFile(localUri), signal),
	readBytes: async (localUri) =>
		new Uint8Array(await getFile(localUri).arrayBuffer()),
	sendFile: async (request) => sendBlob(getFile(request.localUri), request),
	releaseFile: (localUri) => retainedFiles.delete(localUri),
	async eraseAccountFiles(userId) {
		retainedFiles.clear();
		await directoryRegistry?.deleteDirectory(userId);
	},
	directoryRegistry,
};
