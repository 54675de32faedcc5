import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { ApiException } from "../exceptions/api.exception";

export class QuotaExceededException extends ApiException {
	constructor() {
		super("quota_exceeded", REFUSAL_MESSAGES.quota_exceeded);
	}
}
