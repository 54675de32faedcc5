export const car = {
	sections: {
		recentlyPlayed: "Recently Played",
		playlists: "Playlists",
		library: "Library",
		albums: "Albums",
		artists: "Artists",
		favorites: "Favorites",
	},
	signedOut: "Sign in to Cratewell on your phone",
	empty: "Nothing here yet",
	emptyOffline: "Offline. Nothing here is downloaded.",
	shuffle: "Shuffle",
	allSongs: "All songs",
} as const;
