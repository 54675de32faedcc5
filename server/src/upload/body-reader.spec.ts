import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { BodyReader } from "./body-reader";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createReader() {
	const body = new PassThrough();
	return {
		body,
		reader: new BodyReader(body, { startOffset: 0, endOffset: 1_000 }, 0),
	};
}

describe("BodyReader", () => {
	it("times out after a minute without data", async () => {
		const result = createReader()
			.reader.hasNextPart()
			.catch((error) => error);
		await vi.advanceTimersByTimeAsync(60_000);
		expect(await result).toMatchObject({ code: "request_timeout" });
	});

	it("ends a part after a minute of steady data", async () => {
		const { body, reader } = createReader();
		body.write("x");
		await reader.hasNextPart();
		const part = text(reader.readPart());
		setInterval(() => body.write("x"), 1_000);
		await vi.advanceTimersByTimeAsync(90_000);
		expect(await part).toHaveLength(60);
	});
});
