/** For browsers. Saves `url` under `fileName`, or else under the name that the server gives it. */
export function startBrowserDownload(url: string, fileName = ""): void {
	const link = document.createElement("a");
	link.href = url;
	link.download = fileName;
	link.click();
}
