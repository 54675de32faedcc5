import { router } from "expo-router";

export const NOW_PLAYING_PATH = "/now-playing";

/** The views that open inside Now Playing. Each name is also its route and its icon. */
const PANELS = ["lyrics", "chapters", "queue"] as const;
export type Panel = (typeof PANELS)[number];

export function findPanel(pathname: string): Panel | undefined {
	return PANELS.find((panel) => pathname === `/${panel}`);
}

export function isPlayerPath(pathname: string): boolean {
	return pathname === NOW_PLAYING_PATH || findPanel(pathname) !== undefined;
}

/** Shows the artwork, without a panel. */
export function showNowPlaying(pathname: string): void {
	if (findPanel(pathname)) router.dismissTo(NOW_PLAYING_PATH);
	else router.navigate(NOW_PLAYING_PATH);
}

/** One panel replaces another, so that Back always closes it. */
export function togglePanel(panel: Panel, pathname: string): void {
	const openPanel = findPanel(pathname);
	if (openPanel === panel) showNowPlaying(pathname);
	else if (openPanel) router.replace(`/${panel}`);
	else router.navigate(`/${panel}`);
}
