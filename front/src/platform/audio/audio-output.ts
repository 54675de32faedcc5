import type {
	AudioOutput,
	AudioSource,
} from "@cratewell/state/player/audio-output";
import { Platform } from "react-native";
import TrackPlayer, { Capability, Event } from "react-native-track-player";
import { reportError } from "~/diagnostics/report-error";
import { createOutputEvents } from "./output-events";

const REMOTE_COMMANDS = [
	[Event.RemotePlay, "play"],
	[Event.RemotePause, "pause"],
	[Event.RemotePlayPause, "togglePlayback"],
	[Event.RemoteNext, "next"],
	[Event.RemotePrevious, "previous"],
] as const;

function convertToNativeTrack({ id, uri, durationMs, metadata }: AudioSource) {
	const { artworkUri, ...names } = metadata;
	return {
		...names,
		id,
		url: uri,
		duration: durationMs / 1_000,
		artwork: artworkUri ?? undefined,
	};
}

async function setUpPlayer(): Promise<void> {
	await TrackPlayer.setupPlayer({
		autoHandleInterruptions: Platform.OS === "android",
	});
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

export function createAudioOutput(): AudioOutput {
	const { onEvent, emitEvent } = createOutputEvents();
	let current: AudioSource | null = null;
	let next: AudioSource | null = null;
	let volume = 1;
	let lastCall: Promise<unknown> | undefined;

	function enqueueCall(call: () => Promise<unknown>): void {
		lastCall = (lastCall ?? setUpPlayer()).then(call).catch(reportError);
	}

	function applyVolume(): void {
		const level = volume * (current?.gain ?? 1);
		if (current) enqueueCall(() => TrackPlayer.setVolume(level));
	}

	TrackPlayer.registerPlaybackService(() => async () => {});
	for (const [event, command] of REMOTE_COMMANDS)
		TrackPlayer.addEventListener(event, () =>
			emitEvent({ type: "remoteCommand", command }),
		);
	TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
		emitEvent({ type: "remoteSeek", positionMs: position * 1_000 }),
	);
	TrackPlayer.addEventListener(
		Event.PlaybackProgressUpdated,
		({ position }) => {
			if (!current) return;
			const positionMs = position * 1_000;
			emitEvent({ type: "progress", sourceId: current.id, positionMs });
		},
	);
	TrackPlayer.addEventListener(Event.PlaybackError, () => {
		if (current) emitEvent({ type: "error", sourceId: current.id });
	});
	TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => {
		if (current)
			emitEvent({
				type: "ended",
				sourceId: current.id,
				nextSourceId: null,
			});
	});
	TrackPlayer.addEventListener(
		Event.PlaybackActiveTrackChanged,
		({ track }) => {
			if (!current || !next || track?.id !== next.id) return;
			const sourceId = current.id;
			[current, next] = [next, null];
			applyVolume();
			emitEvent({ type: "ended", sourceId, nextSourceId: current.id });
		},
	);

	return {
		onEvent,
		loadSource(source, positionMs) {
			[current, next] = [source, null];
			enqueueCall(async () => {
				await TrackPlayer.pause();
				await TrackPlayer.setQueue([convertToNativeTrack(source)]);
				await TrackPlayer.skip(0, positionMs / 1_000);
			});
			applyVolume();
		},
		setNextSource(source) {
			next = source;
			enqueueCall(async () => {
				await TrackPlayer.removeUpcomingTracks();
				if (source) await TrackPlayer.add(convertToNativeTrack(source));
			});
		},
		updateSource(source) {
			if (source.id === next?.id) next = source;
			if (source.id !== current?.id) return;
			current = source;
			applyVolume();
			enqueueCall(() =>
				TrackPlayer.updateNowPlayingMetadata(
					convertToNativeTrack(source),
				),
			);
		},
		play: () => enqueueCall(TrackPlayer.play),
		pause: () => enqueueCall(TrackPlayer.pause),
		seekTo: (positionMs) =>
			enqueueCall(() => TrackPlayer.seekTo(positionMs / 1_000)),
		setVolume(nextVolume) {
			volume = nextVolume;
			applyVolume();
		},
		unloadSources() {
			[current, next] = [null, null];
			enqueueCall(TrackPlayer.reset);
		},
	};
}
