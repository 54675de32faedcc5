import { hasErrorCode } from "@cratewell/api/api-error";
import type { TrackDetail } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import { unsubscribeOnAbort } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import type { OutboxEntry } from "../sync/outbox";
import {
	buildDetailState,
	type DetailCache,
	type DetailState,
	EMPTY_CONTENT,
	hasContent,
	isDetailEdit,
	type StoredDetail,
} from "./detail-state";
import type { LibraryState } from "./library-state";
import { memoizeByKey } from "./memoize-by-key";

const DETAIL_PREFIX = "library:detail:";

/** Lyrics and chapters, which sync pages leave out. They are fetched on demand and then kept on the device. */
export class TrackDetails {
	/** Subscribing to the atom loads the detail, and keeps it current. */
	readonly getDetailAtom: (trackId: string) => Atom<DetailState>;
	private readonly state: LibraryState;
	private readonly observedIds = new Set<string>();
	/** The tracks to fetch again after a reconnect. */
	private readonly retryIds = new Set<string>();
	private readonly getCacheAtom = memoizeByKey((_trackId: string) =>
		atom<DetailCache>({}),
	);

	constructor(state: LibraryState) {
		const { store, storage, connectivity, signal, reportError } =
			state.context;
		this.state = state;
		this.getDetailAtom = memoizeByKey((trackId) =>
			this.createDetailAtom(trackId),
		);
		state.tracks.onChange((changes) => {
			const outdatedIds = changes
				.filter(({ id, previous, next }) =>
					previous
						? next && next.detailVersion !== previous.detailVersion
						: this.observedIds.has(id),
				)
				.map(({ id }) => id);
			this.reloadStoredDetails(outdatedIds).catch(reportError);
		});
		state.localCopy.onTracksDeleted((trackIds) => {
			storage
				.writeEntries(
					trackIds.map((id) => [DETAIL_PREFIX + id, undefined]),
				)
				.catch(reportError);
		});
		unsubscribeOnAbort(
			signal,
			store.sub(connectivity.isOnlineAtom, () => {
				if (!store.get(connectivity.isOnlineAtom)) return;
				const trackIds = [...this.retryIds];
				this.retryIds.clear();
				this.reloadStoredDetails(trackIds).catch(reportError);
			}),
		);
	}

	/**
	 * Resolves once the track's current detail is stored on the device. Rejects with an ApiError if
	 * it cannot be fetched. A track without lyrics and chapters needs no request.
	 */
	async loadDetail(trackId: string): Promise<void> {
		const { localCopy, context } = this.state;
		if (!localCopy.isLoaded) await localCopy.readStorage();
		await this.runLocked(trackId, async () => {
			const stored = await context.storage.readValue<StoredDetail>(
				DETAIL_PREFIX + trackId,
			);
			if (stored)
				context.store.set(this.getCacheAtom(trackId), {
					detail: stored,
				});
			const track = localCopy.replica.log.tracks.get(trackId);
			if (!track || stored?.detailVersion === track.detailVersion) return;
			// A stored version may be ahead of the pulled one, so only the server can replace it.
			const detail =
				stored || hasContent(track)
					? await context.api.library.getTrack(trackId)
					: { ...track, ...EMPTY_CONTENT };
			await this.storeDetail(detail);
		});
	}

	/** Stores the server's response to an edit, so the edit still shows once it has left the outbox. */
	async storeEditResult(
		entry: OutboxEntry,
		track: TrackDetail,
	): Promise<void> {
		if (isDetailEdit(entry))
			await this.runLocked(track.id, () => this.storeDetail(track));
	}

	private runLocked(
		trackId: string,
		task: () => Promise<void>,
	): Promise<void> {
		return this.state.context.platform.instances.runPreemptible(
			DETAIL_PREFIX + trackId,
			task,
		);
	}

	private async storeDetail({
		id,
		detailVersion,
		lyrics,
		lyricTimings,
		chapters,
	}: TrackDetail): Promise<void> {
		const { storage, store } = this.state.context;
		const detail = { detailVersion, lyrics, lyricTimings, chapters };
		await storage.writeEntries([[DETAIL_PREFIX + id, detail]]);
		store.set(this.getCacheAtom(id), { detail });
	}

	private refreshDetail(trackId: string): Promise<void> {
		const { context } = this.state;
		return this.loadDetail(trackId).catch((error: unknown) => {
			context.store.set(this.getCacheAtom(trackId), (cache) => ({
				...cache,
				hasFailed: true,
			}));
			// Each internal error causes a reconnect, so retrying it then would never pause.
			if (!hasErrorCode(error, "internal_error"))
				this.retryIds.add(trackId);
			reportUnexpectedError(context, error);
		});
	}

	/** Keeps the lyrics of downloaded tracks current. One request at a time, since a batch edit can outdate many. */
	private async reloadStoredDetails(trackIds: string[]): Promise<void> {
		for (const trackId of trackIds) {
			if (
				this.observedIds.has(trackId) ||
				(await this.state.context.storage.readValue(
					DETAIL_PREFIX + trackId,
				))
			)
				await this.refreshDetail(trackId);
		}
	}

	private createDetailAtom(trackId: string): Atom<DetailState> {
		const { state } = this;
		const inputsAtom = state.createDeepEqualAtom(() => ({
			isLoaded: state.localCopy.isLoaded,
			track: state.localCopy.replica.log.tracks.get(trackId),
			edits: state.activeEntries.filter(isDetailEdit),
		}));
		const observerAtom = atom(null);
		observerAtom.onMount = () => {
			this.observedIds.add(trackId);
			this.refreshDetail(trackId);
			return () => this.observedIds.delete(trackId);
		};
		return atom((get): DetailState => {
			get(observerAtom);
			const { isLoaded, track, edits } = get(inputsAtom);
			if (!track) return { status: isLoaded ? "unavailable" : "loading" };
			return buildDetailState(
				track,
				get(this.getCacheAtom(trackId)),
				edits,
			);
		});
	}
}
