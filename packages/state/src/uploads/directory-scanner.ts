import { splitIntoBatches } from "../sync/split-into-batches";
import { getFileKind } from "./classify-files";
import type { UploadContext } from "./upload-context";
import { getFilePath } from "./upload-job";
import type {
	DirectoryAccess,
	FileDescription,
	PickedFile,
} from "./upload-platform";

/** A file must stay unchanged for this long, or a copy may still be writing it. */
export const SETTLE_TIME_MS = 3_000;
/** A file this young is read on every scan, in case a stalled copy goes on. */
const RECHECK_AGE_MS = 60 * 60_000;
const SEEN_PREFIX = "upload:seen:";
const MAX_ENTRIES_PER_WRITE = 500;

type FileVersion = Pick<FileDescription, "sizeBytes" | "modifiedAtMs">;

interface Observation {
	file: PickedFile;
	/** When a scan first found this version of the file. */
	timeMs: number;
}

function isSameVersion(
	left: FileVersion | undefined,
	right: FileVersion,
): boolean {
	return (
		left?.sizeBytes === right.sizeBytes &&
		left.modifiedAtMs === right.modifiedAtMs
	);
}

function isAudio(file: PickedFile): boolean {
	return getFileKind(file) === "audio";
}

/** Finds the files of a watched directory that are new and completely written. */
export class DirectoryScanner {
	hasUnsettledFiles = false;
	private readonly context: UploadContext;
	private observationsByPath = new Map<string, Observation>();
	/** By storage key. */
	private seenVersions?: Map<string, FileVersion>;

	constructor(context: UploadContext) {
		this.context = context;
	}

	clearCache(): void {
		this.seenVersions = undefined;
	}

	async listSettledFiles(directory: DirectoryAccess): Promise<PickedFile[]> {
		const newFiles = await this.listNewFiles(directory);
		const nowMs = Date.now();
		const observations = newFiles.map((file) => {
			const previous = this.observationsByPath.get(getFilePath(file));
			const isUnchanged = previous && isSameVersion(previous.file, file);
			return { file, timeMs: isUnchanged ? previous.timeMs : nowMs };
		});
		this.observationsByPath = new Map(
			observations.map((item) => [getFilePath(item.file), item]),
		);
		const settledFiles = observations
			.filter(({ timeMs }) => nowMs - timeMs >= SETTLE_TIME_MS)
			.map(({ file }) => file);
		this.hasUnsettledFiles = settledFiles.length < newFiles.length;
		// Sidecars are held back, because they would not find audio that is still being copied.
		const settledAudio = settledFiles.filter(isAudio);
		return settledAudio.length < newFiles.filter(isAudio).length
			? settledAudio
			: settledFiles;
	}

	async markAsSeen(files: PickedFile[]): Promise<void> {
		this.clearCache();
		for (const batch of splitIntoBatches(files, MAX_ENTRIES_PER_WRITE))
			await this.context.storage.writeEntries(
				batch.map((file) => [
					SEEN_PREFIX + getFilePath(file),
					{
						sizeBytes: file.sizeBytes,
						modifiedAtMs: file.modifiedAtMs,
					},
				]),
			);
	}

	/** Includes the files that the jobs of an earlier launch ask for. */
	private async listNewFiles(
		directory: DirectoryAccess,
	): Promise<PickedFile[]> {
		const { jobs, storage } = this.context;
		const seenVersions =
			this.seenVersions ??
			(await storage.readEntries<FileVersion>(SEEN_PREFIX));
		this.seenVersions = seenVersions;
		const neededSizes = new Map(
			jobs
				.listJobsIn("needsFile")
				.map((job) => [getFilePath(job), job.sizeBytes]),
		);
		const files = await directory.listFiles((path) => {
			const seen = seenVersions.get(SEEN_PREFIX + path);
			return (
				!seen ||
				neededSizes.has(path) ||
				Date.now() - seen.modifiedAtMs < RECHECK_AGE_MS
			);
		});
		return files.filter((file) => {
			const path = getFilePath(file);
			return (
				neededSizes.get(path) === file.sizeBytes ||
				!isSameVersion(seenVersions.get(SEEN_PREFIX + path), file)
			);
		});
	}
}
