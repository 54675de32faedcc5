import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { dirname, resolve } from "node:path";
import { z } from "zod";
import { addDefaultUser } from "./database-url";

export const SETTINGS = Symbol("settings");

/** The `server` workspace, whether the code runs from `src` or from `dist`. */
export const SERVER_DIRECTORY = dirname(
	createRequire(import.meta.url).resolve("@cratewell/server/package.json"),
);

const commaListSchema = z
	.string()
	.transform((text) => text.split(",").map((item) => item.trim()))
	.default([]);

/** Two such servers fit in PostgreSQL's default of 100 connections. */
const MAX_DEFAULT_PROCESS_COUNT = 4;

function createIntegerSchema(min: number, max: number) {
	return z.coerce
		.number(`must be a number from ${min} to ${max}`)
		.int()
		.min(min)
		.max(max);
}

const commonSchema = z.object({
	DATABASE_URL: z
		.string("must be set to a postgres:// address")
		.regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
	DATABASE_POOL_SIZE: createIntegerSchema(5, 1_000).default(10),
	SIGNING_SECRET: z
		.string("must be set to at least 32 random characters")
		.min(32, "must be at least 32 characters"),
	SMTP_URL: z.url({
		protocol: /^smtps?$/,
		error: "must be an smtp:// or smtps:// address",
	}),
	MAIL_FROM: z
		.string("must be set to the sender's address")
		.includes("@", "must contain an email address"),
	PUBLIC_URL: z
		.url({
			protocol: /^https?$/,
			error: "must be the http:// or https:// address that clients use",
		})
		.overwrite((url) => url.replace(/\/+$/, ""))
		.refine((url) => url.split("/").length <= 3, "must have no path"),
	HOST: z.string().default("127.0.0.1"),
	PORT: createIntegerSchema(0, 65_535).default(4000),
	METRICS_HOST: z.string().default("127.0.0.1"),
	METRICS_PORT: createIntegerSchema(1, 65_535).optional(),
	SERVER_ROLE: z
		.enum(["all", "api", "worker"], "must be all, api or worker")
		.default("all"),
	PROCESS_COUNT: createIntegerSchema(1, 256).default(
		Math.min(availableParallelism(), MAX_DEFAULT_PROCESS_COUNT),
	),
	JOB_CONCURRENCY: createIntegerSchema(1, 256).default(4),
	SMALL_COPY_CACHE_GB: z.coerce
		.number("must be a number above 0")
		.positive()
		.default(10),
	WEB_DIR: z
		.string()
		.overwrite((path) => resolve(path))
		.default(resolve(SERVER_DIRECTORY, "../front/dist")),
	CORS_ORIGINS: commaListSchema,
	TRUSTED_PROXIES: commaListSchema,
	LOG_LEVEL: z
		.enum(
			["debug", "info", "warn", "error", "silent"],
			"must be debug, info, warn, error or silent",
		)
		.default("info"),
});

const diskSettingsSchema = commonSchema.extend({
	STORAGE_DIR: z
		.string("must be set to a directory, unless S3_BUCKET is set")
		.overwrite((path) => resolve(path)),
});

const s3EndpointSchema = z.url({
	protocol: /^https?$/,
	error: "must be the store's http:// or https:// address",
});

const s3SettingsSchema = commonSchema.extend({
	S3_BUCKET: z.string(),
	S3_ENDPOINT: s3EndpointSchema,
	S3_PUBLIC_ENDPOINT: s3EndpointSchema.optional(),
	S3_REGION: z.string().default("us-east-1"),
	S3_ACCESS_KEY_ID: z.string("must be set when S3_BUCKET is set"),
	S3_SECRET_ACCESS_KEY: z.string("must be set when S3_BUCKET is set"),
});

export type S3Settings = z.infer<typeof s3SettingsSchema>;
export type Settings = z.infer<typeof diskSettingsSchema> | S3Settings;

/** A setting, or what it names, is unusable. Each line of the message tells the operator what to fix. */
export class SettingsError extends Error {}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
	// An empty variable, as .env files and Compose leave them, counts as unset.
	const variables = Object.entries(environment).filter(
		([, value]) => value !== "",
	);
	const schema = environment.S3_BUCKET
		? s3SettingsSchema
		: diskSettingsSchema;
	const result = schema.safeParse(Object.fromEntries(variables));
	if (result.success)
		return {
			...result.data,
			DATABASE_URL: addDefaultUser(result.data.DATABASE_URL, environment),
		};
	throw new SettingsError(
		result.error.issues
			.map((issue) => `${issue.path.join(".")} ${issue.message}`)
			.join("\n"),
	);
}
