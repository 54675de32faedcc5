import { loadSegmenter } from "./gapless/track-reader";

/** Loads the code that the first play would wait for. Playback handles a failed load. */
export function preloadPlayback(): void {
	loadSegmenter().catch(() => undefined);
}
