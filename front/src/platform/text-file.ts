import sanitizeFileName from "sanitize-filename";

/** At three bytes a character, this leaves room for the extension within 255 bytes. */
const MAX_NAME_LENGTH = 80;

export interface TextFile {
	/** Any text, such as a playlist's name. */
	name: string;
	extension: string;
	mimeType: string;
	text: string;
}

export function getSafeFileName({ name, extension }: TextFile): string {
	const shortName = name
		.slice(0, MAX_NAME_LENGTH)
		.replace(/[\ud800-\udbff]$/, "");
	return sanitizeFileName(`${shortName}.${extension}`, { replacement: "_" });
}
