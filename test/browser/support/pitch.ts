import type { Page } from "@playwright/test";

declare global {
	interface HTMLMediaElement {
		captureStream(): MediaStream;
	}
	class MediaStreamTrackProcessor {
		constructor(options: {
			track?: MediaStreamTrack;
			maxBufferSize: number;
		});
		readable: ReadableStream<AudioData>;
	}
}

/** Runs `startPlayback`, and returns the frequency in Hz of the first half second that the paused player then sounds. */
export async function measureFirstPitch(
	page: Page,
	startPlayback: () => Promise<void>,
) {
	const readerHandle = await page.evaluateHandle(() => {
		const element = document.querySelector<HTMLAudioElement>("audio[src]");
		const track = element?.captureStream().getAudioTracks()[0];
		return new MediaStreamTrackProcessor({
			track,
			maxBufferSize: 10_000,
		}).readable.getReader();
	});
	const pitch = readerHandle.evaluate(async (reader) => {
		let zeroCrossingCount = 0;
		let durationSeconds = 0;
		let wasPositive = false;
		while (durationSeconds < 0.5) {
			const { value: audio } = await reader.read();
			if (!audio) throw new Error("The captured stream ended");
			const samples = new Float32Array(audio.numberOfFrames);
			audio.copyTo(samples, { planeIndex: 0, format: "f32-planar" });
			if (samples.some((sample) => sample !== 0))
				durationSeconds += samples.length / audio.sampleRate;
			for (const sample of samples) {
				if (sample > 0 !== wasPositive) zeroCrossingCount++;
				wasPositive = sample > 0;
			}
			audio.close();
		}
		return zeroCrossingCount / 2 / durationSeconds;
	});
	await startPlayback();
	return pitch;
}
