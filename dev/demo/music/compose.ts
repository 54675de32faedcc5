import { getCyclicItem, type Random } from "../random";
import { BASS, type Instrument, KICK, WOODBLOCK } from "./instruments";
import { createMelody } from "./melody";
import { type Style, TRIAD } from "./styles";

export interface Note {
	instrument: Instrument;
	midiPitch: number;
	startSeconds: number;
	durationSeconds: number;
	gain: number;
}

/** What one instrument plays in one bar. Each onset lasts until the next. */
interface Part {
	instrument: Instrument;
	octave: number;
	gain: number;
	onsets: { beat: number; degrees: number[] }[];
}

const TONIC_MIDI_PITCHES = [53, 55, 56, 57, 58, 60];
const BARS_PER_PHRASE = 4;
const BASS_LINE = [0, 4, 0, 2];
const ARPEGGIO_LINE = [0, 4, 7, 9, 7, 4];

function buildOnsets(beats: number[], getDegrees: (index: number) => number[]) {
	return beats.map((beat, index) => ({ beat, degrees: getDegrees(index) }));
}

function arrangeAccompaniment(style: Style, chordRoot: number): Part[] {
	const {
		chords,
		arpeggio,
		bassBeats,
		kickBeats = [],
		woodblockBeats = [],
	} = style;
	const lowRoot = chordRoot > 2 ? chordRoot - 7 : chordRoot;
	const followLine = (line: number[]) => (index: number) => [
		lowRoot + getCyclicItem(line, index),
	];
	const parts: Part[] = [
		{
			instrument: BASS,
			octave: -1,
			gain: 0.6,
			onsets: buildOnsets(bassBeats, followLine(BASS_LINE)),
		},
		{
			instrument: KICK,
			octave: -2,
			gain: 0.7,
			onsets: buildOnsets(kickBeats, () => [0]),
		},
		{
			instrument: WOODBLOCK,
			octave: 2,
			gain: 0.3,
			onsets: buildOnsets(woodblockBeats, () => [0]),
		},
	];
	if (chords) {
		// Inverting every chord into one octave keeps the voice leading smooth.
		const voicing = style.chordShape.map((step) => (chordRoot + step) % 7);
		parts.push({
			instrument: chords.instrument,
			octave: 0,
			gain: 0.26,
			onsets: buildOnsets(chords.beats, () => voicing),
		});
	}
	if (arpeggio) {
		const beats = Array.from(
			{ length: style.beatsPerBar * arpeggio.notesPerBeat },
			(_, index) => index / arpeggio.notesPerBeat,
		);
		parts.push({
			instrument: arpeggio.instrument,
			octave: 0,
			gain: 0.4,
			onsets: buildOnsets(beats, followLine(ARPEGGIO_LINE)),
		});
	}
	return parts;
}

function arrangeFinalBar(style: Style): Part[] {
	const instrument =
		(style.chords ?? style.arpeggio)?.instrument ?? style.lead;
	const tonic = [{ beat: 0, degrees: [0] }];
	return [
		{ instrument: BASS, octave: -1, gain: 0.6, onsets: tonic },
		{
			instrument,
			octave: 0,
			gain: 0.3,
			onsets: [{ beat: 0, degrees: TRIAD }],
		},
		{ instrument: style.lead, octave: 1, gain: 0.7, onsets: tonic },
	];
}

/** Composes whole phrases that last about `targetSeconds`, and resolves them on the tonic. */
export function composePiece(
	style: Style,
	targetSeconds: number,
	random: Random,
): Note[] {
	const tonic = random.pickItem(TONIC_MIDI_PITCHES);
	const beatSeconds =
		60 / (style.beatsPerMinute * random.getNumber(0.9, 1.08));
	const barSeconds = beatSeconds * style.beatsPerBar;
	const phraseCount = Math.round(
		targetSeconds / (barSeconds * BARS_PER_PHRASE),
	);
	const chordRoots = Array.from({ length: phraseCount }, () =>
		random.pickItem(style.progressions),
	).flat();
	const writeMelodyBar = createMelody(random, style.beatsPerBar);
	const bars = chordRoots.map((chordRoot, barIndex) => [
		...arrangeAccompaniment(style, chordRoot),
		{
			instrument: style.lead,
			octave: 1,
			gain: 0.8,
			onsets: writeMelodyBar(barIndex, chordRoot),
		},
	]);

	function performPart(part: Part, barIndex: number): Note[] {
		return part.onsets.flatMap(({ beat, degrees }, index) => {
			const endBeat = part.onsets[index + 1]?.beat ?? style.beatsPerBar;
			const startBeat =
				beat % 1 === 0.5 ? beat + (style.swing ?? 0) : beat;
			return degrees.map((degree) => ({
				instrument: part.instrument,
				midiPitch:
					tonic +
					12 * (part.octave + Math.floor(degree / 7)) +
					getCyclicItem(style.scale, degree),
				startSeconds:
					barIndex * barSeconds +
					startBeat * beatSeconds +
					random.getNumber(0, 0.012),
				durationSeconds: (endBeat - startBeat) * beatSeconds,
				gain: part.gain * random.getNumber(0.8, 1),
			}));
		});
	}

	return [...bars, arrangeFinalBar(style)].flatMap((parts, barIndex) =>
		parts.flatMap((part) => performPart(part, barIndex)),
	);
}
