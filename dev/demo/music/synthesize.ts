import type { Note } from "./compose";

export const SAMPLE_RATE = 32_000;
/** Leaves headroom for the overshoot of lossy encoders. */
export const PEAK_AMPLITUDE = 0.7;

const TAIL_SECONDS = 1.5;
const REVERB = {
	delaysSeconds: [0.0297, 0.0371, 0.0411, 0.0533, 0.0677, 0.0797],
	decaySeconds: 1.6,
	gain: 0.07,
};

function mixNote(samples: Float32Array, note: Note): void {
	const { attackSeconds, releaseSeconds, partials } = note.instrument;
	const frequency = 440 * 2 ** ((note.midiPitch - 69) / 12);
	const totalSeconds = note.durationSeconds + releaseSeconds;
	const output = samples.subarray(
		note.startSeconds * SAMPLE_RATE,
		(note.startSeconds + totalSeconds) * SAMPLE_RATE,
	);
	for (const [frequencyRatio, amplitude, decayRate] of partials) {
		const angularFrequency = 2 * Math.PI * frequency * frequencyRatio;
		const decayPerSample = Math.exp(-decayRate / SAMPLE_RATE);
		let level = amplitude * note.gain;
		for (let index = 0; index < output.length; index++) {
			const time = index / SAMPLE_RATE;
			const attack = Math.min(1, time / attackSeconds);
			const release = Math.min(1, (totalSeconds - time) / releaseSeconds);
			const envelope = level * attack * release * release;
			output[index] =
				(output[index] ?? 0) +
				envelope * Math.sin(angularFrequency * time);
			level *= decayPerSample;
		}
	}
}

/** Parallel feedback comb filters, each 60 dB down after `decaySeconds`. */
function addReverb(samples: Float32Array): Float32Array {
	const combs = REVERB.delaysSeconds.map((delaySeconds) => ({
		delayLine: new Float32Array(Math.round(delaySeconds * SAMPLE_RATE)),
		feedback: 0.001 ** (delaySeconds / REVERB.decaySeconds),
	}));
	return samples.map((sample, index) => {
		let output = sample;
		for (const { delayLine, feedback } of combs) {
			const echo = delayLine[index % delayLine.length] ?? 0;
			delayLine[index % delayLine.length] = sample + echo * feedback;
			output += echo * REVERB.gain;
		}
		return output;
	});
}

/** Renders mono samples that peak at PEAK_AMPLITUDE and end in silence. */
export function synthesizeNotes(notes: Note[]): Float32Array {
	const endSeconds = Math.max(
		...notes.map((note) => note.startSeconds + note.durationSeconds),
	);
	const drySamples = new Float32Array(
		Math.ceil((endSeconds + TAIL_SECONDS) * SAMPLE_RATE),
	);
	for (const note of notes) mixNote(drySamples, note);
	const samples = addReverb(drySamples);
	const peak = samples.reduce(
		(maximum, sample) => Math.max(maximum, Math.abs(sample)),
		0,
	);
	return samples.map((sample, index) => {
		const fade = Math.min(
			1,
			(samples.length - index) / (TAIL_SECONDS * SAMPLE_RATE),
		);
		return (sample / peak) * PEAK_AMPLITUDE * fade;
	});
}
