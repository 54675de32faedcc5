import { basename, dirname } from "node:path";
import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import {
	ApiException,
	RecordNotFoundException,
} from "../exceptions/api.exception";

const READ_BUFFER_BYTES = 256 * 1024;

/** Answers with the file at `path`, honouring Range and conditional headers. */
export async function sendFile(
	reply: FastifyReply,
	path: string,
	headers: Record<string, string>,
): Promise<void> {
	const result = await send(reply.request.raw, basename(path), {
		root: dirname(path),
		cacheControl: false,
		contentType: false,
		highWaterMark: READ_BUFFER_BYTES,
	});
	if (result.statusCode === 404) throw new RecordNotFoundException("File");
	if (result.statusCode === 416) {
		reply.header("content-range", result.headers["Content-Range"]);
		throw new ApiException(
			"range_not_satisfiable",
			"The range starts after the end of the file",
		);
	}
	if (result.type === "error") throw result.metadata.error;
	await reply
		.status(result.statusCode)
		.headers(result.headers)
		.headers(headers)
		.send(result.stream);
}
