import {
	ERROR_STATUSES,
	type ErrorBody,
	type ErrorCode,
} from "@cratewell/models/errors";

/** An error that the API reports to the client. Its message may be shown to users. */
export class ApiException extends Error {
	constructor(
		readonly code: ErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}

	get status(): number {
		return ERROR_STATUSES[this.code];
	}

	get body(): ErrorBody {
		return { code: this.code, message: this.message };
	}
}

export class InvalidRequestException extends ApiException {
	constructor(field: string, reason: string) {
		super("invalid_request", `${field}: ${reason}`);
	}
}

export class RecordNotFoundException extends ApiException {
	constructor(recordType: string) {
		super("not_found", `${recordType} not found`);
	}
}
