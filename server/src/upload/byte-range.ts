import type { IncomingHttpHeaders } from "node:http";
import { InvalidRequestException } from "../exceptions/api.exception";
import { ContentMismatchException } from "./upload.exceptions";

const CONTENT_RANGE = /^bytes (\d+)-(\d+)\/(\d+)$/i;

export interface ByteRange {
	startOffset: number;
	/** Exclusive. */
	endOffset: number;
}

/** Without a header, the range is the whole file. */
export function parseContentRange(
	header: string | undefined,
	sizeBytes: number,
): ByteRange {
	if (!header) return { startOffset: 0, endOffset: sizeBytes };
	const [, first, last, total] = CONTENT_RANGE.exec(header) ?? [];
	const isOrdered =
		Number(first) <= Number(last) && Number(last) < Number(total);
	if (!isOrdered)
		throw new InvalidRequestException(
			"Content-Range",
			"Expected bytes FIRST-LAST/TOTAL, with FIRST <= LAST < TOTAL",
		);
	if (Number(total) !== sizeBytes) throw new ContentMismatchException("size");
	return { startOffset: Number(first), endOffset: Number(last) + 1 };
}

/** Returns the range of a file of `sizeBytes` that a PUT declares as its body. */
export function getBodyRange(
	headers: IncomingHttpHeaders,
	sizeBytes: number,
): ByteRange {
	const { "content-range": contentRange, "content-length": contentLength } =
		headers;
	const range = parseContentRange(contentRange, sizeBytes);
	if (
		contentLength &&
		Number(contentLength) !== range.endOffset - range.startOffset
	)
		throw new ContentMismatchException("size");
	return range;
}
