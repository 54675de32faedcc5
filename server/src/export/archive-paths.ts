import filenamify from "filenamify";

/** With a counter and an extension, a name stays within the 255 bytes of common file systems. */
const MAX_NAME_BYTES = 150;
const FILE_EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** Makes `text` a name that Windows, macOS and Linux all accept, and that none of them hides. */
export function sanitizeName(text: string): string {
	const normalizedText = text.normalize("NFC").trim();
	const { read } = new TextEncoder().encodeInto(
		normalizedText,
		new Uint8Array(MAX_NAME_BYTES),
	);
	return filenamify(normalizedText.slice(0, read), {
		replacement: "_",
		maxLength: MAX_NAME_BYTES,
	}).replace(/^\./, "_");
}

/** Windows and macOS compare names without letter case. Upper-casing alone misses pairs such as ẞ and ß. */
function foldCase(path: string): string {
	return path.toLowerCase().toUpperCase();
}

/** Assigns each file of one archive a safe path that collides with no other file or directory. */
export class ArchivePaths {
	private readonly entryTypes = new Map<string, "file" | "directory">();
	/** The last counter given to each file name, which keeps many equal names linear. */
	private readonly lastCounters = new Map<string, number>();

	reservePath(directoryNames: readonly string[], fileName: string): string {
		let parentPath = "";
		for (const name of directoryNames)
			parentPath = `${this.reserveDirectory(parentPath + sanitizeName(name))}/`;
		const extension = fileName.match(FILE_EXTENSION)?.[0] ?? "";
		const stem = sanitizeName(fileName.replace(FILE_EXTENSION, ""));
		return this.reserveFile(parentPath + stem, extension);
	}

	private reserveDirectory(basePath: string): string {
		let path = basePath;
		for (
			let counter = 2;
			this.entryTypes.get(foldCase(path)) === "file";
			counter++
		)
			path = `${basePath} (${counter})`;
		this.entryTypes.set(foldCase(path), "directory");
		return path;
	}

	private reserveFile(basePath: string, extension: string): string {
		let path = basePath + extension;
		const nameKey = foldCase(path);
		let counter = this.lastCounters.get(nameKey) ?? 1;
		while (this.entryTypes.has(foldCase(path))) {
			counter += 1;
			path = `${basePath} (${counter})${extension}`;
			this.lastCounters.set(nameKey, counter);
		}
		this.entryTypes.set(foldCase(path), "file");
		return path;
	}
}
