import type { Atom } from "jotai/vanilla";
import type { AudioSource } from "./audio-output";

export interface LocalFile
	extends Pick<AudioSource, "uri" | "format" | "sizeBytes" | "seekTable"> {
	/** Called once, when the player no longer needs `uri`. */
	release(): void;
}

/** The downloads, as the player sees them. */
export interface LocalFiles {
	/** A Set or Map keyed by the ids of the tracks that are whole on this device. */
	downloadedIdsAtom: Atom<{ has(trackId: string): boolean }>;
	/** Resolves to null if the track is not downloaded or its file is gone. */
	openFile(trackId: string): Promise<LocalFile | null>;
}
