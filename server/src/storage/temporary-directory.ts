import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { subHours } from "date-fns/subHours";

const NAME_PREFIX = "cratewell-job-";
/** Longer than the time limits of a job add up to. */
const ABANDONED_AFTER_HOURS = 3;

export async function withTemporaryDirectory<Result>(
	work: (directory: string) => Promise<Result>,
): Promise<Result> {
	const directory = await mkdtemp(join(tmpdir(), NAME_PREFIX));
	try {
		return await work(directory);
	} finally {
		await rm(directory, { recursive: true, force: true });
	}
}

/** Deletes the directories that killed processes left. Ignores those of other system users. */
export async function deleteAbandonedDirectories(): Promise<void> {
	const cutoff = subHours(Date.now(), ABANDONED_AFTER_HOURS);
	const paths = (await readdir(tmpdir()))
		.filter((name) => name.startsWith(NAME_PREFIX))
		.map((name) => join(tmpdir(), name));
	await Promise.allSettled(
		paths.map(async (path) => {
			if ((await stat(path)).mtime < cutoff)
				await rm(path, { recursive: true });
		}),
	);
}
