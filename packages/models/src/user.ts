import { z } from "zod";
import { byteCountSchema, idSchema, timestampSchema } from "./fields";
import { planSchema } from "./plan";

export const userSchema = z.object({
	id: idSchema,
	email: z.string(),
	plan: planSchema,
	quotaBytes: byteCountSchema,
	usedBytes: byteCountSchema,
	ownershipAcceptedAt: timestampSchema.nullable(),
	createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
