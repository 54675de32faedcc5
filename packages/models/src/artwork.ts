import { z } from "zod";
import { countSchema, idSchema, timestampSchema } from "./fields";

export const artworkSizeSchema = z.enum(["small", "medium", "large"]);
export type ArtworkSize = z.infer<typeof artworkSizeSchema>;

export const artworkSchema = z.object({
	key: idSchema,
	blurhash: z.string(),
	/** Five `#rrggbb` colours, the most dominant first. */
	colors: z.array(z.string()),
	width: countSchema,
	height: countSchema,
});
export type Artwork = z.infer<typeof artworkSchema>;

/** Lets image tags and the lock screen read an account's artwork without the session token. */
export const artworkGrantSchema = z.object({
	grant: z.string(),
	expiresAt: timestampSchema,
});
export type ArtworkGrant = z.infer<typeof artworkGrantSchema>;
