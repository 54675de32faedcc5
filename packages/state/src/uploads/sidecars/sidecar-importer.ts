import { ApiError } from "@cratewell/api/api-error";
import throttle from "throttleit";
import { groupBy } from "../../group-by";
import { waitForAtom } from "../../store";
import {
	BackgroundTask,
	reportUnexpectedError,
} from "../../sync/background-task";
import { COVER_NAMES } from "../classify-files";
import type { UploadContext } from "../upload-context";
import { ACTIVE_STATES, type SidecarKind, type UploadJob } from "../upload-job";
import { getAlbumFolder, importCover, isNearby } from "./import-cover";
import { importCueSheet, importLyrics } from "./import-details";
import { importPlaylist } from "./import-playlist";
import { getStem } from "./parsed-path";
import {
	type ImportContext,
	SidecarError,
	type SidecarImport,
} from "./sidecar-import";
import { TrackMatcher } from "./track-matcher";

/** Each pass indexes the whole queue, so passes are spaced out while uploads run. */
const BUSY_PASS_INTERVAL_MS = 2_000;

const IMPORTS: [SidecarKind, SidecarImport][] = [
	["cover", importCover],
	["lyrics", importLyrics],
	["cueSheet", importCueSheet],
	["playlist", importPlaylist],
];

/** False for audio that no retry can turn into a track, which sidecars must not wait for. */
function canBecomeTrack({ kind, reason }: UploadJob): boolean {
	return (
		kind === "audio" &&
		(!reason || reason === "interrupted" || reason === "unreadableFile")
	);
}

function createImportContext(context: UploadContext): ImportContext {
	const audioJobs = context.jobs.listJobs().filter(canBecomeTrack);
	const getAlbumKey = (job: UploadJob) =>
		`${job.selectionId}/${getAlbumFolder(job.folder) ?? ""}`;
	const audioByAlbum = groupBy(audioJobs, getAlbumKey);
	return {
		...context,
		matcher: new TrackMatcher(context, audioJobs),
		listNearbyAudio: (sidecar) =>
			(audioByAlbum.get(getAlbumKey(sidecar)) ?? []).filter((job) =>
				isNearby(sidecar, job),
			),
	};
}

/** The first cover to run wins: a disc's own before its album's, and "cover" before "folder". */
function comparePrecedence(left: UploadJob, right: UploadJob): number {
	const getRank = (job: UploadJob) =>
		COVER_NAMES.indexOf(getStem(job.fileName));
	return (
		(right.folder?.length ?? 0) - (left.folder?.length ?? 0) ||
		getRank(left) - getRank(right)
	);
}

function describeFailure(
	context: UploadContext,
	error: unknown,
): Partial<UploadJob> {
	if (error instanceof SidecarError)
		return { state: "failed", reason: error.reason };
	reportUnexpectedError(context, error);
	return {
		state: "failed",
		reason: "importFailed",
		error: error instanceof ApiError ? error.message : undefined,
	};
}

async function runPass(context: UploadContext): Promise<void> {
	const { jobs, library, signal, store } = context;
	await waitForAtom(store, library.hasSyncedAtom, signal);
	const importContext = createImportContext(context);
	const sidecarsByKind = groupBy(
		jobs.listJobsIn("awaitingAudio").filter((job) => jobs.isOwnJob(job)),
		({ kind }) => kind,
	);
	sidecarsByKind.get("cover")?.sort(comparePrecedence);
	for (const [kind, importSidecar] of IMPORTS)
		for (const job of sidecarsByKind.get(kind) ?? []) {
			if (signal.aborted || !jobs.getJob(job.id)) continue;
			const change = await importSidecar(importContext, job).catch(
				(error: unknown) => describeFailure(context, error),
			);
			if (change) jobs.updateJob(job.id, change);
		}
}

/** Turns covers, lyrics, cue sheets and playlists into library edits once their audio has arrived. */
export function importSidecars(context: UploadContext): void {
	const { jobs } = context;
	const task = new BackgroundTask(context, "upload-sidecars", () =>
		runPass(context),
	);
	const requestSpacedRun = throttle(
		() => task.requestRun(),
		BUSY_PASS_INTERVAL_MS,
	);
	jobs.onChange((previous, next) => {
		const isProgress =
			previous?.state === "uploading" && next?.state === "uploading";
		if (isProgress || !jobs.hasJobsIn("awaitingAudio")) return;
		if (jobs.hasJobsIn(...ACTIVE_STATES)) requestSpacedRun();
		else task.requestRun();
	});
}
