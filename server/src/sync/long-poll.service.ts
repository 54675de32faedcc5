import { EventEmitter } from "node:events";
import { Injectable, type OnModuleDestroy } from "@nestjs/common";
import { NotificationService } from "../database/notification.service";

interface WaitOptions {
	timeoutMs: number;
	signal: AbortSignal;
	/** Runs at the start, and after each notification for the account. */
	hasChanges(): Promise<boolean>;
}

/** Suspends requests until their account changes. A suspended request holds no database connection. */
@Injectable()
export class LongPollService implements OnModuleDestroy {
	isShuttingDown = false;
	/** Event names are user ids. */
	private readonly accountEvents = new EventEmitter().setMaxListeners(0);

	constructor({ events }: NotificationService) {
		events.on("accountChanged", (userId) =>
			this.accountEvents.emit(userId),
		);
		events.on("connectionChanged", (isConnected) => {
			if (isConnected) this.wakeAllRequests();
		});
	}

	onModuleDestroy(): void {
		this.isShuttingDown = true;
		this.wakeAllRequests();
	}

	/** Resolves on a change, on timeout, when `signal` aborts and at shutdown. */
	async waitForChanges(
		userId: string,
		{ timeoutMs, signal, hasChanges }: WaitOptions,
	): Promise<void> {
		let isTimedOut = false;
		let resolveWakeUp = () => {};
		const wakeRequest = () => resolveWakeUp();
		const timer = setTimeout(() => {
			isTimedOut = true;
			wakeRequest();
		}, timeoutMs);
		signal.addEventListener("abort", wakeRequest);
		this.accountEvents.on(userId, wakeRequest);
		try {
			while (!isTimedOut && !signal.aborted && !this.isShuttingDown) {
				// Created before the check, so that a commit during the check is not missed.
				const wakeUp = new Promise<void>((resolve) => {
					resolveWakeUp = resolve;
				});
				if (await hasChanges()) return;
				await wakeUp;
			}
		} finally {
			clearTimeout(timer);
			signal.removeEventListener("abort", wakeRequest);
			this.accountEvents.off(userId, wakeRequest);
		}
	}

	private wakeAllRequests(): void {
		for (const userId of this.accountEvents.eventNames())
			this.accountEvents.emit(userId);
	}
}
