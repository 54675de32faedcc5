import { createRequire } from "node:module";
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

const environmentSchema = z.object({
	DATABASE_URL: z
		.string("must be set to a postgres:// address")
		.regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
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
		.overwrite((url) => url.replace(/\/+$/, "")),
	STORAGE_DIR: z
		.string("must be set to a directory")
		.overwrite((path) => resolve(path)),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce
		.number("must be a number from 0 to 65535")
		.int()
		.min(0)
		.max(65_535)
		.default(4000),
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

export type Settings = z.infer<typeof environmentSchema>;

export class SettingsError extends Error {}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
	// An empty variable, as .env files and Compose leave them, counts as unset.
	const variables = Object.entries(environment).filter(
		([, value]) => value !== "",
	);
	const result = environmentSchema.safeParse(Object.fromEntries(variables));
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
