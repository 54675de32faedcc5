import type { Track } from "@cratewell/models/track";
import { ACTIVE_STATES, isFinished, type UploadJob } from "../upload-job";
import { isDiscDirectory } from "./parsed-path";
import {
	type ImportContext,
	readBytes,
	type SidecarImport,
} from "./sidecar-import";

/** Returns `folder`, or its parent if it is a disc directory such as "CD1". */
export function getAlbumFolder(folder: string | null): string | null {
	const segments = folder?.split("/") ?? [];
	const isDisc = isDiscDirectory(segments.pop() ?? "");
	return isDisc ? segments.join("/") || null : folder;
}

export function isNearby(
	sidecar: UploadJob,
	{ folder }: UploadJob | Track,
): boolean {
	return (
		folder === sidecar.folder || getAlbumFolder(folder) === sidecar.folder
	);
}

function listCoveredTracks(context: ImportContext, cover: UploadJob): Track[] {
	const audioJobs = context.listNearbyAudio(cover);
	// A cover can reach a watched directory later than its audio.
	if (audioJobs.length === 0 && cover.isAutomatic)
		return context.library
			.listTracks()
			.filter((track) => isNearby(cover, track));
	return audioJobs.flatMap(
		(job) => context.library.trackFiles.findTrack(job.contentHash) ?? [],
	);
}

/** Serves the tracks that have arrived, and goes on waiting for those that the user may yet upload. */
export const importCover: SidecarImport = async (context, job) => {
	const { library } = context;
	const audioJobs = context.listNearbyAudio(job);
	if (audioJobs.some(({ state }) => ACTIVE_STATES.includes(state)))
		return null;
	const servedIds = job.servedTrackIds ?? [];
	const trackIds = listCoveredTracks(context, job)
		.filter(({ id, artworkKey }) => !artworkKey && !servedIds.includes(id))
		.map(({ id }) => id);
	if (trackIds.length > 0) {
		const subtype = /\.(png|webp)$/i.exec(job.fileName)?.[1] ?? "jpeg";
		const mimeType = `image/${subtype.toLowerCase()}`;
		const bytes = await readBytes(context, job);
		await library.editor.replaceArtwork(trackIds, bytes, mimeType, {
			isImport: true,
		});
		// The outbox holds its images in memory, so they go one at a time.
		await library.flushOutbox();
	}
	const servedTrackIds = [...servedIds, ...trackIds];
	if (!audioJobs.every(isFinished))
		return trackIds.length > 0 ? { servedTrackIds } : null;
	return servedTrackIds.length > 0
		? { state: "done" }
		: { state: "skipped", reason: "unusedCover" };
};
