import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { ApiException } from "../exceptions/api.exception";

export class InvalidSignatureException extends ApiException {
	constructor() {
		super("invalid_signature", "This link is wrong or has expired.");
	}
}

export class AccountSuspendedException extends ApiException {
	constructor() {
		super("account_suspended", REFUSAL_MESSAGES.account_suspended);
	}
}
