import { startBrowserDownload } from "./start-browser-download";

/** The browser streams the attachment at `url` to disk, under the name that the server gives it. */
export async function saveRemoteFile(url: string): Promise<void> {
	startBrowserDownload(url);
}
