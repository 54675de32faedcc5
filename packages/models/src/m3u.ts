import type { Track } from "./track";

export interface M3uEntry
	extends Pick<Track, "artist" | "title" | "durationMs"> {
	/** Relative to the playlist file, with forward slashes. */
	path: string;
}

/** A line break in a tag would otherwise start an entry of its own. */
function removeLineBreaks(text: string): string {
	return text.replace(/[\r\n\u0085\u2028\u2029]+/g, " ");
}

function formatEntry({ artist, title, durationMs, path }: M3uEntry): string[] {
	return [
		`#EXTINF:${Math.round(durationMs / 1000)},${artist} - ${title}`,
		// Players read a line that starts with "#" as a comment.
		path.startsWith("#") ? `./${path}` : path,
	];
}

/** Returns the text of an extended M3U playlist, to be saved as UTF-8. */
export function formatM3u8(name: string, entries: readonly M3uEntry[]): string {
	const lines = ["#EXTM3U", `#PLAYLIST:${name}`].concat(
		entries.flatMap(formatEntry),
	);
	return `${lines.map(removeLineBreaks).join("\n")}\n`;
}
