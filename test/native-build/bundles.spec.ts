import { readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import {
	createTemporaryDirectory,
	REPOSITORY_ROOT,
	runExpoTool,
} from "./expo-cli";

/** A cold export takes about four CPU-minutes, on cores that other suites share. */
const EXPORT_TIMEOUT_MS = 2_400_000;
/** React Native ships no Hermes compiler for Linux on Arm. */
const hasHermesCompiler =
	process.platform !== "linux" || process.arch === "x64";
/** Node has all of these, so only a device would show that they are missing. */
const MISSING_IN_HERMES =
	/\.toSorted\(|\.throwIfAborted\(|\.(union|intersection|difference|isSubsetOf)\(|\.(keys|values|entries)\(\)\s*\.(map|filter|some|find|toArray)\(|Array\.fromAsync|\bcrypto\.|\bBuffer\.|Intl\.(ListFormat|RelativeTimeFormat|Segmenter|DisplayNames|DurationFormat)/;

const outputDirectory = await createTemporaryDirectory();

function readOutputJson(path: string) {
	return JSON.parse(readFileSync(join(outputDirectory, path), "utf8"));
}

beforeAll(async () => {
	await runExpoTool(
		join(REPOSITORY_ROOT, "front"),
		[
			"expo",
			"export",
			"--platform=ios",
			"--platform=android",
			"--source-maps",
			`--output-dir=${outputDirectory}`,
			...(hasHermesCompiler ? [] : ["--no-bytecode"]),
		],
		{ APP_SERVER_URL: "https://music.example.org" },
	);
}, EXPORT_TIMEOUT_MS);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
	let bundlePath: string;
	let ownFiles: { path: string; source: string }[];

	beforeAll(() => {
		bundlePath =
			readOutputJson("metadata.json").fileMetadata[platform].bundle;
		const { sources, sourcesContent } = readOutputJson(`${bundlePath}.map`);
		ownFiles = sources
			.map((path, index) => ({ path, source: sourcesContent[index] }))
			.filter(
				({ path }) =>
					/\.tsx?$/.test(path) && !path.includes("node_modules"),
			);
	});

	function listPathsMatching(pattern: RegExp): string[] {
		return ownFiles
			.map(({ path }) => path)
			.filter((path) => pattern.test(path));
	}

	test("is Hermes bytecode where the compiler runs", () => {
		expect(bundlePath).toMatch(hasHermesCompiler ? /\.hbc$/ : /\.js$/);
	});

	test("holds its own car adapter only", () => {
		expect(listPathsMatching(/connect-car/)).toEqual([
			expect.stringContaining(`connect-car.${platform}.ts`),
		]);
	});

	test("holds no file for browsers, development or tests", () => {
		expect(listPathsMatching(/\.web\.tsx?$|^\/(dev|test)\//)).toEqual([]);
	});

	test("uses no built-in that Hermes lacks", () => {
		const offendingPaths = ownFiles
			.filter(({ source }) => source.match(MISSING_IN_HERMES))
			.map(({ path }) => path);

		expect(offendingPaths).toEqual([]);
	});
});
