import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

let selectedAssets: object[] | null = null;

export const documentPickerModule = {
	async getDocumentAsync() {
		const assets = selectedAssets;
		selectedAssets = null;
		return { canceled: assets === null, assets };
	},
};

function createPickedFile(name: string, bytes: Uint8Array): File {
	const file =
		Platform.OS === "android"
			? new File(`content://documents/document/${randomUUID()}`)
			: new File(Paths.cache, "Inbox", name);
	file.create({ intermediates: true, overwrite: true });
	file.write(bytes);
	return file;
}

export const documentPicker = {
	/**
	 * Sets what the next picker returns. Without `bytes`, `name` is a file of test/fixtures/audio.
	 * Returns the picked files: the user's own on Android, and temporary copies on iOS.
	 */
	selectFiles(files: { name: string; bytes?: Uint8Array }[]): File[] {
		const pickedFiles = files.map(({ name, bytes }) =>
			createPickedFile(
				name,
				bytes ??
					readFileSync(join(__dirname, "../../fixtures/audio", name)),
			),
		);
		selectedAssets = pickedFiles.map(({ uri, size }, index) => ({
			name: files[index].name,
			uri,
			size,
			mimeType: "application/octet-stream",
			lastModified: 0,
		}));
		return pickedFiles;
	},
};
