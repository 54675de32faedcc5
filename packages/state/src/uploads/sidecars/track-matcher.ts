import { normalizeName } from "@cratewell/models/album-key";
import type { Track } from "@cratewell/models/track";
import { groupBy } from "../../group-by";
import { memoizeByKey } from "../../library/memoize-by-key";
import type { UploadContext } from "../upload-context";
import { getFilePath, isFinished, type UploadJob } from "../upload-job";
import {
	getStem,
	isDiscDirectory,
	type ParsedPath,
	parsePath,
} from "./parsed-path";

/** Several tracks are formats of one song, such as "01.flac" and "01.mp3". */
export type Match = Track[] | "ambiguous" | "notUploadedYet" | null;

type Candidate = UploadJob | Track;

function isJob(candidate: Candidate): candidate is UploadJob {
	return "state" in candidate;
}

/** Returns how many directories above the file agree, or null if the paths name different albums. */
function countSharedAncestors(left: ParsedPath, right: ParsedPath) {
	const comparedCount = Math.min(
		left.ancestors.length,
		right.ancestors.length,
	);
	let sharedCount = 0;
	while (
		sharedCount < comparedCount &&
		left.ancestors[sharedCount] === right.ancestors[sharedCount]
	)
		sharedCount++;
	const albumDepth = isDiscDirectory(left.ancestors[0] ?? "") ? 2 : 1;
	return sharedCount >= Math.min(albumDepth, comparedCount)
		? sharedCount
		: null;
}

function isAmbiguous(candidates: Candidate[]): boolean {
	const files = [
		...new Map(
			candidates.map((item) => [item.contentHash ?? item.id, item]),
		).values(),
	];
	return (
		new Set(files.map((file) => file.folder)).size > 1 ||
		new Set(files.map((file) => file.fileName)).size < files.length
	);
}

/** Finds the audio that a sidecar refers to, in a snapshot of the queue and the library. */
export class TrackMatcher {
	private readonly context: UploadContext;
	private readonly audioJobs: UploadJob[];
	private candidatesByStem?: Map<string, Candidate[]>;
	private tracksByLabel?: Map<string, Track[]>;
	/** Thousands of files can share a name such as "Track 01". */
	private readonly groupByParent = memoizeByKey((stem: string) =>
		groupBy(
			this.listNamesakes(stem),
			(candidate) => parsePath(getFilePath(candidate)).ancestors[0],
		),
	);

	constructor(context: UploadContext, audioJobs: UploadJob[]) {
		this.context = context;
		this.audioJobs = audioJobs;
	}

	/** Returns the match of the first of `paths` that has one. Extensions may differ, as after a conversion. */
	matchPaths(paths: string[], sidecar: UploadJob): Match {
		const { trackFiles } = this.context.library;
		for (const path of paths) {
			const candidates = this.listBestCandidates(
				parsePath(path),
				sidecar,
			);
			if (candidates.length === 0) continue;
			if (candidates.some((item) => isJob(item) && !isFinished(item)))
				return "notUploadedYet";
			if (isAmbiguous(candidates)) return "ambiguous";
			const tracks = candidates.flatMap((item) =>
				isJob(item)
					? (trackFiles.findTrack(item.contentHash) ?? [])
					: item,
			);
			return tracks.length > 0 ? [...new Set(tracks)] : null;
		}
		return null;
	}

	/** Returns the only track that "Artist - Title" describes. */
	findTrackByLabel(label: string): Track | undefined {
		this.tracksByLabel ??= groupBy(
			this.context.library.listTracks(),
			(track) => normalizeName(`${track.artist} - ${track.title}`),
		);
		const tracks = this.tracksByLabel.get(normalizeName(label));
		return tracks?.length === 1 ? tracks[0] : undefined;
	}

	private listNamesakes(stem: string): Candidate[] {
		this.candidatesByStem ??= groupBy<Candidate, string>(
			[...this.audioJobs, ...this.context.library.listTracks()],
			({ fileName }) => getStem(fileName),
		);
		return this.candidatesByStem.get(stem) ?? [];
	}

	private listBestCandidates(
		path: ParsedPath,
		sidecar: UploadJob,
	): Candidate[] {
		const [parent] = path.ancestors;
		// A file that was picked alone has no parent, and may come from any directory.
		const candidates = parent
			? [parent, undefined].flatMap(
					(key) => this.groupByParent(path.stem).get(key) ?? [],
				)
			: this.listNamesakes(path.stem);
		const candidatesByScore = groupBy(candidates, (candidate) =>
			scoreCandidate(candidate, path, sidecar),
		);
		const bestScore = Math.max(0, ...candidatesByScore.keys());
		return candidatesByScore.get(bestScore) ?? [];
	}
}

/** Negative for a mismatch. Each criterion outweighs all that follow it. */
function scoreCandidate(
	candidate: Candidate,
	path: ParsedPath,
	{ selectionId }: UploadJob,
): number {
	const candidatePath = parsePath(getFilePath(candidate));
	const sharedCount = countSharedAncestors(path, candidatePath);
	if (sharedCount === null) return -1;
	const wasPickedTogether =
		isJob(candidate) && candidate.selectionId === selectionId;
	const hasSameExtension = candidatePath.name === path.name;
	return (
		sharedCount * 4 +
		Number(wasPickedTogether) * 2 +
		Number(hasSameExtension)
	);
}
