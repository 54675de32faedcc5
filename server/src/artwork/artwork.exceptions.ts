import { ApiException } from "../exceptions/api.exception";

export class UnreadableImageException extends ApiException {
	constructor() {
		super(
			"unsupported_format",
			"This image can't be read. Use a JPEG, PNG, WebP, GIF, TIFF or AVIF file.",
		);
	}
}

export class ImageTooLargeException extends ApiException {
	constructor() {
		super(
			"file_too_large",
			"A cover can be up to 20 MB and 50 megapixels.",
		);
	}
}
