/** The browser streams the attachment at `url` to disk, under the name that the server gives it. */
export async function saveRemoteFile(url: string): Promise<void> {
	const link = document.createElement("a");
	link.href = url;
	link.download = "";
	link.click();
}
