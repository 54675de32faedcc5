import { getSafeFileName, type TextFile } from "./text-file";

/** The browser reads the URL some time after the click. */
const URL_LIFETIME_MS = 60_000;

export async function saveTextFile(textFile: TextFile): Promise<void> {
	const blob = new Blob([textFile.text], { type: textFile.mimeType });
	const link = document.createElement("a");
	link.href = URL.createObjectURL(blob);
	link.download = getSafeFileName(textFile);
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
