import type { AudioCopy } from "@cratewell/models/stream";
import type { Track } from "@cratewell/models/track";
import type { Atom } from "jotai/vanilla";
import type { AudioSource } from "./audio-output";
import { createPreferredCopyAtom } from "./data-saver";
import { calculateGain, VOLUME_LEVELLING } from "./levelling";
import type { LocalFile } from "./local-files";
import type { PlayerState } from "./player-state";

/** A source starts only on a link with this much life left, so ordinary tracks end before it expires. */
const MIN_STARTING_LIFETIME_MS = 30 * 60_000;

export interface SourceHandle {
	source: AudioSource;
	/** On the server's clock. Infinity for a local file. */
	expiresAtMs: number;
	/** The copy that was requested. Null for a local file. */
	copy: AudioCopy | null;
	release(): void;
}

/** Turns a track into a source: its download if there is one, else a signed link. */
export class SourceResolver {
	readonly preferredCopyAtom: Atom<AudioCopy>;
	/** The atoms that the result of `describeTrack` depends on. */
	readonly descriptionAtoms: Atom<unknown>[];
	private readonly state: PlayerState;
	private readonly levellingAtom;

	constructor(state: PlayerState) {
		const { context, dependencies } = state;
		this.state = state;
		this.preferredCopyAtom = createPreferredCopyAtom(context);
		this.levellingAtom = context.preferences.getAtom(VOLUME_LEVELLING);
		this.descriptionAtoms = [
			state.trackAtom,
			this.levellingAtom,
			dependencies.artwork.uriResolverAtom,
		];
	}

	/** Rejects with an ApiError if the track is not downloaded and the server gives no link. */
	async openSource(track: Track): Promise<SourceHandle> {
		const { context, dependencies } = this.state;
		const file = await dependencies.localFiles
			?.openFile(track.id)
			.catch(context.reportError);
		if (!file) return this.openStream(track);
		return {
			source: this.createSource(track, file, true),
			expiresAtMs: Number.POSITIVE_INFINITY,
			copy: null,
			release: () => file.release(),
		};
	}

	async openStream(track: Track): Promise<SourceHandle> {
		const { api, store } = this.state.context;
		const copy = store.get(this.preferredCopyAtom);
		const link = await api.playback.getStreamLink(track.id, copy);
		return {
			source: this.createSource(track, { ...link, uri: link.url }, false),
			expiresAtMs: Date.parse(link.expiresAt),
			copy,
			release() {},
		};
	}

	getLifetimeMs({ expiresAtMs }: SourceHandle): number {
		return expiresAtMs - this.state.context.clock.getTimeMs();
	}

	/** True if opening the track again now would give a better source to start on. */
	isOutdated(handle: SourceHandle): boolean {
		const { state } = this;
		const { isLocal, trackId } = handle.source;
		if (isLocal !== state.isDownloaded(trackId)) return true;
		if (isLocal || !state.isOnline) return false;
		return (
			handle.copy !== state.store.get(this.preferredCopyAtom) ||
			this.getLifetimeMs(handle) < MIN_STARTING_LIFETIME_MS
		);
	}

	describeTrack(track: Track): Pick<AudioSource, "gain" | "metadata"> {
		const { store, dependencies } = this.state;
		const { title, artist, album, replayGain } = track;
		const coverKey = dependencies.library.covers.getCoverKey(track.id);
		const resolveUri = store.get(dependencies.artwork.uriResolverAtom);
		const artworkUri = coverKey && resolveUri(coverKey, "medium");
		return {
			gain: calculateGain(replayGain, store.get(this.levellingAtom)),
			metadata: { title, artist, album, artworkUri },
		};
	}

	private createSource(
		track: Track,
		{ uri, format, sizeBytes, seekTable }: Omit<LocalFile, "release">,
		isLocal: boolean,
	): AudioSource {
		return {
			id: this.state.context.platform.createId(),
			trackId: track.id,
			uri,
			isLocal,
			format,
			sizeBytes,
			seekTable,
			durationMs: track.durationMs,
			...this.describeTrack(track),
		};
	}
}
