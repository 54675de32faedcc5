import { Storage } from "@cratewell/server/storage/storage";
import { getAccountPrefix } from "@cratewell/server/storage/storage-keys";
import { listKeys } from "./storage";
import type { TestServer } from "./test-server";

/** Lists the keys of an account's stored objects that contain `part`. */
export async function listStoredKeys(
	{ app }: TestServer,
	userId: string,
	part = "",
): Promise<string[]> {
	const keys = await listKeys(app.get(Storage), getAccountPrefix(userId));
	return keys.filter((key) => key.includes(part));
}
