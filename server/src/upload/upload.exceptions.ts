import {
	ApiException,
	RecordNotFoundException,
} from "../exceptions/api.exception";

export class UploadNotFoundException extends RecordNotFoundException {
	constructor() {
		super("Upload");
	}
}

export class WrongOffsetException extends ApiException {
	constructor(offset: number) {
		super("wrong_offset", `Send the file from byte ${offset}.`);
	}
}

export class ContentMismatchException extends ApiException {
	constructor(property: "size" | "checksum") {
		super(
			"content_mismatch",
			`The file's ${property} changed during the upload. Try again.`,
		);
	}
}

export class UploadStalledException extends ApiException {
	constructor() {
		super("request_timeout", "The upload stopped sending data. Try again.");
	}
}
