export interface Instrument {
	attackSeconds: number;
	releaseSeconds: number;
	/** Sine partials. `decayRate` is the exponential decay per second. */
	partials: [frequencyRatio: number, amplitude: number, decayRate: number][];
}

export const FELT_PIANO: Instrument = {
	attackSeconds: 0.008,
	releaseSeconds: 0.5,
	partials: [
		[1, 0.6, 1.1],
		[1.0015, 0.3, 0.8],
		[2.001, 0.32, 1.8],
		[3.004, 0.12, 2.8],
		[4.009, 0.06, 4],
	],
};

export const ELECTRIC_PIANO: Instrument = {
	attackSeconds: 0.006,
	releaseSeconds: 0.25,
	partials: [
		[1, 0.85, 1],
		[2, 0.3, 2],
		[3, 0.1, 3],
		[7, 0.04, 12],
	],
};

export const NYLON_GUITAR: Instrument = {
	attackSeconds: 0.005,
	releaseSeconds: 0.3,
	partials: [
		[1, 0.8, 2],
		[2, 0.45, 3],
		[3, 0.25, 4.5],
		[4, 0.1, 6],
		[6, 0.05, 10],
	],
};

export const VIBRAPHONE: Instrument = {
	attackSeconds: 0.004,
	releaseSeconds: 0.5,
	partials: [
		[1, 0.85, 1.3],
		[1.008, 0.15, 1.3],
		[4, 0.16, 6],
	],
};

export const FLUTE: Instrument = {
	attackSeconds: 0.06,
	releaseSeconds: 0.14,
	partials: [
		[1, 0.6, 0.3],
		[1.007, 0.06, 0],
		[2, 0.16, 0.5],
		[3, 0.06, 0.8],
	],
};

export const SYNTH_PLUCK: Instrument = {
	attackSeconds: 0.008,
	releaseSeconds: 0.2,
	partials: [
		[0.998, 0.5, 1.5],
		[1.002, 0.3, 1.5],
		[2, 0.3, 4],
		[3, 0.22, 6],
		[5, 0.1, 10],
	],
};

export const WARM_PAD: Instrument = {
	attackSeconds: 0.6,
	releaseSeconds: 0.9,
	partials: [
		[0.998, 0.35, 0.1],
		[1.002, 0.2, 0.1],
		[2.003, 0.16, 0.15],
		[2.997, 0.06, 0.2],
	],
};

export const BASS: Instrument = {
	attackSeconds: 0.012,
	releaseSeconds: 0.12,
	partials: [
		[1, 0.8, 1],
		[2, 0.4, 2],
		[3, 0.14, 4],
	],
};

export const KICK: Instrument = {
	attackSeconds: 0.003,
	releaseSeconds: 0.1,
	partials: [
		[1, 1, 16],
		[1.7, 0.5, 35],
		[2.9, 0.25, 70],
	],
};

export const WOODBLOCK: Instrument = {
	attackSeconds: 0.001,
	releaseSeconds: 0.05,
	partials: [
		[1, 0.5, 60],
		[1.58, 0.35, 80],
		[2.71, 0.25, 110],
		[4.33, 0.15, 140],
	],
};
