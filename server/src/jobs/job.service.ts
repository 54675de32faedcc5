import {
	Injectable,
	Logger,
	type OnApplicationBootstrap,
	type OnModuleDestroy,
} from "@nestjs/common";
import { sql } from "drizzle-orm";
import {
	type CronItem,
	parseCronItems,
	type Runner,
	run,
	type TaskList,
	Logger as WorkerLogger,
} from "graphile-worker";
import { z } from "zod";
import { Database, type QueryExecutor } from "../database/database";
import { unwrapQueryError } from "../logging/logger";
import type { JobDefinition, JobHandler } from "./job";

const JOB_CONCURRENCY = 4;

@Injectable()
export class JobService implements OnApplicationBootstrap, OnModuleDestroy {
	private readonly logger = new Logger(JobService.name);
	private readonly tasks: TaskList = {};
	private readonly cronItems: CronItem[] = [];
	private runner?: Runner;

	constructor(private readonly database: Database) {}

	/** Pass a transaction as `executor` to commit the job together with its cause. */
	async enqueueJob<Payload>(
		executor: QueryExecutor,
		job: JobDefinition<Payload>,
		payload: Payload,
		runAt?: Date,
	): Promise<void> {
		await executor.execute(
			sql`SELECT 1 FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null})`,
		);
	}

	/** Call from `onModuleInit`. */
	registerHandler<Payload>(
		job: JobDefinition<Payload>,
		handler: JobHandler<Payload>,
	): void {
		if (this.tasks[job.name])
			throw new Error(`Job ${job.name} already has a handler`);
		this.tasks[job.name] = async (payload, { job: row, abortSignal }) => {
			try {
				await handler(job.payloadSchema.parse(payload), {
					isLast: row.attempts >= row.max_attempts,
					signal: abortSignal,
				});
			} catch (error) {
				// graphile-worker logs and stores the error's message.
				throw unwrapQueryError(error);
			}
		};
	}

	/** Runs `handler` on one process at each time that matches `cronPattern` (UTC). */
	registerRecurringJob(
		name: string,
		cronPattern: string,
		handler: () => Promise<void>,
	): void {
		this.registerHandler({ name, payloadSchema: z.unknown() }, handler);
		this.cronItems.push({
			task: name,
			match: cronPattern,
			options: { backfillPeriod: 0, maxAttempts: 3 },
		});
	}

	async onApplicationBootstrap(): Promise<void> {
		this.runner = await run({
			pgPool: this.database.pool,
			taskList: this.tasks,
			parsedCronItems: parseCronItems(this.cronItems),
			concurrency: JOB_CONCURRENCY,
			noHandleSignals: true,
			logger: new WorkerLogger(() => (level, message) => {
				if (level === "error") this.logger.error(message);
			}),
		});
	}

	async onModuleDestroy(): Promise<void> {
		await this.runner?.stop();
	}
}
