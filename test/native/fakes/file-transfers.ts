import { request as sendRequest } from "node:http";
import axios from "axios";
import { type File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { fileSystemModule } from "./file-system";

const http = axios.create({ validateStatus: null });
const activeControllers = new Set<AbortController>();
let pendingCut: { byteCount: number; urlPattern: RegExp } | null = null;

/** Returns the byte count at which the connection to `url` is cut. */
function takeCutOffset(url: string): number {
	if (!pendingCut?.urlPattern.test(url)) return Number.POSITIVE_INFINITY;
	const { byteCount } = pendingCut;
	pendingCut = null;
	return byteCount;
}

class NetworkTask extends globalThis.expo.EventEmitter {
	protected readonly controller = new AbortController();

	constructor() {
		super();
		activeControllers.add(this.controller);
	}

	cancel() {
		this.controller.abort();
	}

	release() {
		activeControllers.delete(this.controller);
	}
}

/** Resolves on any HTTP status. */
class UploadTask extends NetworkTask {
	async start(url: string, file: File, { httpMethod, headers }) {
		const bytes = Buffer.from(file.bytesSync());
		const cutOffset = takeCutOffset(url);
		transfers.log.push({ method: httpMethod, url, headers });
		const bytesSent = Math.min(bytes.length, cutOffset);
		this.emit("progress", { bytesSent, totalBytes: bytes.length });
		if (bytesSent < bytes.length) {
			await sendTruncatedBody(url, httpMethod, headers, bytes, bytesSent);
			throw new Error("The network connection was lost.");
		}
		const response = await http.request({
			url,
			method: httpMethod,
			headers,
			data: bytes,
			responseType: "text",
			signal: this.controller.signal,
		});
		return {
			status: response.status,
			headers: { ...response.headers },
			body: response.data,
		};
	}
}

/** Announces all of `bytes`, sends the first `bytesSent`, then closes the connection. */
function sendTruncatedBody(url, method, headers, bytes, bytesSent) {
	return new Promise((resolve) => {
		const request = sendRequest(url, {
			method,
			headers: { ...headers, "Content-Length": bytes.length },
		});
		request.on("error", resolve).on("close", resolve);
		request.write(bytes.subarray(0, bytesSent), () => request.socket.end());
	});
}

/** Rejects on an HTTP error. Android writes in place and leaves a partial file; iOS leaves none. */
class DownloadTask extends NetworkTask {
	start(url: string, file: File) {
		return this.downloadFile(url, file, 0);
	}

	async resume(url: string, file: File, resumeData: string) {
		if (Platform.OS === "ios")
			throw new Error("resumeData must come from URLSession");
		return this.downloadFile(url, file, Number(resumeData));
	}

	private async downloadFile(url: string, file: File, offset: number) {
		const headers = offset > 0 ? { Range: `bytes=${offset}-` } : {};
		const cutOffset = takeCutOffset(url);
		transfers.log.push({ method: "GET", url, headers });
		const { status, data } = await http.get(url, {
			headers,
			responseType: "arraybuffer",
			signal: this.controller.signal,
		});
		if (status >= 300)
			throw new Error(`Unable to download a file: HTTP ${status}`);
		const startOffset = status === 206 ? offset : 0;
		const bytes = data.subarray(
			0,
			Math.min(cutOffset, Paths.availableDiskSpace),
		);
		const isComplete = bytes.length === data.length;
		if (isComplete || Platform.OS === "android")
			file.write(bytes, { append: startOffset > 0 });
		this.emit("progress", {
			bytesWritten: startOffset + bytes.length,
			totalBytes: startOffset + data.length,
		});
		// A full disk and a cut connection give the same error.
		if (!isComplete) throw new Error("Unable to download a file");
		return file.uri;
	}
}

fileSystemModule.FileSystemUploadTask = UploadTask;
fileSystemModule.FileSystemDownloadTask = DownloadTask;

export const transfers = {
	log: [] as { method: string; url: string; headers: object }[],
	/** Cuts the next upload or download whose URL matches, after `byteCount` bytes. */
	cutNextTransfer(byteCount: number, urlPattern = /./) {
		pendingCut = { byteCount, urlPattern };
	},
	abortAll() {
		for (const controller of activeControllers) controller.abort();
		activeControllers.clear();
	},
	reset() {
		transfers.log = [];
		pendingCut = null;
	},
};
