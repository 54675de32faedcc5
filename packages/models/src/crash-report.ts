import { z } from "zod";
import { countSchema } from "./fields";

export const CRASH_REPORT_RETENTION_DAYS = 30;
export const MAX_STACK_FRAMES = 30;

export const identifierSchema = z.string().regex(/^[A-Za-z_$][\w$]{0,39}$/);

/** Has no free-text field, since an error's message can quote tokens, URLs and file names. */
export const crashReportSchema = z.object({
	platform: z.enum(["ios", "android", "web"]),
	appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
	origin: z.enum(["render", "uncaught", "handled"]),
	errorName: identifierSchema,
	frames: z
		.array(
			z.object({
				functionName: identifierSchema.nullable(),
				line: countSchema,
				column: countSchema,
			}),
		)
		.max(MAX_STACK_FRAMES),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
