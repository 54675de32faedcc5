import { z } from "zod";

export const ERROR_STATUSES = {
	invalid_request: 400,
	invalid_code: 400,
	invalid_receipt: 400,
	content_mismatch: 400,
	unauthorized: 401,
	account_deleted: 401,
	ownership_required: 403,
	account_suspended: 403,
	invalid_signature: 403,
	not_found: 404,
	request_timeout: 408,
	already_in_library: 409,
	deleted_earlier: 409,
	wrong_offset: 409,
	queue_required: 409,
	cursor_expired: 410,
	file_too_large: 413,
	body_too_large: 413,
	quota_exceeded: 413,
	limit_exceeded: 413,
	unsupported_format: 415,
	range_not_satisfiable: 416,
	unreadable_audio: 422,
	rate_limited: 429,
	internal_error: 500,
	processing_failed: 500,
	mail_unavailable: 503,
	service_unavailable: 503,
	storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
	code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
	message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
