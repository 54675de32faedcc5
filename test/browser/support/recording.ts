import type { Page } from "@playwright/test";

const SAMPLE_RATE = 44_100;
/** About 5% of the test tones' amplitude. A zero crossing stays below it for a sample or two. */
const SILENCE_LEVEL = 0.025;

/** Records the first channel of all audio elements on one clock. Call it before anything plays. */
export async function startRecording(page: Page) {
	// A click lets the audio context start.
	await page.getByRole("heading").first().click();
	const recorder = await page.evaluateHandle((sampleRate) => {
		const context = new AudioContext({
			sampleRate,
			latencyHint: "playback",
		});
		const destination = context.createMediaStreamDestination();
		for (const element of document.querySelectorAll("audio"))
			context.createMediaElementSource(element).connect(destination);
		const [track] = destination.stream.getAudioTracks();
		const chunks: Float32Array<ArrayBuffer>[] = [];
		const sink = new WritableStream<AudioData>({
			write(audio) {
				const samples = new Float32Array(audio.numberOfFrames);
				audio.copyTo(samples, { planeIndex: 0, format: "f32-planar" });
				audio.close();
				chunks.push(samples);
			},
		});
		const processor = new MediaStreamTrackProcessor({
			track,
			maxBufferSize: 10_000,
		});
		return { context, chunks, done: processor.readable.pipeTo(sink) };
	}, SAMPLE_RATE);

	return {
		readSamples: () =>
			recorder.evaluate(
				async ({ chunks }) =>
					new Float32Array(await new Blob(chunks).arrayBuffer()),
			),
	};
}

/** Measures the recording from its first sound to its last. */
export function measureSound(samples: Float32Array) {
	const isSound = (sample: number) => Math.abs(sample) > SILENCE_LEVEL;
	const sound = samples.subarray(
		samples.findIndex(isSound),
		samples.findLastIndex(isSound) + 1,
	);
	let runLength = 0;
	let longestRunLength = 0;
	for (const sample of sound) {
		runLength = isSound(sample) ? 0 : runLength + 1;
		longestRunLength = Math.max(longestRunLength, runLength);
	}
	return {
		durationMs: (sound.length / SAMPLE_RATE) * 1_000,
		longestSilenceMs: (longestRunLength / SAMPLE_RATE) * 1_000,
	};
}

/** Blocks the page's main thread for 100 ms of every 150. */
export function keepPageBusy(page: Page) {
	return page.evaluate(() => {
		setInterval(() => {
			const endMs = performance.now() + 100;
			while (performance.now() < endMs);
		}, 150);
	});
}
