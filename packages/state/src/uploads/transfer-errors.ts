import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import { type ErrorCode, errorBodySchema } from "@cratewell/models/errors";
import { uploadProgressSchema } from "@cratewell/models/upload";
import type { UploadJob } from "./upload-job";
import type { SendResponse } from "./upload-platform";

/** Answers to a PUT that a new POST resolves. */
const STALE_TARGET_CODES: ErrorCode[] = [
	"not_found",
	"invalid_signature",
	"wrong_offset",
];

export function isRefusal(error: unknown): error is ApiError {
	return (
		error instanceof ApiError &&
		!error.isRetryable &&
		!STALE_TARGET_CODES.some((code) => code === error.code)
	);
}

/** Throws unless the server has the whole file. A proxy's or a captive portal's page fails to parse. */
export function assertComplete({ status, body }: SendResponse): void {
	if (status !== 200) {
		const { code, message } = errorBodySchema.parse(JSON.parse(body));
		throw new ApiError(code, message);
	}
	const progress = uploadProgressSchema.parse(JSON.parse(body));
	if (progress.status === "uploading")
		throw new Error(`The PUT ended at offset ${progress.offset}`);
}

export function describeFailure(error: unknown): Partial<UploadJob> {
	if (hasErrorCode(error, "quota_exceeded")) return { state: "overQuota" };
	if (hasErrorCode(error, "deleted_earlier"))
		return { state: "skipped", reason: "deletedEarlier" };
	return error instanceof ApiError && error.code !== "unreachable"
		? { state: "failed", reason: "serverRefusal", error: error.message }
		: { state: "failed", reason: "interrupted" };
}
