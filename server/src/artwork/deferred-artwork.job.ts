import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

/** Attaches those of an account's deferred covers that fit its quota. */
export const deferredArtworkJob: JobDefinition<{ userId: string }> = {
	name: "attach_deferred_artwork",
	payloadSchema: z.object({ userId: idSchema }),
};
