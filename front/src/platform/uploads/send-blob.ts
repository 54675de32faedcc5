import { BYTES_PER_MB } from "@cratewell/models/limits";
import type {
	SendRequest,
	SendResponse,
} from "@cratewell/state/uploads/upload-platform";

/** A dead connection can stay open for many minutes. */
const STALL_TIMEOUT_MS = 60_000;
/** After the last byte, the server may still have to join and hash the file's parts. */
const RESPONSE_TIMEOUT_MS_PER_MB = 300;

/** For browsers. Uses XMLHttpRequest, because fetch reports no upload progress. The browser streams the slice from disk. */
export function sendBlob(
	blob: Blob,
	request: Omit<SendRequest, "localUri">,
): Promise<SendResponse> {
	const { url, headers, offset, signal, onProgress } = request;
	const responseTimeoutMs =
		STALL_TIMEOUT_MS +
		(request.sizeBytes / BYTES_PER_MB) * RESPONSE_TIMEOUT_MS_PER_MB;
	const xhr = new XMLHttpRequest();
	const abortRequest = () => xhr.abort();
	let timer: ReturnType<typeof setTimeout> | undefined;
	function restartTimer(timeoutMs: number) {
		clearTimeout(timer);
		timer = setTimeout(abortRequest, timeoutMs);
	}
	return new Promise((resolve, reject) => {
		signal.throwIfAborted();
		xhr.upload.onprogress = ({ loaded, total }) => {
			restartTimer(loaded < total ? STALL_TIMEOUT_MS : responseTimeoutMs);
			onProgress(loaded);
		};
		xhr.onloadend = () => {
			clearTimeout(timer);
			signal.removeEventListener("abort", abortRequest);
			if (xhr.status === 0) reject(new Error("The PUT got no response"));
			else resolve({ status: xhr.status, body: xhr.responseText });
		};
		xhr.open("PUT", url);
		for (const [name, value] of Object.entries(headers))
			xhr.setRequestHeader(name, value);
		xhr.send(blob.slice(offset));
		signal.addEventListener("abort", abortRequest);
		restartTimer(STALL_TIMEOUT_MS);
	});
}
