import type { ParseKeys } from "i18next";
import type { IconName } from "~/primitives/icons";

export interface Destination {
	href: string;
	labelKey: ParseKeys;
	icon: IconName;
}

export const LIBRARY_SECTIONS = [
	{ href: "/", labelKey: "library.sections.songs", icon: "song" },
	{ href: "/albums", labelKey: "library.sections.albums", icon: "album" },
	{ href: "/artists", labelKey: "library.sections.artists", icon: "artist" },
	{
		href: "/playlists",
		labelKey: "library.sections.playlists",
		icon: "playlist",
	},
	{ href: "/mixes", labelKey: "library.sections.mixes", icon: "mix" },
] as const satisfies Destination[];

export const OTHER_TABS = [
	{ href: "/upload", labelKey: "common.navigation.upload", icon: "upload" },
	{
		href: "/downloads",
		labelKey: "common.navigation.downloads",
		icon: "download",
	},
	{
		href: "/account",
		labelKey: "common.navigation.account",
		icon: "account",
	},
] as const satisfies Destination[];

export const LIBRARY_TAB = {
	href: "/",
	labelKey: "common.navigation.library",
	icon: "library",
} as const satisfies Destination;

/** True for the destination's own path and the paths below it. */
export function containsPath({ href }: Destination, pathname: string): boolean {
	return pathname === href || pathname.startsWith(`${href}/`);
}
