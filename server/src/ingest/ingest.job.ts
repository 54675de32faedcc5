import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

/** Turns an upload whose status is `processing` into a track, or fails it. */
export const ingestJob: JobDefinition<{ uploadId: string }> = {
	name: "ingest",
	payloadSchema: z.object({ uploadId: idSchema }),
	// A bad file fails on the first attempt. The rest cover about an hour of storage outage.
	maxAttempts: 9,
};
