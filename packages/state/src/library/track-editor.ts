import { ApiError } from "@cratewell/api/api-error";
import { LIMITS } from "@cratewell/models/limits";
import { type TrackFields, trackFieldsSchema } from "@cratewell/models/track";
import { MAX_TRACK_BATCH_SIZE } from "@cratewell/models/track-batch";
import { listEditedFields } from "@cratewell/models/track-edit";
import { fromByteArray } from "base64-js";
import type { Operation } from "../sync/operation";
import { splitIntoBatches } from "../sync/split-into-batches";
import type { EditQueue } from "./edit-queue";
import type { LibraryState } from "./library-state";

const partialFieldsSchema = trackFieldsSchema.partial();

interface EditOptions {
	/** True for values from a file beside the audio. They lose to every edit that the user made, on any device. */
	isImport?: boolean;
}

/** The same field values for each of several tracks. */
export interface TrackChange extends EditOptions {
	trackIds: readonly string[];
	fields: Partial<TrackFields>;
}

function createEditOperations(change: TrackChange): Operation[] {
	const fields = partialFieldsSchema.parse(change.fields);
	if (listEditedFields(fields).length === 0) return [];
	return splitIntoBatches(change.trackIds, MAX_TRACK_BATCH_SIZE).map(
		(trackIds) => ({
			kind: "editTracks",
			trackIds,
			fields,
			isImport: change.isImport,
		}),
	);
}

/**
 * Edits tracks. Each edit shows at once, online or offline, and its promise resolves when it is
 * durable on the device. It rejects, changing nothing, if the input is invalid or the write fails.
 */
export class TrackEditor {
	private readonly state: LibraryState;
	private readonly queue: EditQueue;

	constructor(state: LibraryState, queue: EditQueue) {
		this.state = state;
		this.queue = queue;
	}

	/** Pass only the fields that the user changed: each one overwrites other devices' earlier edits. */
	editTracks(
		trackIds: readonly string[],
		fields: Partial<TrackFields>,
	): Promise<void> {
		return this.applyChanges([{ trackIds, fields }]);
	}

	/** Like `editTracks`, with different values for different tracks. */
	applyChanges(changes: readonly TrackChange[]): Promise<void> {
		return this.queue.submitOperations(() =>
			changes.flatMap(createEditOperations),
		);
	}

	deleteTracks(trackIds: readonly string[]): Promise<void> {
		return this.queue.submitOperations(() =>
			splitIntoBatches(trackIds, MAX_TRACK_BATCH_SIZE).map((batch) => ({
				kind: "deleteTracks",
				trackIds: batch,
			})),
		);
	}

	/** Rejects with an ApiError of code `file_too_large` past `LIMITS.artworkBytes`. */
	async replaceArtwork(
		trackIds: readonly string[],
		bytes: Uint8Array,
		mimeType: string,
		{ isImport }: EditOptions = {},
	): Promise<void> {
		if (bytes.byteLength > LIMITS.artworkBytes)
			throw new ApiError(
				"file_too_large",
				`The image has ${bytes.byteLength} bytes; the limit is ${LIMITS.artworkBytes}`,
			);
		const imageId = this.state.context.platform.createId();
		await this.queue.submitOperations(
			() => [
				{
					kind: "replaceArtwork",
					trackIds: [...trackIds],
					imageId,
					isImport,
				},
			],
			{
				mimeType,
				base64: fromByteArray(bytes),
			},
		);
	}

	/** Counts one play. The server counts a `playId` once, whichever devices send it. */
	recordPlay(
		trackId: string,
		playId = this.state.context.platform.createId(),
	): Promise<void> {
		return this.queue.submitOperations(() => {
			const playCount =
				(this.state.tracks.getItem(trackId)?.playCount ?? 0) + 1;
			return [
				{ kind: "recordPlay", trackIds: [trackId], playId, playCount },
			];
		});
	}
}
