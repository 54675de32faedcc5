import { startBrowserDownload } from "./start-browser-download";
import { getSafeFileName, type TextFile } from "./text-file";

/** The browser reads the URL some time after the click. */
const URL_LIFETIME_MS = 60_000;

export async function saveTextFile(textFile: TextFile): Promise<void> {
	const blob = new Blob([textFile.text], { type: textFile.mimeType });
	const url = URL.createObjectURL(blob);
	startBrowserDownload(url, getSafeFileName(textFile));
	setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
}
