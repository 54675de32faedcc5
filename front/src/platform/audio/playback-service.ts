import { Platform } from "react-native";
import TrackPlayer, {
	Capability,
	Event,
	type PlayerOptions,
} from "react-native-track-player";
import type { EmitOutputEvent } from "./output-events";

/** Holds the CPU and Wi-Fi awake while audio plays with the screen off. */
const ANDROID_WAKE_MODE_NETWORK = 2;

const PLAYER_OPTIONS: PlayerOptions & { androidWakeMode: number } = {
	// On iOS this option also resumes music that the user had paused.
	autoHandleInterruptions: Platform.OS === "android",
	androidWakeMode: ANDROID_WAKE_MODE_NETWORK,
};

const REMOTE_COMMANDS = [
	[Event.RemotePlay, "play"],
	[Event.RemotePause, "pause"],
	[Event.RemoteStop, "pause"],
	[Event.RemotePlayPause, "togglePlayback"],
	[Event.RemoteNext, "next"],
	[Event.RemotePrevious, "previous"],
] as const;

/** Sets up background audio and the system's media controls. Call it once, at launch. */
export async function startPlaybackService(): Promise<void> {
	// Android runs timers in the background only while this promise is pending, and
	// reconnecting after a lost signal needs them.
	TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));
	await TrackPlayer.setupPlayer(PLAYER_OPTIONS);
	await TrackPlayer.updateOptions({
		progressUpdateEventInterval: 0.5,
		capabilities: [
			Capability.Play,
			Capability.Pause,
			Capability.SkipToNext,
			Capability.SkipToPrevious,
			Capability.SeekTo,
		],
	});
}

/** Forwards the buttons of the lock screen, the control panel, headsets and cars. */
export function forwardRemoteCommands(emitEvent: EmitOutputEvent): void {
	for (const [event, command] of REMOTE_COMMANDS)
		TrackPlayer.addEventListener(event, () =>
			emitEvent({ type: "remoteCommand", command }),
		);
	TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
		emitEvent({ type: "remoteSeek", positionMs: position * 1_000 }),
	);
}

/** For iOS. Android's player suspends and resumes by itself, and sends no event. */
export function forwardInterruptions(
	emitEvent: EmitOutputEvent,
	wasJustPlaying: () => boolean,
): void {
	// False after an earlier pause by the system, so a call cannot undo unplugging.
	let didInterruptPlayback = false;
	TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
		if (paused && !permanent) {
			didInterruptPlayback = wasJustPlaying();
			emitEvent({ type: "interruptionBegan" });
		} else
			emitEvent({
				type: "interruptionEnded",
				shouldResume: !paused && didInterruptPlayback,
			});
	});
}
