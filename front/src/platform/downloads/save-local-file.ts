import { shareAsync } from "expo-sharing";

/** Opens the share sheet. The file keeps its stored name, since a renamed copy could fill the disk. */
export async function saveLocalFile(
	uri: string,
	_fileName: string,
): Promise<void> {
	await shareAsync(uri);
}
