import { type FileHandle, open } from "node:fs/promises";
import type { IncomingMessage, OutgoingHttpHeaders } from "node:http";
import { basename, dirname } from "node:path";
import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import {
	ApiException,
	RecordNotFoundException,
} from "../exceptions/api.exception";
import { type ByteRange, parseContentRange } from "../upload/byte-range";
import { writeFileRange } from "./write-file-range";

/** Evaluates the Range and conditional headers. As HEAD, so that `send` opens no read stream. */
async function describeResponse(reply: FastifyReply, path: string) {
	const headRequest = { method: "HEAD", headers: reply.request.headers };
	const result = await send(headRequest as IncomingMessage, basename(path), {
		root: dirname(path),
		cacheControl: false,
		contentType: false,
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
	if (result.type === "directory") throw new RecordNotFoundException("File");
	return result;
}

async function sendRange(
	reply: FastifyReply,
	file: FileHandle,
	range: ByteRange,
): Promise<void> {
	try {
		// A hijacked reply skips the onSend hook that adds this header.
		reply.header(SERVER_TIME_HEADER, Date.now()).hijack();
		reply.raw.writeHead(
			reply.statusCode,
			reply.getHeaders() as OutgoingHttpHeaders,
		);
		await writeFileRange(reply.raw, file, range);
		reply.raw.end();
	} catch (err) {
		reply.log.error({ err }, "Sending a file failed");
		reply.raw.destroy();
	}
}

/** Answers with the file at `path`, honouring Range and conditional headers. */
export async function sendFile(
	reply: FastifyReply,
	path: string,
	extraHeaders: Record<string, string>,
): Promise<void> {
	const {
		statusCode,
		headers,
		metadata,
		stream: emptyBody,
	} = await describeResponse(reply, path);
	// Before the headers are set, so that an error response does not carry them.
	const file = await open(path);
	try {
		reply.status(statusCode).headers(headers).headers(extraHeaders);
		if (reply.request.method === "HEAD" || statusCode === 304) {
			await reply.send(emptyBody);
			return;
		}
		await sendRange(
			reply,
			file,
			parseContentRange(headers["Content-Range"], metadata.stat.size),
		);
	} finally {
		await file.close();
	}
}
