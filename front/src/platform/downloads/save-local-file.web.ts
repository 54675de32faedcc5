import { startBrowserDownload } from "../start-browser-download";

export async function saveLocalFile(
	uri: string,
	fileName: string,
): Promise<void> {
	startBrowserDownload(uri, fileName);
}
