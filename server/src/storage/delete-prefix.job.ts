import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

/** Enqueue it in the transaction that deletes the rows, so that no crash leaves their files behind. */
export const deletePrefixJob: JobDefinition<{ prefix: string }> = {
	name: "delete_prefix",
	payloadSchema: z.object({ prefix: z.string().min(1) }),
};
