import { VARIOUS_ARTISTS } from "@cratewell/models/track";
import {
	drawAfterimage,
	drawLastTramHome,
	drawLongWayWest,
	drawSmallRooms,
} from "./covers/geometric";
import {
	drawCafeTangerina,
	drawOffSeason,
	drawTideTables,
	drawUnderstory,
} from "./covers/illustrated";
import { STYLES, type Style } from "./music/styles";

export interface DemoTrack {
	title: string;
	/** Defaults to the album's artist. */
	artist?: string;
	/** Each chapter is a piece of about a minute. */
	chapters?: string[];
}

export interface DemoAlbum {
	title: string;
	artist: string;
	year: number;
	genre: string;
	format: "mp3" | "m4a";
	style: Style;
	drawCover(): string;
	discs: DemoTrack[][];
}

function listTracks(...titles: string[]): DemoTrack[] {
	return titles.map((title) => ({ title }));
}

export const ALBUMS: DemoAlbum[] = [
	{
		title: "Last Tram Home",
		artist: "The Halfmoon Quartet",
		year: 1961,
		genre: "Jazz",
		format: "mp3",
		style: STYLES.jazz,
		drawCover: drawLastTramHome,
		discs: [
			listTracks(
				"Exact Change",
				"Blues for the Conductor",
				"Wet Cobblestones",
				"Ten Past Midnight",
				"End of the Line",
			),
		],
	},
	{
		title: "Café Tangerina",
		artist: VARIOUS_ARTISTS,
		year: 1967,
		genre: "Bossa Nova",
		format: "mp3",
		style: STYLES.bossaNova,
		drawCover: drawCafeTangerina,
		discs: [
			[
				{ title: "Mesa para Dois", artist: "Trio Toldo Azul" },
				{ title: "Sugar Spoon Samba", artist: "The Halfmoon Quartet" },
				{ title: "Postcard Weather", artist: "The Veranda Set" },
				{ title: "Manhã sem Pressa", artist: "Trio Toldo Azul" },
				{ title: "Chairs on the Tables", artist: "The Veranda Set" },
			],
		],
	},
	{
		title: "Long Way West",
		artist: "Marigold Transit",
		year: 1974,
		genre: "Soul",
		format: "mp3",
		style: STYLES.soul,
		drawCover: drawLongWayWest,
		discs: [
			listTracks(
				"Windows Down",
				"Apricot Sky",
				"Mile Marker Nine",
				"Borrowed Car",
				"Honey, Take the Wheel",
				"Motel Ice",
				"Slow Lane Sunday",
				"Radio Fades",
				"Salt Flats",
				"First Sight of the Sea",
			),
		],
	},
	{
		title: "Off Season",
		artist: "Lido Signal",
		year: 1984,
		genre: "Synth-pop",
		format: "mp3",
		style: STYLES.synthPop,
		drawCover: drawOffSeason,
		discs: [
			listTracks(
				"Deep End",
				"Chlorine Heart",
				"Vacancy",
				"Long Distance Summer",
				"Parasol",
				"Late Checkout",
			),
		],
	},
	{
		title: "Waltzes for Small Rooms",
		artist: "Ensemble Nordfenster",
		year: 1998,
		genre: "Classical",
		format: "mp3",
		style: STYLES.pianoWaltz,
		drawCover: drawSmallRooms,
		discs: [
			listTracks(
				"Book I: The Hallway",
				"Book I: The Kitchen",
				"Book I: The Window Seat",
			),
			listTracks(
				"Book II: The Stairs",
				"Book II: The Study",
				"Book II: The Attic, with Snow on the Skylight",
			),
		],
	},
	{
		title: "Understory",
		artist: "Moss & Thimble",
		year: 2009,
		genre: "Folk",
		format: "m4a",
		style: STYLES.folk,
		drawCover: drawUnderstory,
		discs: [
			listTracks(
				"Bracken Path",
				"Kettle and Rain",
				"Fiddlehead",
				"The Orchard Ladder",
				"Moth Light",
			),
		],
	},
	{
		title: "Tide Tables",
		artist: "Slow Cartography",
		year: 2018,
		genre: "Ambient",
		format: "mp3",
		style: STYLES.ambient,
		drawCover: drawTideTables,
		discs: [
			[
				{ title: "Sea Fret" },
				{
					title: "One Full Tide",
					chapters: [
						"Low Water",
						"The Flood",
						"Over the Sandbar",
						"High Water",
						"The Ebb",
						"What the Sea Left",
					],
				},
				{ title: "Harbour Lights" },
			],
		],
	},
	{
		title: "Afterimage",
		artist: "Lido Signal",
		year: 2023,
		genre: "Electronic",
		format: "m4a",
		style: STYLES.downtempo,
		drawCover: drawAfterimage,
		discs: [
			listTracks(
				"Soft Focus",
				"Halftone",
				"Magenta Hour",
				"Long Exposure",
				"Eyes Closed",
			),
		],
	},
];
