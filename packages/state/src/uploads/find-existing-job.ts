import { groupBy } from "../group-by";
import type { JobIndex } from "./job-index";
import {
	getFilePath,
	isFinished,
	needsUser,
	type UploadJob,
} from "./upload-job";
import type { FileDescription } from "./upload-platform";

function getFileKey({ fileName, sizeBytes }: FileDescription): string {
	return `${fileName}/${sizeBytes}`;
}

/** For a job and a file of equal name and size. */
export function isUnchanged(job: UploadJob, file: FileDescription): boolean {
	return job.folder === file.folder && job.modifiedAtMs === file.modifiedAtMs;
}

/** The user may pick a parent or a child of the first directory, so one path only has to end with the other. */
function sharesPathSuffix(job: UploadJob, file: FileDescription): boolean {
	const jobPath = `/${getFilePath(job)}`;
	const filePath = `/${getFilePath(file)}`;
	return jobPath.endsWith(filePath) || filePath.endsWith(jobPath);
}

/** Returns a function that finds the job which a picked file already has. */
export function createJobFinder(jobs: JobIndex) {
	// A directory that is picked again to resume also holds the files that had finished.
	const isResuming = jobs.hasJobsIn("needsFile");
	const jobsByKey = groupBy(
		jobs.listJobs().filter((job) => isResuming || !isFinished(job)),
		getFileKey,
	);
	return (file: FileDescription): UploadJob | undefined => {
		const candidates = (jobsByKey.get(getFileKey(file)) ?? []).flatMap(
			({ id }) => jobs.getJob(id) ?? [],
		);
		return (
			candidates.find(
				(job) => needsUser(job) && isUnchanged(job, file),
			) ??
			candidates.find((job) => isUnchanged(job, file)) ??
			candidates.find(
				(job) => needsUser(job) && sharesPathSuffix(job, file),
			)
		);
	};
}
