const DISC_DIRECTORY = /^(cd|dis[ck])[\s._-]*\d+/i;

/** A path in the form in which paths are compared: lower case, NFC, and without "." and "..". */
export interface ParsedPath {
	/** From the file's own directory upwards. */
	ancestors: string[];
	name: string;
	/** The name without its extension. */
	stem: string;
}

export function removeExtension(fileName: string): string {
	return fileName.replace(/\.\w+$/, "");
}

export function isDiscDirectory(name: string): boolean {
	return DISC_DIRECTORY.test(name);
}

function normalizePath(path: string): string {
	return path.toLowerCase().normalize();
}

export function getStem(fileName: string): string {
	return removeExtension(normalizePath(fileName));
}

export function parsePath(path: string): ParsedPath {
	const segments: string[] = [];
	for (const segment of normalizePath(path).split("/")) {
		if (segment === "..") segments.pop();
		else if (segment && segment !== ".") segments.push(segment);
	}
	const [name = "", ...ancestors] = segments.reverse();
	return { ancestors, name, stem: removeExtension(name) };
}

function decodeUrlPath(path: string): string {
	try {
		return decodeURIComponent(path);
	} catch {
		// A literal percent sign, as in "100% Pure Love.mp3".
		return path;
	}
}

/**
 * Lists the paths that `reference`, a line of a playlist or cue sheet in `folder`, can mean. The
 * last resort is a file of that name in `folder` itself, for a directory that has since moved.
 */
export function resolveReference(
	reference: string,
	folder: string | null,
): string[] {
	const path = reference.replace(/^"(.*)"$/, "$1").replace(/\\/g, "/");
	const isAbsolute = /^(\/|[a-z]+:\/)/i.test(path);
	const resolvedPath = isAbsolute ? path : `${folder ?? ""}/${path}`;
	const paths = [resolvedPath];
	if (folder) paths.push(`${folder}/${path.split("/").pop()}`);
	return [...new Set(paths.flatMap((item) => [item, decodeUrlPath(item)]))];
}
