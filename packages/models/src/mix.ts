import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const mixKindSchema = z.enum([
	"favorites",
	"mostPlayed",
	"recentlyAdded",
	"artistShuffle",
]);
export type MixKind = z.infer<typeof mixKindSchema>;

export const mixSchema = z.object({
	id: idSchema,
	kind: mixKindSchema,
	trackIds: z.array(idSchema),
	generatedAt: timestampSchema,
});
export type Mix = z.infer<typeof mixSchema>;
