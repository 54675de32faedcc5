import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FilePicker } from "./file-picker-contract";
import { retainFile } from "./phone-files";

export const filePicker: FilePicker = {
	async pickFiles() {
		const { assets } = await getDocumentAsync({
			// Document providers mislabel FLAC and AIFF, so the engine filters by name.
			type: "*/*",
			multiple: true,
			copyToCacheDirectory: false,
		});
		return (assets ?? []).map(({ name, size, uri, lastModified }) => ({
			fileName: name,
			folder: null,
			sizeBytes: size ?? new File(uri).size,
			modifiedAtMs: lastModified,
			retainFile: (userId) => retainFile(uri, userId),
		}));
	},
};
