import { z } from "zod";
import { createTextSchema, requiredNameSchema } from "./fields";
import { userSchema } from "./user";

export const SIGN_IN_CODE = { length: 8, lifetimeMinutes: 10, maxAttempts: 5 };

const INVALID_EMAIL = "Enter an email address, like name@example.com";

export const emailSchema = z
	.string()
	.trim()
	.toLowerCase()
	.max(254, INVALID_EMAIL)
	.regex(z.regexes.html5Email, INVALID_EMAIL);

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({
	code: z
		.string()
		// Pasted codes carry separators, and CJK keyboards type full-width digits.
		.overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
		.min(1, "Enter the code from the email")
		.max(100),
	deviceId: createTextSchema(200).min(1),
	deviceName: requiredNameSchema,
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionGrantSchema = z.object({
	token: z.string(),
	user: userSchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
