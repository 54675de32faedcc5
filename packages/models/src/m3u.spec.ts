import { describe, expect, it } from "vitest";
import { formatM3u8 } from "./m3u";

const entry = {
	path: "Björk/01 Jóga.flac",
	artist: "Björk",
	title: "Jóga",
	durationMs: 305_400,
};

describe("formatM3u8", () => {
	it("writes the name, then the length, label and path of each entry", () => {
		expect(formatM3u8("Road", [entry])).toBe(
			"#EXTM3U\n#PLAYLIST:Road\n#EXTINF:305,Björk - Jóga\nBjörk/01 Jóga.flac\n",
		);
	});

	it("keeps a title with line breaks on one line", () => {
		const text = formatM3u8("Road", [{ ...entry, title: "A\r\nb.mp3" }]);
		expect(text).toContain("#EXTINF:305,Björk - A b.mp3\n");
	});

	it("does not let a path become a comment", () => {
		const text = formatM3u8("Road", [{ ...entry, path: "#1 Hit.mp3" }]);
		expect(text).toContain("\n./#1 Hit.mp3\n");
	});
});
