import type { z } from "zod";

export interface JobDefinition<Payload> {
	name: string;
	payloadSchema: z.ZodType<Payload>;
	/** Defaults to 25, with exponential backoff between attempts. */
	maxAttempts?: number;
	/** Jobs with the same queue name run one at a time, across all processes. */
	getQueueName?(payload: Payload): string;
}

export interface JobAttempt {
	isLast: boolean;
	/** Aborts when the process shuts down. */
	signal: AbortSignal;
}

/** Must be idempotent: a job runs again if its process dies before it is marked done. */
export type JobHandler<Payload> = (
	payload: Payload,
	attempt: JobAttempt,
) => Promise<void>;
