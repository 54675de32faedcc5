import type { Readable } from "node:stream";

export type ObjectContent = Buffer | AsyncIterable<Buffer>;

export interface StoredObject {
	key: string;
	sizeBytes: number;
	modifiedAt: Date;
}

export interface DirectUrlOptions {
	contentType: string;
	contentDisposition?: string;
	lifetimeSeconds: number;
}

export class ObjectNotFoundError extends Error {
	constructor(key: string) {
		super(`No stored object has the key ${key}`);
	}
}

/** Files by key. Abstract so that Nest can use the class as an injection token. */
export abstract class Storage {
	/** Creates the directory or bucket if it is missing. */
	abstract initialize(): Promise<void>;

	/** Atomic, and durable once it resolves. */
	abstract writeObject(key: string, content: ObjectContent): Promise<void>;

	/** Writes to an unused key, for content that must be checked first. Not durable until `commitObject`. */
	abstract stageObject(
		stagedKey: string,
		content: ObjectContent,
	): Promise<void>;

	/** Makes a staged object durable under `key`, which may equal `stagedKey`. */
	abstract commitObject(stagedKey: string, key: string): Promise<void>;

	/** Rejects with ObjectNotFoundError if there is no such object. */
	abstract readObject(key: string, startOffset?: number): Promise<Readable>;

	/** Provides the object as a read-only file, for parsers that need random access. */
	abstract withLocalFile<Result>(
		key: string,
		readFile: (path: string) => Promise<Result>,
	): Promise<Result>;

	/** Returns a URL at which the store serves the object itself, or null if it serves none. */
	abstract createDirectUrl(
		key: string,
		options: DirectUrlOptions,
	): Promise<string | null>;

	abstract listObjects(prefix: string): AsyncIterable<StoredObject>;

	/** Ignores keys that have no object. */
	abstract deleteObjects(keys: readonly string[]): Promise<void>;

	/** Deletes every object under a prefix from `storage-keys.ts`. Succeeds if there is none. */
	abstract deletePrefix(prefix: string): Promise<void>;

	/** Frees the space of interrupted writes that `listObjects` does not show. */
	abstract abortWrites(startedBefore: Date): Promise<void>;

	/** Rejects if the store cannot be used. */
	abstract checkAvailability(): Promise<void>;
}
