import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

export interface TakedownNotice {
	userId: string;
	title: string;
	artist: string;
}

/** A job, so that the owner is told even if SMTP is down during the takedown. */
export const takedownMailJob: JobDefinition<TakedownNotice> = {
	name: "send_takedown_mail",
	payloadSchema: z.object({
		userId: idSchema,
		title: z.string(),
		artist: z.string(),
	}),
};
