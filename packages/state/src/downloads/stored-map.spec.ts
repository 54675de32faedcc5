import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createLibraryDevice,
	launchLibrary,
} from "@cratewell/test/support/library-app";
import { expect, it } from "vitest";
import { StoredMap } from "./stored-map";

const server = useMemoryServer();

/** Returns a function that loads the map in one more tab of the same device. */
async function createMapOpener() {
	const device = createLibraryDevice(server.url, await signUp(server));
	return async () => {
		const { context } = await launchLibrary(device);
		const map = new StoredMap<number>(context, "test:");
		await map.loadEntries();
		return map;
	};
}

it("keeps the entries that two tabs save in one bucket at once", async () => {
	const openMap = await createMapOpener();
	const firstMap = await openMap();
	const secondMap = await openMap();
	await Promise.all([
		firstMap.saveEntry("aa1", 1),
		secondMap.saveEntry("aa2", 2),
	]);
	expect(Object.fromEntries((await openMap()).entries)).toEqual({
		aa1: 1,
		aa2: 2,
	});
});

it("keeps the rest of a bucket when one entry is deleted", async () => {
	const openMap = await createMapOpener();
	const map = await openMap();
	await map.saveEntry("aa1", 1);
	await map.saveEntry("aa2", 2);
	await map.deleteEntries(["aa1"]);
	expect(Object.fromEntries((await openMap()).entries)).toEqual({ aa2: 2 });
});
