import type { ErrorBody, ErrorCode } from "./errors";
import { LIMITS } from "./limits";
import { fitsQuota } from "./plan";
import { hasAudioExtension, type UploadRequest } from "./upload";

export const REFUSAL_MESSAGES = {
	account_suspended: "This account is suspended.",
	ownership_required: "Confirm that you own this music before you upload it.",
	unsupported_format: "Unsupported format",
	file_too_large: "This file is over the 2 GB limit.",
	already_in_library: "Already in library",
	deleted_earlier: "You deleted this song earlier.",
	limit_exceeded: "Your library has reached the limit of 100,000 tracks.",
	quota_exceeded: "There isn't enough storage left on your plan.",
} satisfies Partial<Record<ErrorCode, string>>;

export interface UploadAccountState {
	isSuspended: boolean;
	hasAcceptedOwnership: boolean;
	/** A ready track or a processing upload has the same content hash. */
	hasDuplicate: boolean;
	/** The upload is automatic, and a deleted track had the same content hash. */
	undoesDeletion: boolean;
	/** Includes the account's other unfinished uploads. */
	trackCount: number;
	/** Includes the bytes reserved by the account's other unfinished uploads. */
	usedBytes: number;
	quotaBytes: number;
}

type UploadFile = Pick<UploadRequest, "fileName" | "sizeBytes">;

function findRefusalCode(
	file: UploadFile,
	account: UploadAccountState,
): keyof typeof REFUSAL_MESSAGES | null {
	if (account.isSuspended) return "account_suspended";
	if (!account.hasAcceptedOwnership) return "ownership_required";
	if (!hasAudioExtension(file.fileName)) return "unsupported_format";
	if (file.sizeBytes > LIMITS.audioFileBytes) return "file_too_large";
	if (account.hasDuplicate) return "already_in_library";
	if (account.undoesDeletion) return "deleted_earlier";
	if (account.trackCount >= LIMITS.tracksPerAccount) return "limit_exceeded";
	// Last, so that Upgrade is offered only when it would let the file in.
	if (!fitsQuota(account, file.sizeBytes)) return "quota_exceeded";
	return null;
}

/** Returns the first reason to refuse `file`, or null if it may be uploaded. */
export function findUploadRefusal(
	file: UploadFile,
	account: UploadAccountState,
): ErrorBody | null {
	const code = findRefusalCode(file, account);
	return code && { code, message: REFUSAL_MESSAGES[code] };
}
