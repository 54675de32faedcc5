export interface FileDescription {
	fileName: string;
	/** The path from the picked directory, which it includes. Null for a file that was picked alone. */
	folder: string | null;
	sizeBytes: number;
	modifiedAtMs: number;
}

export interface PickedFile extends FileDescription {
	/** True for a directory that could not be listed, which the queue shows as a failure. */
	isUnreadableDirectory?: boolean;
	/** Keeps the file readable for as long as the platform can. Resolves to its `localUri`. */
	retainFile(userId: string): Promise<string>;
}

/** A PUT of the bytes from `offset` to the end of the file. */
export interface SendRequest {
	localUri: string;
	url: string;
	headers: Record<string, string>;
	offset: number;
	sizeBytes: number;
	signal: AbortSignal;
	/** `sentBytes` counts from `offset`. */
	onProgress(sentBytes: number): void;
}

export interface SendResponse {
	status: number;
	body: string;
}

/** Access to one directory that outlives a restart. */
export interface DirectoryAccess {
	name: string;
	hasPermission(): Promise<boolean>;
	/** Needs a user gesture. */
	requestPermission(): Promise<void>;
	/** Opens only the files whose path passes `includesPath`. Rejects if the directory is gone. */
	listFiles(includesPath: (path: string) => boolean): Promise<PickedFile[]>;
}

/** The directory that each account watches. */
export interface DirectoryRegistry {
	/** Shows the picker and stores the choice. Resolves to false if the user cancels. */
	chooseDirectory(userId: string): Promise<boolean>;
	loadDirectory(userId: string): Promise<DirectoryAccess | null>;
	deleteDirectory(userId: string): Promise<void>;
}

/** Reads and sends the user's files. A `localUri` has a meaning only to the platform. */
export interface UploadPlatform {
	/** The most `sendFile` calls that may run at once. */
	maxTransferCount: number;
	/** False for a file that only an earlier launch or another tab could read. */
	hasFile(localUri: string): boolean;
	/** Resolves to the SHA-256 in lower-case hex, computed off the UI thread. */
	hashFile(localUri: string, signal: AbortSignal): Promise<string>;
	readBytes(localUri: string): Promise<Uint8Array>;
	/** Rejects only if no response arrives. */
	sendFile(request: SendRequest): Promise<SendResponse>;
	/** Undoes `retainFile`. It never touches the user's own file. */
	releaseFile(localUri: string): void;
	eraseAccountFiles(userId: string): Promise<void>;
	/** Null where a directory cannot be watched. */
	directoryRegistry: DirectoryRegistry | null;
}
