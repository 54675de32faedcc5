/** Opens the library, since reloading the current URL could fail in the same way. */
export function restartApp(): void {
	location.assign("/");
}
