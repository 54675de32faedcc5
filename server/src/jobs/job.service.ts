import {
	Inject,
	Injectable,
	type OnApplicationBootstrap,
	type OnModuleDestroy,
} from "@nestjs/common";
import { type Placeholder, type SQL, sql } from "drizzle-orm";
import { type CronItem, parseCronItems, type TaskList } from "graphile-worker";
import { z } from "zod";
import { Database, type QueryExecutor } from "../database/database";
import { unwrapQueryError } from "../logging/logger";
import { jobDuration } from "../metrics/metrics";
import { SETTINGS, type Settings } from "../settings/settings";
import type { JobDefinition, JobHandler } from "./job";
import { JobRunner } from "./job-runner";

interface EnqueueOptions {
	payloadJson: string | Placeholder;
	queueName?: string;
	runAt?: Date;
}

/** An SQL function call that enqueues the job, for use inside a larger statement. */
export function buildEnqueueCall<Payload>(
	job: JobDefinition<Payload>,
	{ payloadJson, queueName, runAt }: EnqueueOptions,
): SQL {
	return sql`graphile_worker.add_job(${job.name}, ${payloadJson}::json, queue_name => ${queueName ?? null}, run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null})`;
}

@Injectable()
export class JobService implements OnApplicationBootstrap, OnModuleDestroy {
	private readonly tasks: TaskList = {};
	private readonly cronItems: CronItem[] = [];
	private runner?: JobRunner;

	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly database: Database,
	) {}

	/** Pass a transaction as `executor` to commit the job together with its cause. */
	async enqueueJob<Payload>(
		executor: QueryExecutor,
		job: JobDefinition<Payload>,
		payload: Payload,
		runAt?: Date,
	): Promise<void> {
		const call = buildEnqueueCall(job, {
			payloadJson: JSON.stringify(payload),
			queueName: job.getQueueName?.(payload),
			runAt,
		});
		await executor.execute(sql`SELECT 1 FROM ${call}`);
	}

	/** Call from `onModuleInit`. */
	registerHandler<Payload>(
		job: JobDefinition<Payload>,
		handler: JobHandler<Payload>,
	): void {
		if (this.tasks[job.name])
			throw new Error(`Job ${job.name} already has a handler`);
		this.tasks[job.name] = async (payload, { job: row, abortSignal }) => {
			const stopTimer = jobDuration.startTimer({ name: job.name });
			try {
				await handler(job.payloadSchema.parse(payload), {
					isLast: row.attempts >= row.max_attempts,
					signal: abortSignal,
				});
				stopTimer({ outcome: "success" });
			} catch (error) {
				stopTimer({ outcome: "failure" });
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

	onApplicationBootstrap(): void {
		if (this.settings.SERVER_ROLE === "api") return;
		this.runner = new JobRunner(this.database.pool, {
			taskList: this.tasks,
			parsedCronItems: parseCronItems(this.cronItems),
			concurrency: this.settings.JOB_CONCURRENCY,
		});
		this.runner.start();
	}

	async onModuleDestroy(): Promise<void> {
		await this.runner?.stop();
	}
}
