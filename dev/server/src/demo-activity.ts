// What the test login has done with the demo library. Tracks are named by title.

export const DEMO_PLAYLISTS = {
	"Sunday Morning": [
		"Manhã sem Pressa",
		"Kettle and Rain",
		"Slow Lane Sunday",
		"Book I: The Kitchen",
		"Postcard Weather",
		"Fiddlehead",
		"Sea Fret",
		"Apricot Sky",
	],
	"Night Drive": [
		"Soft Focus",
		"Deep End",
		"Ten Past Midnight",
		"Radio Fades",
		"Magenta Hour",
		"Vacancy",
		"Harbour Lights",
	],
};

export const DEMO_FAVORITES = [
	"Windows Down",
	"Deep End",
	"Wet Cobblestones",
	"Bracken Path",
	"Mesa para Dois",
	"Soft Focus",
	"One Full Tide",
];

/** The most recently played track comes first. */
export const DEMO_PLAY_COUNTS: Record<string, number> = {
	"Windows Down": 7,
	"Deep End": 5,
	"Mesa para Dois": 4,
	"Wet Cobblestones": 6,
	"Bracken Path": 3,
	"Soft Focus": 4,
	"Book I: The Window Seat": 2,
	"One Full Tide": 1,
	"Apricot Sky": 3,
	Parasol: 1,
};
