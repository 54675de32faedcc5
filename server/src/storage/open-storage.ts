import { describeError } from "../exceptions/error-code";
import { type Settings, SettingsError } from "../settings/settings";
import { DiskStorage } from "./disk-storage";
import type { Storage } from "./storage";

async function createStorage(settings: Settings): Promise<Storage> {
	if ("STORAGE_DIR" in settings) return new DiskStorage(settings.STORAGE_DIR);
	// Loaded on demand, to spare servers on disk the SDK's start-up time and memory.
	const { S3Storage } = await import("./s3-storage");
	return new S3Storage(settings);
}

export async function openStorage(settings: Settings): Promise<Storage> {
	const storage = await createStorage(settings);
	try {
		await storage.initialize();
	} catch (error) {
		const settingNames =
			"STORAGE_DIR" in settings ? "STORAGE_DIR" : "the S3_ settings";
		throw new SettingsError(
			`Can't use the file storage (${describeError(error)}). Make it available, or correct ${settingNames}.`,
		);
	}
	return storage;
}
