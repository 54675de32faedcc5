export interface TransferRequest {
	url: string;
	fileName: string;
	/** The number of bytes that the file already holds from an interrupted transfer. */
	offset: number;
	signal: AbortSignal;
	/** `byteCount` includes `offset`. */
	onProgress?(byteCount: number): void;
}

export interface OpenedFile {
	uri: string;
	release(): void;
}

/** One account's downloaded files, outside any cache that the system clears. */
export interface DownloadDirectory {
	listFileNames(): Promise<string[]>;
	/** Resolves to 0 for a missing file. */
	getFileSize(fileName: string): Promise<number>;
	getAvailableBytes(): Promise<number>;
	/** Rejects if the transfer fails or is aborted. The file may then hold the first bytes. */
	transferFile(request: TransferRequest): Promise<void>;
	/** Resolves to the SHA-256 in lower-case hex. */
	hashFile(fileName: string): Promise<string>;
	/** Resolves to null for a missing file. */
	openFile(fileName: string): Promise<OpenedFile | null>;
	/** Only on a platform where a file has a URI without being opened. */
	getFileUri?(fileName: string): string;
	/** Does nothing for a missing file. */
	deleteFile(fileName: string): Promise<void>;
}

export interface DownloadStorage {
	openDirectory(userId: string): DownloadDirectory;
	/** Deletes the account's directory and empties the platform's image caches. */
	eraseAccountFiles(userId: string): Promise<void>;
}
