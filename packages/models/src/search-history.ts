import { z } from "zod";
import { idSchema, requiredNameSchema, timestampSchema } from "./fields";

export const SEARCH_HISTORY_LENGTH = 20;

export const searchEventSchema = z.object({
	query: requiredNameSchema,
	at: timestampSchema,
});
export type SearchEvent = z.infer<typeof searchEventSchema>;

export const searchEntrySchema = searchEventSchema.extend({ userId: idSchema });
export type SearchEntry = z.infer<typeof searchEntrySchema>;
