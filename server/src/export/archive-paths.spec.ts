import fc from "fast-check";
import { expect, it } from "vitest";
import { ArchivePaths } from "./archive-paths";

const nameArbitrary = fc.oneof(
	fc.constantFrom(
		"a.mp3",
		"A.MP3",
		"a (2).mp3",
		"é.mp3",
		"e\u0301.mp3",
		"..",
		".",
		"",
		"CON",
		"nul.mp3",
		"a/b",
		"a\\b",
		"C:",
		"a. ",
		"音".repeat(400),
	),
	fc.string({ unit: "binary", maxLength: 300 }),
);
const filesArbitrary = fc.array(
	fc.record({
		directoryNames: fc.array(nameArbitrary, { maxLength: 2 }),
		fileName: nameArbitrary,
	}),
	{ maxLength: 30, size: "max" },
);

function assertForAllPaths(checkPaths) {
	fc.assert(
		fc.property(filesArbitrary, (files) => {
			const paths = new ArchivePaths();
			checkPaths(
				files.map((file) =>
					paths.reservePath(file.directoryNames, file.fileName),
				),
			);
		}),
		{ seed: 8 },
	);
}

it("keeps ordinary names", () => {
	expect(
		new ArchivePaths().reservePath(["Björk"], "01. Répétition (v1.5).flac"),
	).toBe("Björk/01. Répétition (v1.5).flac");
});

it("makes every name valid on Windows, macOS and Linux", () => {
	assertForAllPaths((paths) => {
		for (const name of paths.flatMap((path) => path.split("/"))) {
			expect(name).not.toMatch(
				/^$|^\.|[. ]$|[<>:"\\|?*\p{Control}]|^(con|nul)(\.|$)/iu,
			);
			expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
		}
	});
});

it("gives no file the path of another file or of a directory, in any letter case", () => {
	assertForAllPaths((paths) => {
		const prefixes = paths.map(
			(path) => `${path.normalize("NFC").toLowerCase()}/`,
		);
		for (const prefix of prefixes)
			expect(
				prefixes.filter((other) => other.startsWith(prefix)),
			).toHaveLength(1);
	});
});
