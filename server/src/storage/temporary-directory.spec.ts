import { existsSync } from "node:fs";
import { utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import {
	deleteAbandonedDirectories,
	withTemporaryDirectory,
} from "./temporary-directory";

describe("deleteAbandonedDirectories", () => {
	it("deletes an old directory with its files", () =>
		withTemporaryDirectory(async (directory) => {
			await writeFile(join(directory, "output"), "audio");
			await utimes(directory, 0, 0);
			await deleteAbandonedDirectories();
			await expect.poll(() => existsSync(directory)).toBe(false);
		}));

	it("keeps the directory of a running job", () =>
		withTemporaryDirectory(async (directory) => {
			await deleteAbandonedDirectories();
			expect(existsSync(directory)).toBe(true);
		}));
});
