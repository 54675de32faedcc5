import { getCyclicItem, type Random } from "../random";
import { TRIAD } from "./styles";

/** Onsets within a bar, in beats. */
const RHYTHMS = [
	[0, 1, 1.5, 2],
	[0, 1.5, 2, 3],
	[0, 0.5, 1, 2],
	[0.5, 1, 2, 2.5, 3],
	[0, 2, 2.5, 3],
	[1, 1.5, 2],
];
const CADENCE_RHYTHMS = [[0], [0, 1], [0, 0.5, 1]];

/** Scale degrees that a phrase aims for, one per beat. */
const CONTOURS = [
	[4, 5, 7, 6, 5, 4, 2, 3],
	[7, 6, 4, 3, 2, 4, 5, 6],
	[2, 4, 6, 7, 9, 7, 5, 4],
	[4, 2, 4, 6, 7, 8, 6, 5],
];

function findNearestChordTone(degree: number, chordRoot: number): number {
	const isChordTone = (candidate: number) =>
		TRIAD.includes((candidate - chordRoot + 7) % 7);
	return [degree, degree - 1].find(isChordTone) ?? degree + 1;
}

/** Returns a function that writes each bar of one tune: chord tones on the beat, approach notes between. */
export function createMelody(random: Random, beatsPerBar: number) {
	const motif = random.pickItem(RHYTHMS);
	const rhythms = [
		motif,
		random.pickItem(RHYTHMS),
		motif,
		random.pickItem(CADENCE_RHYTHMS),
	];
	const theme = random.pickItem(CONTOURS);
	const contour = [
		theme,
		random.pickItem(CONTOURS),
		theme,
		random.pickItem(CONTOURS),
	].flat();

	return (barIndex: number, chordRoot: number) =>
		getCyclicItem(rhythms, barIndex)
			.filter((beat) => beat <= beatsPerBar - 1)
			.map((beat) => {
				const target = getCyclicItem(
					contour,
					barIndex * 4 + Math.ceil(beat),
				);
				const chordTone = findNearestChordTone(target, chordRoot);
				return {
					beat,
					degrees: [
						Number.isInteger(beat) ? chordTone : chordTone + 1,
					],
				};
			});
}
