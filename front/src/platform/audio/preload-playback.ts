/** The phone's bundle already holds all that playback needs. */
export function preloadPlayback(): void {}
