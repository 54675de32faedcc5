import type { Readable } from "node:stream";

/** Files by key. Abstract so that Nest can use the class as an injection token. */
export abstract class Storage {
	/** Atomic, and durable once it resolves. */
	abstract writeObject(
		key: string,
		content: Buffer | Readable,
	): Promise<void>;

	abstract readObject(key: string): Promise<Readable>;

	/** Provides the object as a read-only file, for parsers that need random access. */
	abstract withLocalFile<Result>(
		key: string,
		readFile: (path: string) => Promise<Result>,
	): Promise<Result>;

	/** Deletes every object under a prefix from `storage-keys.ts`. Succeeds if there is none. */
	abstract deletePrefix(prefix: string): Promise<void>;
}
