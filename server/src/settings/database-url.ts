import { userInfo } from "node:os";

/** Defaults the user name as psql does. pg reads only $USER, which services often lack. */
export function addDefaultUser(
	databaseUrl: string,
	environment: NodeJS.ProcessEnv,
): string {
	if (environment.PGUSER || !URL.canParse(databaseUrl)) return databaseUrl;
	const url = new URL(databaseUrl);
	url.username ||= userInfo().username;
	return url.href;
}
