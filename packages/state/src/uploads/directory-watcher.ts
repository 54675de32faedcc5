import { atom } from "jotai/vanilla";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import { DirectoryScanner, SETTLE_TIME_MS } from "./directory-scanner";
import { enqueueFiles } from "./enqueue-files";
import type { UploadContext } from "./upload-context";

const MIN_SCAN_INTERVAL_MS = 15_000;
/** A large directory is scanned less often, so that scanning takes a small share of the time. */
const IDLE_TO_SCAN_RATIO = 30;

interface WatchedDirectory {
	name: string;
	status: "watching" | "needsPermission" | "unavailable";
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
	private readonly scanner: DirectoryScanner;

	constructor(context: UploadContext) {
		this.context = context;
		this.isSupported = context.files.directoryRegistry !== null;
		this.scanner = new DirectoryScanner(context);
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
			platform.instances.onMessage(this.topic, () => {
				this.scanner.clearCache();
				requestScan();
			}),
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
		const startMs = Date.now();
		const files = await this.scanner
			.listSettledFiles(directory)
			.catch(() => null);
		const idleMs = Math.max(
			MIN_SCAN_INTERVAL_MS,
			(Date.now() - startMs) * IDLE_TO_SCAN_RATIO,
		);
		store.set(this.directoryAtom, {
			name,
			status: files ? "watching" : "unavailable",
		});
		if (files?.length) {
			await enqueueFiles(this.context, files, { isAutomatic: true });
			await this.scanner.markAsSeen(files);
			this.context.platform.instances.broadcastMessage(this.topic, null);
		}
		if (!signal.aborted)
			this.scanTimer = setTimeout(
				() => this.scanTask.requestRun(),
				files && this.scanner.hasUnsettledFiles
					? SETTLE_TIME_MS
					: idleMs,
			);
	}
}
