import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

/** `lastActiveAt` is written at most once in this interval. */
export const ACTIVITY_RESOLUTION_MINUTES = 10;

/** A device that is signed in to the account. */
export const deviceSchema = z.object({
	/** The id of the device's most recently used session. */
	id: idSchema,
	name: z.string(),
	/** True for the device that made the request. */
	isCurrent: z.boolean(),
	signedInAt: timestampSchema,
	lastActiveAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;
