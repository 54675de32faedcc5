/** The server serves the web app itself. */
export function getServerUrl(): string {
	return location.origin;
}
