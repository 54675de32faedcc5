import type { AudioSource } from "@cratewell/state/player/audio-output";
import type { EmitOutputEvent } from "./output-events";

const REMOTE_COMMANDS = [
	["play", "play"],
	["pause", "pause"],
	["stop", "pause"],
	["nexttrack", "next"],
	["previoustrack", "previous"],
] as const;

/** Embedded web views lack the Media Session API. */
const mediaSession: MediaSession | undefined = navigator.mediaSession;

/** Forwards media keys and the browser's lock screen controls. */
export function connectMediaSession(emitEvent: EmitOutputEvent): void {
	for (const [action, command] of REMOTE_COMMANDS)
		mediaSession?.setActionHandler(action, () =>
			emitEvent({ type: "remoteCommand", command }),
		);
	mediaSession?.setActionHandler("seekto", ({ seekTime = 0 }) =>
		emitEvent({ type: "remoteSeek", positionMs: seekTime * 1_000 }),
	);
}

export function publishMetadata(source: AudioSource | null): void {
	if (!mediaSession) return;
	if (!source) {
		mediaSession.metadata = null;
		mediaSession.playbackState = "none";
		return;
	}
	const { artworkUri, ...names } = source.metadata;
	mediaSession.metadata = new MediaMetadata({
		...names,
		artwork: artworkUri ? [{ src: artworkUri }] : [],
	});
}

export function publishPlaybackState(
	{ durationMs }: AudioSource,
	positionMs: number,
	isPlaying: boolean,
): void {
	if (!mediaSession) return;
	mediaSession.playbackState = isPlaying ? "playing" : "paused";
	mediaSession.setPositionState({
		duration: durationMs / 1_000,
		position: Math.min(positionMs, durationMs) / 1_000,
	});
}
