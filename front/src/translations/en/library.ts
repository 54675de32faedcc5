export const library = {
	sections: {
		songs: "Songs",
		albums: "Albums",
		artists: "Artists",
		playlists: "Playlists",
		mixes: "Mixes",
	},
	favorite: "Add to Favorites",
	unfavorite: "Remove from Favorites",
	empty: {
		title: "Your library is empty",
		message:
			"Upload music you own, and it plays on every device you sign in on.",
	},
} as const;
