import { DeviceEventEmitter, Platform } from "react-native";

const isAndroid = Platform.OS === "android";
const ANDROID_ONLY_EVENT = /^(android-|remote-play-(id|search)|remote-skip)/;
const PROGRESS_INTERVAL_SECONDS = 0.5;

interface NativeTrack {
	url: string;
	title: string;
	artist: string;
	album: string;
	artwork?: string;
	duration: number;
}

function createInitialState() {
	return {
		setupOptions: null,
		options: { capabilities: [] as string[] },
		queue: [] as NativeTrack[],
		index: 0,
		position: 0,
		volume: 1,
		playWhenReady: false,
		playbackState: "none" as "none" | "ready" | "ended" | "error",
	};
}

let state = createInitialState();
const subscribedEvents = new Set<string>();

/** Resolves in a later task, as a hop between threads does. Never resolves once the process is killed. */
function waitForThreadHop() {
	const callerState = state;
	return new Promise<void>((resolve) => {
		setImmediate(() => state === callerState && resolve());
	});
}

async function emitEvent(name: string, payload?: object) {
	await waitForThreadHop();
	DeviceEventEmitter.emit(name, payload);
}

function setPlayWhenReady(playWhenReady: boolean) {
	if (state.playWhenReady === playWhenReady) return;
	state.playWhenReady = playWhenReady;
	emitEvent("playback-play-when-ready-changed", { playWhenReady });
}

function setPlaybackState(playbackState: typeof state.playbackState) {
	state.playbackState = playbackState;
	return emitEvent("playback-state", { state: playbackState });
}

function activateTrack(index: number) {
	// iOS creates a new AVPlayer after an error.
	if (!isAndroid && state.playbackState === "error") state.volume = 1;
	Object.assign(state, { index, position: 0 });
	const track = state.queue[index];
	emitEvent("playback-active-track-changed", track ? { index, track } : {});
	setPlaybackState(track ? "ready" : "none");
}

function assertIndex(index: number) {
	if (!state.queue[index]) throw new Error(`index_out_of_bounds: ${index}`);
}

function removeTrack(index: number) {
	state.queue.splice(index, 1);
	if (index < state.index) state.index -= 1;
	else if (index === state.index)
		activateTrack(index < state.queue.length ? index : 0);
}

const playerMethods = {
	updateOptions(options) {
		state.options = options;
	},
	add(tracks: NativeTrack[]) {
		for (const { url } of tracks)
			if (!/^(https?|file):\/\//.test(url))
				throw new Error(`invalid_track_object: url is ${url}`);
		const index = state.queue.push(...tracks) - tracks.length;
		if (index === 0) activateTrack(0);
		return index;
	},
	remove(indexes: number[]) {
		indexes.forEach(assertIndex);
		indexes.toSorted((a, b) => b - a).forEach(removeTrack);
	},
	removeUpcomingTracks: () => void state.queue.splice(state.index + 1),
	skip(index: number, position: number) {
		assertIndex(index);
		activateTrack(index);
		state.position = Math.max(position, 0);
	},
	updateMetadataForTrack(index: number, metadata: object) {
		assertIndex(index);
		state.queue[index] = { ...state.queue[index], ...metadata };
	},
	play: () => setPlayWhenReady(true),
	pause: () => setPlayWhenReady(false),
	seekTo(position: number) {
		state.position = position;
	},
	setVolume(volume: number) {
		state.volume = volume;
	},
	reset() {
		setPlayWhenReady(false);
		state.queue = [];
		activateTrack(0);
	},
	getQueue: () => [...state.queue],
	getTrack: (index: number) => state.queue[index],
	getActiveTrackIndex: () => (state.queue.length > 0 ? state.index : null),
	getPlayWhenReady: () => state.playWhenReady,
	getPlaybackState: () => ({ state: state.playbackState }),
};

function createNativeMethod(method) {
	return async (...parameters) => {
		await waitForThreadHop();
		if (!state.setupOptions) throw new Error("player_not_initialized");
		return method(...parameters);
	};
}

/** Stands in for the native module only: the library's JavaScript runs as it does on a device. */
export const trackPlayerModule = {
	...Object.fromEntries(
		Object.entries(playerMethods).map(([name, method]) => [
			name,
			createNativeMethod(method),
		]),
	),
	async setupPlayer(options) {
		await waitForThreadHop();
		if (state.setupOptions) throw new Error("player_already_initialized");
		state.setupOptions = options;
	},
	getConstants: () => ({
		CAPABILITY_PLAY: "play",
		CAPABILITY_PAUSE: "pause",
		CAPABILITY_SEEK_TO: "seek",
		CAPABILITY_SKIP_TO_NEXT: "next",
		CAPABILITY_SKIP_TO_PREVIOUS: "previous",
	}),
	addListener(name: string) {
		if (!isAndroid && ANDROID_ONLY_EVENT.test(name))
			throw new Error(`${name} is not a supported event type`);
		subscribedEvents.add(name);
	},
	removeListeners() {},
};

export const nativePlayer = {
	emitEvent,
	getState: () => state,
	/** The track that the lock screen and the car show. */
	getActiveTrack: () => state.queue[state.index],
	/** The track that is audible, if any. */
	getPlayingTrack: () =>
		state.playWhenReady && state.playbackState === "ready"
			? state.queue[state.index]
			: undefined,

	/** Presses a lock screen control, which exists only if the app declared its capability. */
	pressRemoteButton(capability: string, payload?: object) {
		expect(state.options.capabilities).toContain(capability);
		return emitEvent(`remote-${capability}`, payload);
	},

	/** Plays up to `seconds` of audio at once, with the events that real playback sends. */
	async advancePlayback(seconds: number) {
		const stepCount = seconds / PROGRESS_INTERVAL_SECONDS;
		for (let step = 0; step < stepCount; step += 1) {
			const track = nativePlayer.getPlayingTrack();
			if (!track) return;
			state.position += PROGRESS_INTERVAL_SECONDS;
			const { position, index, queue } = state;
			if (position < track.duration)
				await emitEvent("playback-progress-updated", {
					position,
					track: index,
				});
			else if (queue[index + 1]) activateTrack(index + 1);
			else await setPlaybackState("ended");
		}
	},

	failPlayback: () => setPlaybackState("error"),
	/** What unplugging does on both platforms, and a call on iOS. No remote command is sent. */
	pauseBySystem: () => setPlayWhenReady(false),

	reset() {
		state = createInitialState();
		for (const name of subscribedEvents)
			DeviceEventEmitter.removeAllListeners(name);
	},
};
