import { AlbumItem } from "~/components/items/album-item";
import { ArtistItem } from "~/components/items/artist-item";
import { PlaylistItem } from "~/components/items/playlist-item";

/** The kinds of result other than songs, in the order that they are shown. */
export const RESULT_GROUPS = [
	{
		field: "artistIds",
		labelKey: "library.sections.artists",
		Item: ArtistItem,
	},
	{ field: "albumIds", labelKey: "library.sections.albums", Item: AlbumItem },
	{
		field: "playlistIds",
		labelKey: "library.sections.playlists",
		Item: PlaylistItem,
	},
] as const;

export type ResultGroup = (typeof RESULT_GROUPS)[number];
