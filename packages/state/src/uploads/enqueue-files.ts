import { compareText } from "@cratewell/models/compare";
import { groupBy } from "../group-by";
import { waitForDelay } from "../store";
import { splitIntoBatches } from "../sync/split-into-batches";
import { findFileRefusal, getFileKind } from "./classify-files";
import type { UploadContext } from "./upload-context";
import {
	createQueuedChange,
	getFilePath,
	isFinished,
	type UploadJob,
} from "./upload-job";
import type { FileDescription, PickedFile } from "./upload-platform";

/** The UI thread gets a turn after this many files. */
const FILES_PER_TURN = 250;

function getFileKey(file: FileDescription): string {
	return `${getFilePath(file)}:${file.sizeBytes}`;
}

async function admitFile(
	{ jobs, userId }: UploadContext,
	file: PickedFile,
	isIncidental: boolean,
) {
	const { fileName, folder, sizeBytes, modifiedAtMs } = file;
	const kind = getFileKind(file);
	const { instanceId } = jobs;
	const fields = {
		fileName,
		folder,
		sizeBytes,
		modifiedAtMs,
		kind,
		instanceId,
	};
	const refusal = findFileRefusal(file, isIncidental);
	if (refusal) return { ...fields, ...refusal };
	try {
		const localUri = await file.retainFile(userId);
		return { ...fields, ...createQueuedChange(kind), localUri };
	} catch {
		return {
			...fields,
			state: "failed",
			reason: "unreadableFile",
		} as const;
	}
}

/** True if picking `file` again continues `job` instead of adding another. */
function isSameFile(job: UploadJob, file: PickedFile): boolean {
	return isStalled(job) || job.modifiedAtMs === file.modifiedAtMs;
}

function isStalled({ state }: UploadJob): boolean {
	return state === "needsFile" || state === "failed" || state === "overQuota";
}

/** Adds a job for each file, or hands the file to the unfinished job that it already has. */
export async function enqueueFiles(
	context: UploadContext,
	pickedFiles: readonly PickedFile[],
	{ isAutomatic }: Pick<UploadJob, "isAutomatic">,
): Promise<void> {
	const { jobs, platform, signal } = context;
	const selectionId = platform.createId();
	const existingJobs = jobs.listJobs();
	const unfinishedJobs = groupBy(
		existingJobs.filter((job) => !isFinished(job)),
		getFileKey,
	);
	const hasUsableFile = pickedFiles.some(
		(file) => getFileKind(file) !== "other",
	);
	let sequence = existingJobs[existingJobs.length - 1]?.sequence ?? 0;

	async function enqueueFile(file: PickedFile, key: string): Promise<void> {
		const job = unfinishedJobs
			.get(key)
			?.map(({ id }) => jobs.getJob(id))
			.find((current) => current && isSameFile(current, file));
		if (job && !isStalled(job)) return;
		const isIncidental = hasUsableFile || file.folder !== null;
		const fields = await admitFile(context, file, isIncidental);
		if (job) {
			const isUnchanged = job.modifiedAtMs === file.modifiedAtMs;
			const keepsHash = isUnchanged && job.state !== "failed";
			const contentHash = keepsHash ? job.contentHash : undefined;
			return jobs.updateJob(job.id, { ...fields, contentHash });
		}
		sequence += 1;
		const id = platform.createId();
		jobs.addJob({
			...fields,
			id,
			selectionId,
			sequence,
			isAutomatic,
			sentBytes: 0,
		});
	}

	// Audio goes first, so that each sidecar finds the job that it waits for.
	const sortedFiles = pickedFiles
		.map((file) => ({
			file,
			key: getFileKey(file),
			isAudio: getFileKind(file) === "audio",
		}))
		.sort(
			(left, right) =>
				Number(right.isAudio) - Number(left.isAudio) ||
				compareText(left.key, right.key),
		);
	const batches = splitIntoBatches(sortedFiles, FILES_PER_TURN);
	for (const [index, batch] of batches.entries()) {
		if (index > 0) await waitForDelay(0, signal);
		for (const { file, key } of batch)
			if (!signal.aborted) await enqueueFile(file, key);
	}
	await jobs.saveChanges();
}
