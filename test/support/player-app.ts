import { randomUUID } from "node:crypto";
import type { Api } from "@cratewell/api/api";
import { STREAM_LINK_LIFETIME_SECONDS } from "@cratewell/models/stream";
import type { Track } from "@cratewell/models/track";
import type { LocalFiles } from "@cratewell/state/player/local-files";
import { PlayerEngine } from "@cratewell/state/player/player-engine";
import { atom } from "jotai/vanilla";
import { onTestFinished, vi } from "vitest";
import { FakeAudioOutput } from "./fake-audio-output";
import { launchLibrary, rejectAsUnreachable } from "./library-app";
import { launchOfflineLibrary } from "./offline-library";

type PlaybackApi = Api["playback"];
type LibraryApp = Awaited<ReturnType<typeof launchLibrary>>;

const PROGRESS_INTERVAL_MS = 500;

/** Lets every pending promise of the engine settle. */
export function flushPromises() {
	return new Promise((resolve) => setImmediate(resolve));
}

function createPlaybackApi() {
	return {
		getStreamLink: vi.fn<PlaybackApi["getStreamLink"]>(
			async (trackId, copy) => ({
				url: `https://locker.example/${trackId}/${copy}?signature=${randomUUID()}`,
				expiresAt: new Date(
					Date.now() + STREAM_LINK_LIFETIME_SECONDS * 1_000,
				).toISOString(),
				format: "mp3",
				sizeBytes: 1,
				contentHash: "",
			}),
		),
		reportState: vi.fn<PlaybackApi["reportState"]>(async () => {}),
		getOtherDeviceState: vi.fn<PlaybackApi["getOtherDeviceState"]>(
			async () => undefined,
		),
	};
}

async function startPlayer(
	app: LibraryApp,
	api: ReturnType<typeof createPlaybackApi>,
) {
	const { context, library, store } = app;
	const { connectivity } = context;
	const output = new FakeAudioOutput();
	const downloadedIdsAtom = atom(new Set<string>());
	const openUris = new Set<string>();
	const localFiles: LocalFiles = {
		downloadedIdsAtom,
		async openFile(trackId) {
			if (!store.get(downloadedIdsAtom).has(trackId)) return null;
			const uri = `blob:${randomUUID()}`;
			openUris.add(uri);
			return {
				uri,
				format: "mp3",
				sizeBytes: 1,
				release: () => openUris.delete(uri),
			};
		},
	};
	vi.spyOn(connectivity, "probeServer").mockResolvedValue();
	context.api.playback = {
		...api,
		getStreamLink: (...parameters) =>
			store.get(connectivity.isOnlineAtom)
				? api.getStreamLink(...parameters)
				: rejectAsUnreachable(),
	};
	const artwork = {
		uriResolverAtom: atom(
			() => (key: string) => `https://locker.example/${key}`,
		),
	};
	const player = new PlayerEngine(context, {
		library,
		artwork,
		output,
		localFiles,
	});
	await player.waitUntilRestored();
	await flushPromises();

	return {
		...app,
		api,
		player,
		output,
		openUris,
		setDownloads: (trackIds: string[]) =>
			store.set(downloadedIdsAtom, new Set(trackIds)),
		setOnline: (isOnline: boolean) =>
			store.set(connectivity.isOnlineAtom, isOnline),
		listQueue: () =>
			store.get(player.queueAtom).entries.map(({ trackId }) => trackId),
		getCurrentId: () => store.get(player.currentTrackAtom)?.id,
		/** Moves the clock and the audio on. No timer fires for it, as on a phone in the background. */
		async listenFor(seconds: number) {
			await flushPromises();
			for (
				let elapsedMs = 0;
				elapsedMs < seconds * 1_000;
				elapsedMs += PROGRESS_INTERVAL_MS
			) {
				vi.advanceTimersByTime(PROGRESS_INTERVAL_MS);
				output.advancePosition(PROGRESS_INTERVAL_MS);
				await flushPromises();
			}
		},
	};
}

/** Launches a player on a fake clock, output and playback API. Its tracks have the ids and titles A to D, and last 180 s. */
export async function launchPlayer(trackFields: Partial<Track> = {}) {
	vi.useFakeTimers({ toFake: ["Date"] });
	onTestFinished(() => void vi.useRealTimers());
	const libraryApp = await launchOfflineLibrary(
		["A", "B", "C", "D"].map((id) => ({ id, title: id, ...trackFields })),
	);
	const app = await startPlayer(libraryApp, createPlaybackApi());
	const openTab = async () =>
		startPlayer(await launchLibrary(app.device), app.api);
	return {
		...app,
		openTab,
		restartApp() {
			app.stop();
			return openTab();
		},
	};
}

/** Like `launchPlayer`, with the queue A, B, C playing from the start of A. */
export async function launchPlayingPlayer(trackFields?: Partial<Track>) {
	const app = await launchPlayer(trackFields);
	app.player.playTracks(["A", "B", "C"]);
	await flushPromises();
	return app;
}
