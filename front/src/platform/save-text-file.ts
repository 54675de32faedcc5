import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getCacheDirectory } from "./phone-cache";
import { getSafeFileName, type TextFile } from "./text-file";

/** Opens the share sheet, which offers saving to the device's files. */
export async function saveTextFile(textFile: TextFile): Promise<void> {
	const file = new File(
		getCacheDirectory("exports"),
		getSafeFileName(textFile),
	);
	file.create({ intermediates: true, overwrite: true });
	file.write(textFile.text);
	await shareAsync(file.uri, { mimeType: textFile.mimeType });
}
