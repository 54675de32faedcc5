import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { ApiException } from "../exceptions/api.exception";

export class UnsupportedFormatException extends ApiException {
	constructor(reason: string) {
		super(
			"unsupported_format",
			`${REFUSAL_MESSAGES.unsupported_format}: ${reason}.`,
		);
	}
}
