import { atom } from "jotai/vanilla";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import { splitIntoBatches } from "../sync/split-into-batches";
import { getFileKind } from "./classify-files";
import { enqueueFiles } from "./enqueue-files";
import type { UploadContext } from "./upload-context";
import { getFilePath } from "./upload-job";
import type {
	DirectoryAccess,
	FileDescription,
	PickedFile,
} from "./upload-platform";

const SEEN_PREFIX = "upload:seen:";
const SCAN_INTERVAL_MS = 15_000;
/** A file must stay unchanged for this long, or it may still be being copied. */
const SETTLE_TIME_MS = 3_000;
/** A file this young is read on every scan, in case a stalled copy goes on. */
const RECHECK_AGE_MS = 60 * 60_000;
const MAX_ENTRIES_PER_WRITE = 500;

type FileVersion = Pick<FileDescription, "sizeBytes" | "modifiedAtMs">;

interface WatchedDirectory {
	name: string;
	status: "watching" | "needsPermission" | "unavailable";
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

/**
 * Queues the files that appear in one directory. It only reads, and queues each path once, so
 * removing a job or deleting a track is final.
 */
export class DirectoryWatcher {
	readonly isSupported: boolean;
	readonly directoryAtom = atom<WatchedDirectory | null>(null);
	private readonly context: UploadContext;
	private readonly topic: string;
	private readonly scanTask: BackgroundTask;
	private scanTimer?: ReturnType<typeof setTimeout>;
	/** The new files of the last scan, with the time at which each last changed. */
	private unsettledFiles = new Map<
		string,
		FileVersion & { observedAtMs: number }
	>();

	constructor(context: UploadContext) {
		this.context = context;
		this.isSupported = context.files.directoryRegistry !== null;
		this.topic = `upload-directory:${context.userId}`;
		this.scanTask = new BackgroundTask(context, "upload-scan", () =>
			this.runScan(),
		);
	}

	startWatching(): void {
		if (!this.isSupported) return;
		const { platform, signal } = this.context;
		const requestScan = () => this.scanTask.requestRun();
		unsubscribeOnAbort(signal, platform.onForeground(requestScan));
		unsubscribeOnAbort(
			signal,
			platform.instances.onMessage(this.topic, requestScan),
		);
		unsubscribeOnAbort(signal, () => clearTimeout(this.scanTimer));
		requestScan();
	}

	async chooseDirectory(): Promise<void> {
		const { files, userId } = this.context;
		if (await files.directoryRegistry?.chooseDirectory(userId))
			await this.announceChange();
	}

	async requestPermission(): Promise<void> {
		await (await this.loadDirectory())?.requestPermission();
		await this.announceChange();
	}

	async stopWatching(): Promise<void> {
		await this.context.files.directoryRegistry?.deleteDirectory(
			this.context.userId,
		);
		await this.announceChange();
	}

	private async announceChange(): Promise<void> {
		this.context.platform.instances.broadcastMessage(this.topic, null);
		await this.scanTask.requestRun();
	}

	private loadDirectory() {
		return this.context.files.directoryRegistry?.loadDirectory(
			this.context.userId,
		);
	}

	private async runScan(): Promise<void> {
		const { signal, store } = this.context;
		clearTimeout(this.scanTimer);
		const directory = await this.loadDirectory();
		if (!directory) return store.set(this.directoryAtom, null);
		const { name } = directory;
		if (!(await directory.hasPermission()))
			return store.set(this.directoryAtom, {
				name,
				status: "needsPermission",
			});
		const newFiles = await this.listNewFiles(directory).catch(() => null);
		store.set(this.directoryAtom, {
			name,
			status: newFiles ? "watching" : "unavailable",
		});
		const settledFiles = this.selectSettledFiles(newFiles ?? []);
		if (settledFiles.length > 0) await this.queueFiles(settledFiles);
		const isSettling = settledFiles.length < this.unsettledFiles.size;
		if (!signal.aborted)
			this.scanTimer = setTimeout(
				() => this.scanTask.requestRun(),
				isSettling ? SETTLE_TIME_MS : SCAN_INTERVAL_MS,
			);
	}

	/** Includes the files that jobs of an earlier launch ask for. */
	private async listNewFiles(
		directory: DirectoryAccess,
	): Promise<PickedFile[]> {
		const { jobs, storage } = this.context;
		const seenVersions =
			await storage.readEntries<FileVersion>(SEEN_PREFIX);
		for (const job of jobs.listJobsIn("needsFile"))
			seenVersions.delete(SEEN_PREFIX + getFilePath(job));
		const files = await directory.listFiles((path) => {
			const seen = seenVersions.get(SEEN_PREFIX + path);
			return !seen || Date.now() - seen.modifiedAtMs < RECHECK_AGE_MS;
		});
		return files.filter(
			(file) =>
				!isSameVersion(
					seenVersions.get(SEEN_PREFIX + getFilePath(file)),
					file,
				),
		);
	}

	private selectSettledFiles(files: PickedFile[]): PickedFile[] {
		const nowMs = Date.now();
		const previousFiles = this.unsettledFiles;
		this.unsettledFiles = new Map();
		const settledFiles = files.filter((file) => {
			const previous = previousFiles.get(getFilePath(file));
			const observedAtMs =
				previous && isSameVersion(previous, file)
					? previous.observedAtMs
					: nowMs;
			this.unsettledFiles.set(getFilePath(file), {
				...file,
				observedAtMs,
			});
			return nowMs - observedAtMs >= SETTLE_TIME_MS;
		});
		// A sidecar would not find audio that is still being copied.
		const isAudio = (file: PickedFile) => getFileKind(file) === "audio";
		const settledAudio = settledFiles.filter(isAudio);
		return settledAudio.length < files.filter(isAudio).length
			? settledAudio
			: settledFiles;
	}

	private async queueFiles(files: PickedFile[]): Promise<void> {
		await enqueueFiles(this.context, files, true);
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
}
