import { EventEmitter } from "node:events";
import { setTimeout } from "node:timers/promises";
import { Logger } from "@nestjs/common";
import {
	type RunnerOptions,
	run,
	type WorkerEvents,
	Logger as WorkerLogger,
} from "graphile-worker";
import type { Pool, PoolClient } from "pg";
import { waitingJobCount } from "../metrics/metrics";

const RECOVERY_INTERVAL_MS = 3_000;
const RESTART_DELAY_MS = 1_000;
const SHUTDOWN_GRACE_MS = 3_000;
const BATCH_DELAY_MS = 40;
const POLL_INTERVAL_MS = 250;
const FETCH_BATCH_SIZE = 4;
/** A process whose workers are all busy returns its fetched jobs after this long. */
const LOCAL_QUEUE_TTL_MS = 1_000;

/** Resolves early once `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
	return setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
}

/** A live worker pool holds an advisory lock on its id, so a free lock marks a dead pool. */
async function unlockAbandonedJobs(
	connection: PoolClient,
	ownPoolId: string,
): Promise<void> {
	await connection.query(
		`SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
		FROM (SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by <> $1) AS pools
		WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
		HAVING count(*) > 0`,
		[ownPoolId],
	);
}

async function measureQueue(connection: PoolClient): Promise<void> {
	const { rows } = await connection.query<{ count: string }>(
		"SELECT count(*) FROM graphile_worker.jobs WHERE locked_by IS NULL AND attempts < max_attempts AND run_at <= now()",
	);
	waitingJobCount.set(Number(rows[0]?.count));
}

/**
 * Keeps graphile-worker running. Left alone, it stops for good when PostgreSQL
 * fails as a job ends, and it leaves a killed process's jobs locked for 4 hours.
 */
export class JobRunner {
	private readonly logger = new Logger(JobRunner.name);
	private readonly shutdown = new AbortController();
	private completion?: Promise<void>;

	constructor(
		private readonly pool: Pool,
		private readonly options: RunnerOptions,
	) {}

	start(): void {
		this.completion = this.runUntilShutdown();
	}

	async stop(): Promise<void> {
		this.shutdown.abort();
		await this.completion;
	}

	private async runUntilShutdown(): Promise<void> {
		const { signal } = this.shutdown;
		while (!signal.aborted) {
			try {
				const connection = await this.pool.connect();
				// Closing the connection releases the advisory lock.
				await this.runWorkerPool(connection).finally(() =>
					connection.release(true),
				);
			} catch (error) {
				this.logger.warn("Job runner failed and will restart", error);
			}
			await waitForDelay(RESTART_DELAY_MS, signal);
		}
	}

	private async runWorkerPool(connection: PoolClient): Promise<void> {
		const { signal } = this.shutdown;
		let poolId = "";
		let isRunning = true;
		const events: WorkerEvents = new EventEmitter();
		events.once("pool:create", ({ workerPool }) => {
			poolId = workerPool.id;
		});
		events.once("stop", () => {
			isRunning = false;
		});
		const runner = await run(this.buildOptions(events));
		try {
			await connection.query(
				"SELECT pg_advisory_lock(hashtextextended($1, 0))",
				[poolId],
			);
			while (isRunning && !signal.aborted) {
				await unlockAbandonedJobs(connection, poolId);
				await measureQueue(connection);
				await waitForDelay(RECOVERY_INTERVAL_MS, signal);
			}
		} finally {
			if (isRunning) await runner.stop();
		}
	}

	private buildOptions(events: WorkerEvents): RunnerOptions {
		return {
			...this.options,
			events,
			pgPool: this.pool,
			noHandleSignals: true,
			gracefulShutdownAbortTimeout: SHUTDOWN_GRACE_MS,
			preset: {
				worker: {
					// Without batching, a failure to record a job's result is an unhandled rejection.
					completeJobBatchDelay: BATCH_DELAY_MS,
					failJobBatchDelay: 0,
					// A job added during a fetch can wait for the next poll.
					pollInterval: POLL_INTERVAL_MS,
					// Without a local queue, every process runs a query for every new job.
					localQueue: {
						size: FETCH_BATCH_SIZE,
						ttl: LOCAL_QUEUE_TTL_MS,
						refetchDelay: {
							durationMs: BATCH_DELAY_MS,
							threshold: FETCH_BATCH_SIZE - 1,
						},
					},
				},
			},
			logger: new WorkerLogger(() => (level, message) => {
				if (level === "error") this.logger.error(message);
			}),
		};
	}
}
