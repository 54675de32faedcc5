import { Storage } from "@cratewell/server/storage/storage";
import { getAccountPrefix } from "@cratewell/server/storage/storage-keys";
import type { TestServer } from "./test-server";

/** Lists the keys of an account's stored objects that contain `part`. */
export async function listStoredKeys(
	{ app }: TestServer,
	userId: string,
	part = "",
): Promise<string[]> {
	const objects = app.get(Storage).listObjects(getAccountPrefix(userId));
	const keys: string[] = [];
	for await (const { key } of objects) if (key.includes(part)) keys.push(key);
	return keys;
}
