import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const playEventSchema = z.object({
	playId: idSchema,
	playedAt: timestampSchema,
});
export type PlayEvent = z.infer<typeof playEventSchema>;
