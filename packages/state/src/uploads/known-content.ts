import type { DeletedTrack } from "@cratewell/models/deleted-track";
import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import { groupBy } from "../group-by";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import type { UploadJob } from "./upload-job";

const UPLOADED_HASH_PREFIX = "upload:hash:";

/** Tells whether a file is in the library, or was until the user deleted it. */
export class KnownContent {
	private readonly context: AccountContext;
	private readonly tracksBySizeAtom: Atom<Map<number, Track[]>>;
	private readonly saveTask: BackgroundTask;
	private readonly unsavedHashes: string[] = [];
	private recentlyDeleted?: DeletedTrack[];

	constructor(context: AccountContext, library: LibraryEngine) {
		this.context = context;
		this.tracksBySizeAtom = atom((get) =>
			groupBy(get(library.tracksAtom), (track) => track.sizeBytes),
		);
		this.saveTask = new BackgroundTask(context, "upload-hashes", () =>
			context.storage.writeEntries(
				this.unsavedHashes
					.splice(0)
					.map((hash) => [UPLOADED_HASH_PREFIX + hash, true]),
			),
		);
		unsubscribeOnAbort(
			context.signal,
			library.onTracksRemoved(() => {
				this.recentlyDeleted = undefined;
			}),
		);
	}

	listTracksOfSize(sizeBytes: number): Track[] {
		return (
			this.context.store.get(this.tracksBySizeAtom).get(sizeBytes) ?? []
		);
	}

	findTrack({ sizeBytes, contentHash }: UploadJob): Track | undefined {
		return this.listTracksOfSize(sizeBytes).find(
			(track) => track.contentHash === contentHash,
		);
	}

	/** Records that the library holds `contentHash`, which the server forgets after a deletion. */
	recordHash(contentHash: string): void {
		this.unsavedHashes.push(contentHash);
		this.saveTask.requestRun();
	}

	/** For a hashed job that `findTrack` does not find. Rejects with an ApiError while offline. */
	async wasDeleted(job: UploadJob): Promise<boolean> {
		const { api, storage } = this.context;
		if (await storage.readValue(UPLOADED_HASH_PREFIX + job.contentHash))
			return true;
		this.recentlyDeleted ??= await api.library.getDeletedTracks();
		return this.recentlyDeleted.some(
			({ fileName, sizeBytes }) =>
				sizeBytes === job.sizeBytes &&
				fileName === job.fileName.normalize(),
		);
	}
}
