import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { execa } from "execa";
import { afterAll } from "vitest";

export const REPOSITORY_ROOT = join(import.meta.dirname, "../..");
const GENERATED_ENTRIES = ["android", "dist", "ios", "node_modules", ".env"];

/** Creates a directory that is deleted after the file's tests. */
export async function createTemporaryDirectory(): Promise<string> {
	const directory = await mkdtemp(join(tmpdir(), "cratewell-native-"));
	afterAll(() => rm(directory, { recursive: true }));
	return directory;
}

export function runExpoTool(
	projectDirectory: string,
	[tool, ...parameters]: string[],
	settings: Record<string, string> = {},
) {
	return execa(tool, parameters, {
		cwd: projectDirectory,
		preferLocal: true,
		env: {
			...settings,
			CI: "1",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			// Vitest's value, "test", turns Unistyles' Babel plugin off.
			NODE_ENV: "production",
		},
	});
}

/** Generates both native projects in a temporary copy of `workspace`, and returns the copy's path. */
export async function prebuildWorkspace(
	workspace: string,
	settings?: Record<string, string>,
): Promise<string> {
	const directory = await createTemporaryDirectory();
	await cp(join(REPOSITORY_ROOT, workspace), directory, {
		recursive: true,
		filter: (path) => !GENERATED_ENTRIES.includes(basename(path)),
	});
	await symlink(
		join(REPOSITORY_ROOT, "node_modules"),
		join(directory, "node_modules"),
	);
	await runExpoTool(
		directory,
		["expo", "prebuild", "--no-install"],
		settings,
	);
	return directory;
}
