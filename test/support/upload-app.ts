import { createHash, randomUUID } from "node:crypto";
import { basename, dirname } from "node:path/posix";
import { UploadEngine } from "@cratewell/state/uploads/upload-engine";
import {
	getFilePath,
	type UploadState,
} from "@cratewell/state/uploads/upload-job";
import type {
	PickedFile,
	SendRequest,
	SendResponse,
	UploadPlatform,
} from "@cratewell/state/uploads/upload-platform";
import { expect, vi } from "vitest";
import { type createLibraryDevice, launchLibrary } from "./library-app";
import { sendPart } from "./uploads";

type Disk = Record<string, Buffer<ArrayBuffer> | string>;

interface Put extends SendRequest {
	/** Sends the bytes up to `endOffset`, by default all, to the server. */
	forward(endOffset?: number): Promise<SendResponse>;
}

/** Holds a PUT open until the engine aborts it. */
export function stallPut({ signal }: Put): Promise<never> {
	return new Promise((_resolve, reject) => {
		signal.throwIfAborted();
		signal.addEventListener("abort", () => reject(signal.reason));
	});
}

/** Files in memory. Two launches that share one can reopen its files, as on iOS. */
export function createMemoryFiles() {
	const retained = new Map<string, Buffer<ArrayBuffer>>();
	async function readBytes(localUri: string) {
		const content = retained.get(localUri);
		if (!content) throw new Error(`No file is retained as ${localUri}`);
		return content;
	}
	function pickFiles(disk: Disk): PickedFile[] {
		return Object.entries(disk).map(([path, content]) => ({
			fileName: basename(path),
			folder: path.includes("/") ? dirname(path) : null,
			sizeBytes: Buffer.byteLength(content),
			modifiedAtMs: 0,
			async retainFile() {
				const localUri = randomUUID();
				retained.set(localUri, Buffer.from(content));
				return localUri;
			},
		}));
	}
	const platform: UploadPlatform = {
		maxTransferCount: 3,
		readBytes,
		hasFile: (localUri) => retained.has(localUri),
		releaseFile: (localUri) => retained.delete(localUri),
		eraseAccountFiles: async () => retained.clear(),
		directoryRegistry: null,
		hashFile: async (localUri) =>
			createHash("sha256")
				.update(await readBytes(localUri))
				.digest("hex"),
		async sendFile(request) {
			const content = await readBytes(request.localUri);
			async function forward(endOffset?: number) {
				const { status, body } = await sendPart(
					request.url,
					content,
					request.offset,
					endOffset,
				);
				return { status, body: JSON.stringify(body) };
			}
			files.putOffsets.push(request.offset);
			return files.handlePut({ ...request, forward });
		},
	};
	const files = {
		platform,
		retained,
		pickFiles,
		/** The offset of each PUT so far. */
		putOffsets: [] as number[],
		handlePut: (put: Put) => put.forward(),
	};
	return files;
}

/** Launches the upload engine, or opens one more tab. It stops with the test. */
export async function launchUploads(
	device: ReturnType<typeof createLibraryDevice>,
	files = createMemoryFiles(),
) {
	const app = await launchLibrary(device);
	const uploads = new UploadEngine(app.context, app.library, files.platform);
	const listJobs = () => app.store.get(uploads.queueAtom)?.jobs ?? [];
	return {
		...app,
		files,
		uploads,
		listJobs,
		getJob: (path: string) =>
			listJobs().findLast((job) => getFilePath(job) === path),
		addFiles: (disk: Disk) => uploads.addFiles(files.pickFiles(disk)),
		waitForStates: (expected: Record<string, UploadState>) =>
			vi.waitFor(
				() =>
					expect(
						Object.fromEntries(
							listJobs().map((job) => [
								getFilePath(job),
								job.state,
							]),
						),
					).toMatchObject(expected),
				// The server's first job also starts its parser, which is slow on a loaded machine.
				{ timeout: 50_000, interval: 20 },
			),
	};
}
