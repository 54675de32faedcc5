import { ApiException } from "../exceptions/api.exception";

export class SignInRequiredException extends ApiException {
	constructor() {
		super("unauthorized", "Sign in to continue.");
	}
}

export class AccountDeletedException extends ApiException {
	constructor() {
		super("account_deleted", "This account was deleted.");
	}
}

export class InvalidCodeException extends ApiException {
	constructor() {
		super("invalid_code", "That code is wrong or has expired.");
	}
}

export class TooManyAttemptsException extends ApiException {
	constructor() {
		super("rate_limited", "Too many wrong codes. Ask for a new one.");
	}
}
