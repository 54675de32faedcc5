import { DatabaseError } from "pg";
import { unwrapQueryError } from "../logging/logger";
import { ApiException } from "./api.exception";
import { getErrorCode } from "./error-code";

/** 53100 is PostgreSQL's disk_full. */
const DISK_FULL_CODES = ["ENOSPC", "EDQUOT", "53100"];
/** Connection, rollback, resources, operator intervention and system classes, and a read-only standby. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57|58|25006)/;
/** An errno name such as ECONNREFUSED or EIO. Node.js's own ERR_ codes mark bugs. */
const SYSTEM_ERROR_CODE = /^E(?!RR_)[A-Z_]+$/;
/** pg raises these without a code. */
const LOST_CONNECTION_MESSAGE =
	/^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export class ServiceUnavailableException extends ApiException {
	constructor(cause: unknown) {
		super(
			"service_unavailable",
			"The server can't reach its data right now. Try again soon.",
			{ cause },
		);
	}
}

function isUnavailable(error: Error): boolean {
	if (error instanceof DatabaseError)
		return TRANSIENT_SQL_STATE.test(getErrorCode(error));
	const isS3Error = "$metadata" in error;
	return (
		isS3Error ||
		SYSTEM_ERROR_CODE.test(getErrorCode(error)) ||
		LOST_CONNECTION_MESSAGE.test(error.message)
	);
}

/** Returns a retryable exception if `error` is a failure of PostgreSQL, the store or the disk. */
export function convertOutageError(error: unknown): ApiException | null {
	const cause = unwrapQueryError(error);
	if (DISK_FULL_CODES.includes(getErrorCode(cause)))
		return new ApiException(
			"storage_full",
			"The server is out of disk space. Try again later.",
			{ cause },
		);
	if (cause instanceof Error && isUnavailable(cause))
		return new ServiceUnavailableException(cause);
	return null;
}
