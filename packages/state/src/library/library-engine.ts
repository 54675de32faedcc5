import type { Artwork } from "@cratewell/models/artwork";
import type { Track } from "@cratewell/models/track";
import type { Atom } from "jotai/vanilla";
import type { Unsubscribe } from "../platform";
import type { AccountContext } from "../session/account-context";
import { waitForAtom } from "../store";
import { SyncEngine } from "../sync/sync-engine";
import { Albums } from "./albums";
import { Artists } from "./artists";
import { Covers } from "./covers";
import { EditQueue } from "./edit-queue";
import { LibraryState } from "./library-state";
import { memoizeByKey } from "./memoize-by-key";
import { Mixes } from "./mixes";
import { Playlists } from "./playlists";
import { AlbumRepair } from "./repair/album-repair";
import { Search } from "./search";
import { SearchHistory } from "./search-history";
import { Songs } from "./songs";
import { TrackDetails } from "./track-details";
import { TrackEditor } from "./track-editor";
import { TrackFiles } from "./track-files";

/**
 * The device's copy of one account's library. Reads never wait for the network, and include the
 * edits that are not sent yet. It loads and syncs from construction until `context.signal` aborts.
 *
 * Each `get...Atom` method returns the same atom for the same arguments, so it can be called while
 * rendering. An atom notifies only when its own value changes.
 */
export class LibraryEngine {
	/** True once the local copy has been read. Until then every list is empty. */
	readonly isLoadedAtom: Atom<boolean>;
	/** True once this device has received the whole library. Until then an empty list may only be incomplete. */
	readonly hasSyncedAtom: Atom<boolean>;
	/** Changes whenever a `get...` method may return something new. */
	readonly versionAtom: Atom<number>;
	readonly getTrackAtom: (trackId: string) => Atom<Track | undefined>;
	readonly songs: Songs;
	readonly albums: Albums;
	readonly artists: Artists;
	readonly playlists: Playlists;
	readonly mixes: Mixes;
	readonly covers: Covers;
	readonly details: TrackDetails;
	readonly trackFiles: TrackFiles;
	readonly search: Search;
	readonly searchHistory: SearchHistory;
	readonly editor: TrackEditor;
	readonly repair: AlbumRepair;
	readonly outbox: Omit<EditQueue, "submitOperations">;
	private readonly state: LibraryState;
	private readonly sync: SyncEngine;

	constructor(context: AccountContext) {
		const state = new LibraryState(context);
		const sync = new SyncEngine(context, state.localCopy, {
			onTrackEdited: (entry, track) =>
				this.details.storeEditResult(entry, track),
			pullSearchHistory: () => this.searchHistory.pullHistory(),
		});
		const queue = new EditQueue(state, sync);
		this.state = state;
		this.sync = sync;
		this.outbox = queue;
		this.versionAtom = state.versionAtom;
		this.isLoadedAtom = state.createAtom(() => state.localCopy.isLoaded);
		this.hasSyncedAtom = state.createAtom(
			() =>
				state.localCopy.isLoaded &&
				state.localCopy.replica.head.hasSynced,
		);
		this.getTrackAtom = memoizeByKey((trackId) =>
			state.createAtom(() => this.getTrack(trackId)),
		);
		this.songs = new Songs(state);
		this.albums = new Albums(state);
		this.artists = new Artists(state, this.albums);
		this.playlists = new Playlists(state, queue);
		this.mixes = new Mixes(state, sync);
		this.covers = new Covers(state, this.albums);
		this.details = new TrackDetails(state);
		this.trackFiles = new TrackFiles(state);
		this.search = new Search(state, this);
		this.searchHistory = new SearchHistory(state, queue);
		this.editor = new TrackEditor(state, queue);
		this.repair = new AlbumRepair(state, this.albums, this.editor);
		sync.startSync();
	}

	/** Resolves once `isLoadedAtom` is true, or early if the session ends. */
	waitUntilLoaded(): Promise<void> {
		const { store, signal } = this.state.context;
		return waitForAtom(store, this.isLoadedAtom, signal);
	}

	getTrack(trackId: string): Track | undefined {
		return this.state.tracks.getItem(trackId);
	}

	/** Returns a new array of every track, in no particular order. */
	listTracks(): Track[] {
		return this.state.tracks.listItems();
	}

	/** Returns a cover's blurhash, colours and size. Undefined for an image that is still in the outbox. */
	getArtwork(artworkKey: string): Artwork | undefined {
		return this.state.localCopy.replica.log.artworks.get(artworkKey);
	}

	/**
	 * Calls `listener`, in every instance, with the tracks that the user deleted on any device. An id
	 * can be reported more than once, or be unknown. A track that a resync merely did not list is not
	 * reported, because its download may be the only copy.
	 */
	onTracksRemoved(listener: (trackIds: string[]) => void): Unsubscribe {
		return this.state.localCopy.onTracksDeleted(listener);
	}

	/** Sends the outbox and pulls every change. Resolves to false if either fails; never rejects. */
	syncNow(): Promise<boolean> {
		return this.sync.syncNow();
	}

	/** Tries once to send the outbox, and resolves to the number of edits that remain unsent. */
	async flushOutbox(): Promise<number> {
		await this.sync.pushOutbox();
		return this.state.context.store.get(this.outbox.pendingCountAtom);
	}
}
