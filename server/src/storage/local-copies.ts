import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { subDays } from "date-fns/subDays";

const NAME_PREFIX = "cratewell-object-";

/** Keeps `content` in a temporary file while `readFile` runs. */
export async function withLocalCopy<Result>(
	content: Readable,
	readFile: (path: string) => Promise<Result>,
): Promise<Result> {
	const path = join(tmpdir(), `${NAME_PREFIX}${randomUUID()}`);
	try {
		await pipeline(content, createWriteStream(path, { mode: 0o600 }));
		return await readFile(path);
	} finally {
		await rm(path, { force: true });
	}
}

/** Deletes the copies that killed processes left, and passes over those of other system users. */
export async function deleteAbandonedCopies(): Promise<void> {
	const paths = (await readdir(tmpdir()))
		.filter((name) => name.startsWith(NAME_PREFIX))
		.map((name) => join(tmpdir(), name));
	await Promise.allSettled(
		paths.map(async (path) => {
			if ((await stat(path)).mtime < subDays(Date.now(), 1))
				await rm(path);
		}),
	);
}
