import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

export const smallCopyJob: JobDefinition<{ trackId: string; isLong: boolean }> =
	{
		name: "create_small_copy",
		payloadSchema: z.object({ trackId: idSchema, isLong: z.boolean() }),
		maxAttempts: 5,
		// Two queues leave job slots for ingest, and a song never waits behind a three-hour set.
		getQueueName: ({ isLong }) =>
			isLong ? "long_small_copy" : "small_copy",
	};
