import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getSafeFileName, type TextFile } from "./text-file";

/** Opens the share sheet, which offers saving to the device's files. */
export async function saveTextFile(textFile: TextFile): Promise<void> {
	const file = new File(Paths.cache, getSafeFileName(textFile));
	file.create({ overwrite: true });
	file.write(textFile.text);
	await shareAsync(file.uri, { mimeType: textFile.mimeType });
}
