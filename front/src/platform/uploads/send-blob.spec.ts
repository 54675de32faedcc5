import { BYTES_PER_GB, BYTES_PER_MB } from "@cratewell/models/limits";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { sendBlob } from "./send-blob";

let request: SilentRequest;

/** An XMLHttpRequest that never gets a response. */
class SilentRequest {
	upload = {};
	open = vi.fn();
	send = vi.fn();
	abort = vi.fn();

	constructor() {
		request = this;
	}
}

beforeEach(() => {
	vi.useFakeTimers();
	vi.stubGlobal("XMLHttpRequest", SilentRequest);
});

afterEach(() => {
	vi.useRealTimers();
	vi.unstubAllGlobals();
});

/** Returns the time from the last progress event until the request is aborted. */
function measureTimeoutSeconds(sentBytes: number, sizeBytes: number): number {
	sendBlob(new Blob(), {
		url: "/upload",
		headers: {},
		offset: 0,
		sizeBytes,
		signal: new AbortController().signal,
		onProgress() {},
	});
	request.upload.onprogress({ loaded: sentBytes, total: sizeBytes });
	const startMs = Date.now();
	vi.advanceTimersToNextTimer();
	expect(request.abort).toHaveBeenCalledOnce();
	return Math.round((Date.now() - startMs) / 1_000);
}

it("aborts a request that sends nothing for a minute", () => {
	expect(measureTimeoutSeconds(BYTES_PER_GB, 2 * BYTES_PER_GB)).toBe(60);
});

it.each([
	[60, BYTES_PER_MB],
	[660, 2 * BYTES_PER_GB],
])(
	"waits %i s for the response to a file of %i bytes",
	(expectedSeconds, sizeBytes) => {
		expect(measureTimeoutSeconds(sizeBytes, sizeBytes)).toBe(
			expectedSeconds,
		);
	},
);
