import type { Track } from "./track";

const NAME_DIRECTIVE = /^#PLAYLIST:\s*(.+)/i;
const LABEL_DIRECTIVE = /^#EXTINF:[^,]*,\s*(.+)/i;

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

interface M3uLine {
	lineNumber: number;
	/** A path or a URL, as the file spells it. */
	text: string;
	/** The text of the entry's #EXTINF, usually "Artist - Title". */
	label: string | null;
}

/** Reads a plain or an extended M3U playlist. */
export function parseM3u(content: string) {
	const lines: M3uLine[] = [];
	let name: string | null = null;
	let label: string | null = null;
	for (const [index, line] of content.split(/\r\n?|\n/).entries()) {
		const text = line.trim();
		if (text.startsWith("#")) {
			name = NAME_DIRECTIVE.exec(text)?.[1] ?? name;
			label = LABEL_DIRECTIVE.exec(text)?.[1] ?? label;
		} else if (text) {
			lines.push({ lineNumber: index + 1, text, label });
			label = null;
		}
	}
	return { name, lines };
}
