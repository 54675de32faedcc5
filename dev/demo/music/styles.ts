import {
	ELECTRIC_PIANO,
	FELT_PIANO,
	FLUTE,
	type Instrument,
	NYLON_GUITAR,
	SYNTH_PLUCK,
	VIBRAPHONE,
	WARM_PAD,
} from "./instruments";

/** An album's arrangement. Each `...Beats` list holds onsets within one bar, counted from 0. */
export interface Style {
	beatsPerMinute: number;
	beatsPerBar: number;
	/** Delay of the off-beat eighth notes, in beats. */
	swing?: number;
	scale: number[];
	/** Chord roots as scale degrees from 0, one per bar. */
	progressions: number[][];
	chordShape: number[];
	lead: Instrument;
	chords?: { instrument: Instrument; beats: number[] };
	arpeggio?: { instrument: Instrument; notesPerBeat: number };
	bassBeats: number[];
	kickBeats?: number[];
	woodblockBeats?: number[];
}

const MAJOR = [0, 2, 4, 5, 7, 9, 11];
const MINOR = [0, 2, 3, 5, 7, 8, 10];
export const TRIAD = [0, 2, 4];
const SEVENTH = [0, 2, 4, 6];

export const STYLES = {
	jazz: {
		beatsPerMinute: 100,
		beatsPerBar: 4,
		swing: 0.16,
		scale: MAJOR,
		progressions: [
			[0, 5, 1, 4],
			[2, 5, 1, 4],
			[3, 2, 1, 4],
		],
		chordShape: SEVENTH,
		lead: VIBRAPHONE,
		chords: { instrument: FELT_PIANO, beats: [0, 1.5] },
		bassBeats: [0, 1, 2, 3],
		woodblockBeats: [1, 3],
	},
	bossaNova: {
		beatsPerMinute: 132,
		beatsPerBar: 4,
		scale: MAJOR,
		progressions: [
			[0, 3, 1, 4],
			[0, 5, 1, 4],
			[3, 2, 1, 4],
		],
		chordShape: SEVENTH,
		lead: FLUTE,
		chords: { instrument: NYLON_GUITAR, beats: [0, 1, 2.5] },
		bassBeats: [0, 2],
		kickBeats: [0, 1.5, 2],
		woodblockBeats: [0, 1.5, 3],
	},
	soul: {
		beatsPerMinute: 92,
		beatsPerBar: 4,
		swing: 0.06,
		scale: MAJOR,
		progressions: [
			[0, 2, 3, 4],
			[0, 5, 3, 4],
			[3, 2, 1, 4],
			[0, 1, 2, 3],
		],
		chordShape: SEVENTH,
		lead: NYLON_GUITAR,
		chords: { instrument: ELECTRIC_PIANO, beats: [0, 2.5] },
		bassBeats: [0, 1.5, 2, 3.5],
		kickBeats: [0, 2, 2.5],
		woodblockBeats: [1, 3],
	},
	synthPop: {
		beatsPerMinute: 122,
		beatsPerBar: 4,
		scale: MAJOR,
		progressions: [
			[0, 4, 5, 3],
			[5, 3, 0, 4],
			[3, 4, 5, 4],
		],
		chordShape: TRIAD,
		lead: ELECTRIC_PIANO,
		chords: { instrument: WARM_PAD, beats: [0] },
		arpeggio: { instrument: SYNTH_PLUCK, notesPerBeat: 2 },
		bassBeats: [0, 1.5, 2, 3],
		kickBeats: [0, 1, 2, 3],
		woodblockBeats: [1, 3],
	},
	pianoWaltz: {
		beatsPerMinute: 76,
		beatsPerBar: 3,
		scale: MINOR,
		progressions: [
			[0, 5, 2, 6],
			[0, 3, 5, 4],
			[0, 2, 3, 4],
		],
		chordShape: TRIAD,
		lead: FELT_PIANO,
		arpeggio: { instrument: FELT_PIANO, notesPerBeat: 2 },
		bassBeats: [0],
	},
	folk: {
		beatsPerMinute: 96,
		beatsPerBar: 4,
		scale: MAJOR,
		progressions: [
			[0, 3, 0, 4],
			[0, 5, 3, 4],
			[5, 3, 0, 4],
		],
		chordShape: TRIAD,
		lead: FLUTE,
		arpeggio: { instrument: NYLON_GUITAR, notesPerBeat: 2 },
		bassBeats: [0, 2],
	},
	ambient: {
		beatsPerMinute: 44,
		beatsPerBar: 4,
		scale: MAJOR,
		progressions: [
			[0, 3, 5, 3],
			[0, 2, 5, 3],
			[5, 0, 1, 3],
		],
		chordShape: TRIAD,
		lead: FELT_PIANO,
		chords: { instrument: WARM_PAD, beats: [0] },
		bassBeats: [0],
	},
	downtempo: {
		beatsPerMinute: 94,
		beatsPerBar: 4,
		scale: MINOR,
		progressions: [
			[0, 5, 2, 6],
			[0, 3, 5, 4],
			[5, 3, 0, 6],
		],
		chordShape: SEVENTH,
		lead: SYNTH_PLUCK,
		chords: { instrument: WARM_PAD, beats: [0] },
		arpeggio: { instrument: VIBRAPHONE, notesPerBeat: 2 },
		bassBeats: [0, 2.5],
		kickBeats: [0, 1.75, 2.5],
		woodblockBeats: [1, 3],
	},
} satisfies Record<string, Style>;
