/** One row on a car's screen. The Kotlin in patches/ reads exactly these fields. */
export interface BrowseItem {
	/** For a `list`, the key of its rows in the tree. For a `playable`, the argument of `playBrowseItem`. */
	id: string;
	kind: "list" | "playable" | "message";
	title: string;
	subtitle: string;
}

/** The rows of each list, by list id. */
export type BrowseTree = Record<string, BrowseItem[]>;

export const FIVE_TAB_SECTIONS = [
	"recentlyPlayed",
	"playlists",
	"albums",
	"artists",
	"favorites",
] as const;
/** Albums and Artists share the Library tab. */
export const FOUR_TAB_SECTIONS = [
	"recentlyPlayed",
	"playlists",
	"library",
	"favorites",
] as const;

export type SectionId = (typeof FIVE_TAB_SECTIONS)[number] | "library";

type PlayableType =
	"album" | "artist" | "playlist" | "favorites" | "recentlyPlayed";

/** The id holds all that playback needs, so it also works on a row from an earlier launch. */
export function formatPlayableId(type: PlayableType, recordId = ""): string {
	return `${type}/${recordId}`;
}

export function parsePlayableId(itemId: string) {
	const [type, recordId = ""] = itemId.split("/");
	return { type: type as PlayableType, recordId };
}

export interface CarLabels {
	sections: Record<SectionId, string>;
	signedOut: string;
	empty: string;
	emptyOffline: string;
	shuffle: string;
	allSongs: string;
	formatSongCount(count: number): string;
}
