import { openURL } from "expo-linking";

/** The system browser saves the attachment at `url` to Files or Downloads, with progress and in the background. */
export async function saveRemoteFile(url: string): Promise<void> {
	await openURL(url);
}
