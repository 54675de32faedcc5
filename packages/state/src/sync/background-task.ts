import { ApiError } from "@cratewell/api/api-error";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_EARLY_RETRY_COUNT = 3;

function getRetryDelayMs(failureCount: number): number {
	return Math.min(
		FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
		MAX_RETRY_DELAY_MS,
	);
}

/** A failed request is an expected outcome of background work. Anything else is a defect or a storage fault. */
export function reportUnexpectedError(
	context: AccountContext,
	error: unknown,
): void {
	if (!(error instanceof ApiError) && !context.signal.aborted)
		context.reportError(error);
}

/** Work that runs in one instance at a time, and is retried with backoff until it succeeds. */
export class BackgroundTask {
	private readonly context: AccountContext;
	private readonly lockName: string;
	private readonly runTask: () => Promise<void>;
	private queuedRun?: Promise<boolean>;
	private retryTimer?: ReturnType<typeof setTimeout>;
	private failureCount = 0;
	private earlyRetryCount = 0;

	constructor(
		context: AccountContext,
		name: string,
		runTask: () => Promise<void>,
	) {
		this.context = context;
		this.lockName = `${name}:${context.userId}`;
		this.runTask = runTask;
		unsubscribeOnAbort(context.signal, () => clearTimeout(this.retryTimer));
	}

	/**
	 * Resolves to whether a run that started after this call succeeded. Calls share a run that has
	 * not started yet. Needs no timer, and never rejects.
	 */
	requestRun(): Promise<boolean> {
		this.queuedRun ??= this.context.platform.instances.runPreemptible(
			this.lockName,
			() => {
				this.queuedRun = undefined;
				return this.attemptRun();
			},
		);
		return this.queuedRun;
	}

	/**
	 * Like `requestRun`, for an automatic trigger such as a reconnect. It skips the backoff only a few
	 * times, because a request that always fails while others succeed causes a reconnect each time.
	 */
	suggestRun(): void {
		if (this.failureCount > 0) this.earlyRetryCount++;
		if (this.earlyRetryCount <= MAX_EARLY_RETRY_COUNT) this.requestRun();
	}

	private async attemptRun(): Promise<boolean> {
		const { signal } = this.context;
		clearTimeout(this.retryTimer);
		if (signal.aborted) return false;
		try {
			await this.runTask();
			this.failureCount = 0;
			this.earlyRetryCount = 0;
			return true;
		} catch (error) {
			reportUnexpectedError(this.context, error);
			this.failureCount++;
			if (!signal.aborted)
				this.retryTimer = setTimeout(
					() => this.requestRun(),
					getRetryDelayMs(this.failureCount),
				);
			return false;
		}
	}
}
