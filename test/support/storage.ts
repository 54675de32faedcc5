import { parseSettings } from "@cratewell/server/settings/settings";
import { openStorage } from "@cratewell/server/storage/open-storage";
import type { Storage } from "@cratewell/server/storage/storage";
import type { ServerEnvironment } from "./server-environment";

const {
	TEST_S3_ENDPOINT,
	TEST_S3_ACCESS_KEY_ID = "",
	TEST_S3_SECRET_ACCESS_KEY = "",
} = process.env;

/** Tests share one bucket, in which their account ids keep them apart. */
export const S3_VARIABLES = TEST_S3_ENDPOINT
	? {
			S3_BUCKET: "cratewell-test",
			S3_ENDPOINT: TEST_S3_ENDPOINT,
			S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
			S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
		}
	: undefined;

/** For `describe.each`. Includes S3 if TEST_S3_ENDPOINT is set. */
export const STORAGE_BACKENDS = [
	{ name: "disk", variables: {} },
	...(S3_VARIABLES ? [{ name: "S3", variables: S3_VARIABLES }] : []),
];

export function connectStorage({
	variables,
}: Pick<ServerEnvironment, "variables">): Promise<Storage> {
	return openStorage(parseSettings(variables));
}

export async function listKeys(
	storage: Storage,
	prefix: string,
): Promise<string[]> {
	const keys = [];
	for await (const { key } of storage.listObjects(prefix)) keys.push(key);
	return keys.sort();
}
