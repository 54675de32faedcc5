import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import type { JobStore } from "./job-store";
import { createQueuedChange, type UploadJob } from "./upload-job";
import type { UploadPlatform } from "./upload-platform";

/** What the parts of the upload engine share. */
export interface UploadContext extends AccountContext {
	library: LibraryEngine;
	files: UploadPlatform;
	jobs: JobStore;
}

/** Puts `job` in line to run in this instance, or asks for its file if this instance cannot read it. */
export function requeueJob(
	{ files, jobs }: UploadContext,
	{ id, kind, localUri }: UploadJob,
): void {
	const isReadable = localUri !== undefined && files.hasFile(localUri);
	jobs.updateJob(id, {
		...createQueuedChange(kind),
		...(!isReadable && { state: "needsFile" }),
		instanceId: jobs.instanceId,
	});
}
