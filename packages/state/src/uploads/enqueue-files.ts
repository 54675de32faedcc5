import { compareText } from "@cratewell/models/compare";
import { waitForDelay } from "../store";
import { splitIntoBatches } from "../sync/split-into-batches";
import { findFileRefusal, getFileKind } from "./classify-files";
import { createJobFinder, isUnchanged } from "./find-existing-job";
import type { UploadContext } from "./upload-context";
import {
	createQueuedChange,
	getFilePath,
	needsUser,
	type UploadJob,
} from "./upload-job";
import type { PickedFile } from "./upload-platform";

/** The UI thread gets a turn after this many files. */
const FILES_PER_TURN = 250;

const UNREADABLE = { state: "failed", reason: "unreadableFile" } as const;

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
	if (file.isUnreadableDirectory) return { ...fields, ...UNREADABLE };
	const refusal = findFileRefusal(file, isIncidental);
	if (refusal) return { ...fields, ...refusal };
	try {
		const localUri = await file.retainFile(userId);
		return { ...fields, ...createQueuedChange(kind), localUri };
	} catch {
		return { ...fields, ...UNREADABLE };
	}
}

/** Audio goes first, so that each sidecar finds the job that it waits for. */
function sortFiles(files: readonly PickedFile[]): PickedFile[] {
	return files
		.map((file) => ({
			file,
			path: getFilePath(file),
			rank: getFileKind(file) === "audio" ? 0 : 1,
		}))
		.sort(
			(left, right) =>
				left.rank - right.rank || compareText(left.path, right.path),
		)
		.map(({ file }) => file);
}

/** Adds a job for each file, or hands the file to the job that it already has. */
export async function enqueueFiles(
	context: UploadContext,
	pickedFiles: readonly PickedFile[],
	{ isAutomatic }: Pick<UploadJob, "isAutomatic">,
): Promise<void> {
	const { jobs, platform, signal } = context;
	const selectionId = platform.createId();
	const findExistingJob = createJobFinder(jobs);
	const hasUsableFile = pickedFiles.some(
		(file) => getFileKind(file) !== "other",
	);
	let sequence = jobs.listJobs().pop()?.sequence ?? 0;

	async function enqueueFile(file: PickedFile): Promise<void> {
		const job = findExistingJob(file);
		if (job && !needsUser(job)) return;
		const isIncidental = hasUsableFile || file.folder !== null;
		const fields = await admitFile(context, file, isIncidental);
		if (job) {
			const keepsHash = job.state !== "failed" && isUnchanged(job, file);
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

	const batches = splitIntoBatches(sortFiles(pickedFiles), FILES_PER_TURN);
	for (const [index, batch] of batches.entries()) {
		if (index > 0) await waitForDelay(0, signal);
		for (const file of batch) if (!signal.aborted) await enqueueFile(file);
	}
	await jobs.saveChanges();
}
