import { readFile } from "node:fs/promises";

/** Returns a process's peak resident memory in MB, or NaN on a system without /proc. */
export async function getPeakMemoryMb(
	pid: number | undefined,
): Promise<number> {
	const status = await readFile(`/proc/${pid}/status`, "utf8").catch(
		() => "",
	);
	const kibibytes = Number(/VmHWM:\s+(\d+)/.exec(status)?.[1]);
	return Math.round((kibibytes * 1024) / 1_000_000);
}
