export interface PickedImage {
	/** Displayable until `release` is called. */
	uri: string;
	mimeType: string;
	sizeBytes: number;
	readBytes(): Promise<Uint8Array>;
	release(): void;
}
