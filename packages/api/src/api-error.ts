import { ERROR_STATUSES, type ErrorCode } from "@cratewell/models/errors";

/** `unreachable` covers timeouts, network errors and responses that are not from the API. */
export type ApiErrorCode = ErrorCode | "unreachable";

export class ApiError extends Error {
	override readonly name = "ApiError";
	readonly code: ApiErrorCode;

	constructor(code: ApiErrorCode, message: string) {
		super(message);
		this.code = code;
	}

	/** True if the same request can succeed later, so its data must be kept. */
	get isRetryable(): boolean {
		if (this.code === "unreachable") return true;
		const status = ERROR_STATUSES[this.code];
		return status >= 500 || [401, 408, 429].includes(status);
	}
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
	return error instanceof ApiError && error.code === code;
}
