import { randomUUID } from "node:crypto";
import {
	access,
	constants,
	open,
	readdir,
	rename,
	rm,
	stat,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { getErrorCode } from "../exceptions/error-code";
import { createDirectory, syncPath, writeSyncedFile } from "./durable-files";
import {
	type ObjectContent,
	ObjectNotFoundError,
	type Storage,
	type StoredObject,
} from "./storage";

const READ_BUFFER_BYTES = 256 * 1024;

function ignoreMissingFile(error: unknown): undefined {
	if (getErrorCode(error) !== "ENOENT") throw error;
}

export class DiskStorage implements Storage {
	constructor(private readonly rootDirectory: string) {}

	async initialize(): Promise<void> {
		await createDirectory(this.rootDirectory);
		await this.checkAvailability();
	}

	async writeObject(key: string, content: ObjectContent): Promise<void> {
		const stagedKey = `${key}.${randomUUID()}.tmp`;
		await this.stageObject(stagedKey, content);
		await this.commitObject(stagedKey, key);
	}

	async stageObject(
		stagedKey: string,
		content: ObjectContent,
	): Promise<void> {
		const path = this.resolvePath(stagedKey);
		// Recreating a root that was moved or unmounted would put acknowledged bytes on the wrong disk.
		await this.checkAvailability();
		await createDirectory(dirname(path));
		try {
			await writeSyncedFile(path, content);
		} catch (error) {
			await rm(path, { force: true });
			throw error;
		}
	}

	async commitObject(stagedKey: string, key: string): Promise<void> {
		const path = this.resolvePath(key);
		await rename(this.resolvePath(stagedKey), path);
		await syncPath(dirname(path));
	}

	async readObject(key: string, startOffset = 0): Promise<Readable> {
		const file = await open(this.resolvePath(key)).catch(ignoreMissingFile);
		if (!file) throw new ObjectNotFoundError(key);
		return file.createReadStream({
			start: startOffset,
			highWaterMark: READ_BUFFER_BYTES,
		});
	}

	async withLocalFile<Result>(
		key: string,
		readFile: (path: string) => Promise<Result>,
	): Promise<Result> {
		try {
			return await readFile(this.resolvePath(key));
		} catch (error) {
			// Without its root, every file would be reported as deleted.
			await this.checkAvailability();
			throw error;
		}
	}

	async createDirectUrl(): Promise<null> {
		return null;
	}

	async *listObjects(prefix: string): AsyncGenerator<StoredObject> {
		const entries = await readdir(this.resolvePath(prefix), {
			withFileTypes: true,
		}).catch(ignoreMissingFile);
		for (const entry of entries ?? []) {
			const key = `${prefix}${entry.name}`;
			if (entry.isDirectory()) {
				yield* this.listObjects(`${key}/`);
				continue;
			}
			const stats = await stat(this.resolvePath(key)).catch(
				ignoreMissingFile,
			);
			if (stats)
				yield { key, sizeBytes: stats.size, modifiedAt: stats.mtime };
		}
	}

	async deleteObjects(keys: readonly string[]): Promise<void> {
		for (const key of keys)
			await rm(this.resolvePath(key), { force: true });
	}

	async deletePrefix(prefix: string): Promise<void> {
		await rm(this.resolvePath(prefix), { recursive: true, force: true });
	}

	async abortWrites(): Promise<void> {
		// An interrupted write leaves an ordinary file.
	}

	checkAvailability(): Promise<void> {
		return access(this.rootDirectory, constants.W_OK | constants.X_OK);
	}

	private resolvePath(key: string): string {
		return join(this.rootDirectory, key);
	}
}
