import { z } from "zod";
import { LIMITS } from "./limits";

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const MAX_INT32 = 2 ** 31 - 1;

export function createTextSchema(maxLength: number) {
	return z
		.string()
		.normalize("NFC")
		.trim()
		.max(maxLength, `Use at most ${maxLength} characters`)
		.refine(
			(text) => !UNSTORABLE_CHARACTER.test(text),
			"Remove the NUL or broken character",
		);
}

export const nameSchema = createTextSchema(LIMITS.nameLength);
export const requiredNameSchema = nameSchema.min(1, "This can't be empty");
export const idSchema = z.guid().toLowerCase();
export const countSchema = z.int().min(0).max(MAX_INT32);
export const byteCountSchema = z.int().min(0);
export const timestampSchema = z.iso
	.datetime({
		offset: true,
		error: "Expected an ISO 8601 time such as 2030-01-31T12:00:00Z",
	})
	.refine((text) => Date.parse(text) >= 0, "Use a time from 1970 on");
export const sha256Schema = z
	.string()
	.regex(/^[0-9a-f]{64}$/, "Expected a SHA-256 in lower-case hex");
