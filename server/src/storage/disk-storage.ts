import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import type { Storage } from "./storage";

async function syncDirectory(path: string): Promise<void> {
	const directory = await open(path);
	await directory.sync().finally(() => directory.close());
}

export class DiskStorage implements Storage {
	constructor(private readonly rootDirectory: string) {}

	async writeObject(key: string, content: Buffer | Readable): Promise<void> {
		const path = this.resolvePath(key);
		const temporaryPath = `${path}.${randomUUID()}.tmp`;
		await mkdir(dirname(path), { recursive: true });
		try {
			await writeFile(temporaryPath, content, { flush: true });
			await rename(temporaryPath, path);
		} catch (error) {
			await rm(temporaryPath, { force: true });
			throw error;
		}
		await syncDirectory(dirname(path));
	}

	async readObject(key: string): Promise<Readable> {
		const file = await open(this.resolvePath(key));
		return file.createReadStream();
	}

	withLocalFile<Result>(
		key: string,
		readFile: (path: string) => Promise<Result>,
	): Promise<Result> {
		return readFile(this.resolvePath(key));
	}

	async deletePrefix(prefix: string): Promise<void> {
		await rm(this.resolvePath(prefix), { recursive: true, force: true });
	}

	private resolvePath(key: string): string {
		return join(this.rootDirectory, key);
	}
}
