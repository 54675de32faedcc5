import type { FileDescription } from "./upload-platform";

export type SidecarKind = "cover" | "cueSheet" | "lyrics" | "playlist";

export type UploadState =
	| "pending"
	| "uploading"
	| "processing"
	/** A sidecar whose audio is not in the library yet. */
	| "awaitingAudio"
	| "overQuota"
	/** The platform cannot reopen the file, so the user must pick it again. */
	| "needsFile"
	| "failed"
	| "done"
	| "duplicate"
	| "skipped";

/** Why a job failed or was skipped. */
export type UploadReason =
	| "ambiguousTrack"
	| "deletedEarlier"
	| "editedByUser"
	| "emptyFile"
	| "fileTooLarge"
	| "imageTooLarge"
	| "importFailed"
	| "interrupted"
	| "invalidEncoding"
	| "lyricsTooLong"
	| "noChapters"
	| "noEntries"
	| "noLyrics"
	| "noMatchingTrack"
	| "notMusic"
	| "serverRefusal"
	| "textTooLarge"
	| "tooManyChapters"
	| "unreadableFile"
	| "unsupportedFormat"
	| "unusedCover";

export interface UnmatchedLine {
	lineNumber: number;
	text: string;
}

export interface UploadJob extends FileDescription {
	id: string;
	/** Shared by the files of one pick, drop or scan. */
	selectionId: string;
	/** Sorts the jobs in the order that they were added. */
	sequence: number;
	/** The tab or launch that can read `localUri`. No other runs the job. */
	instanceId: string;
	kind: "audio" | SidecarKind | "other";
	/** True if the watched directory supplied the file, not the user. */
	isAutomatic: boolean;
	state: UploadState;
	/** Absent where no attempt could succeed, as for an unsupported format. */
	localUri?: string;
	contentHash?: string;
	/** The server's id of the upload, which becomes the track's id. */
	uploadId?: string;
	/** True if `uploadId` belongs to another job with the same content. */
	isCopy?: boolean;
	sentBytes: number;
	reason?: UploadReason;
	/** The message of the ApiError that failed the job. */
	error?: string;
	/** The tracks that a cover has gone to while it waits for others. */
	servedTrackIds?: string[];
	unmatchedLines?: UnmatchedLine[];
}

/** States that advance without the user. */
export const ACTIVE_STATES: readonly UploadState[] = [
	"uploading",
	"processing",
	"pending",
];
export const FINISHED_STATES: readonly UploadState[] = [
	"done",
	"duplicate",
	"skipped",
];

export function isFinished({ state }: UploadJob): boolean {
	return FINISHED_STATES.includes(state);
}

export function needsUser({ state }: UploadJob): boolean {
	return state === "needsFile" || state === "failed" || state === "overQuota";
}

export function canRetry({ state, localUri }: UploadJob): boolean {
	return state === "failed" && localUri !== undefined;
}

export function getFilePath({
	folder,
	fileName,
}: Pick<FileDescription, "folder" | "fileName">): string {
	return folder ? `${folder}/${fileName}` : fileName;
}

/** The change that puts a job of `kind` in line to run. */
export function createQueuedChange(kind: UploadJob["kind"]) {
	return {
		state: kind === "audio" ? "pending" : "awaitingAudio",
		reason: undefined,
		error: undefined,
	} satisfies Partial<UploadJob>;
}
