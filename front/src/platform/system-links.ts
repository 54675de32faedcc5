/** Maps the links that Android's playback notification opens to routes. expo-router calls it on phones. */
export function redirectSystemPath({
	path,
	initial,
}: {
	path: string;
	initial: boolean;
}): string {
	if (!path.startsWith("trackplayer://")) return path;
	// At launch there is no screen for Now Playing to cover.
	return initial ? "/" : "/now-playing";
}
