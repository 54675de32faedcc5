/** The live lists behind the Library's chips. */
export const SMART_LISTS = [
	{ kind: "favorites", slug: "favorites" },
	{ kind: "mostPlayed", slug: "most-played" },
	{ kind: "recentlyAdded", slug: "recently-added" },
] as const;
