import { createHash } from "node:crypto";

/** Returns the SHA-256 of `chunks` in lower-case hex. */
export async function hashContent(
	chunks: AsyncIterable<Buffer>,
): Promise<string> {
	const hash = createHash("sha256");
	for await (const chunk of chunks) hash.update(chunk);
	return hash.digest("hex");
}
