import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { execa } from "execa";
import { SAMPLE_RATE } from "./music/synthesize";

/** A track of several sections gets one chapter for each. */
export interface Section {
	title: string;
	samples: Float32Array;
}

interface EncodeOptions {
	sections: Section[];
	tags: Record<string, string | number | undefined>;
	coverPath: string | undefined;
	temporaryDirectory: string;
	outputPath: string;
}

function runFfmpeg(sections: Section[], outputArguments: string[]) {
	const input = Buffer.concat(
		sections.map(({ samples }) => new Uint8Array(samples.buffer)),
	);
	return execa({
		input,
	})`ffmpeg -hide_banner -y -f f32le -ar ${SAMPLE_RATE} -ac 1 -i pipe:0 ${outputArguments}`;
}

/** Returns the gain, in dB, that brings `sections` to the ReplayGain reference level. */
export async function measureReplayGain(sections: Section[]): Promise<string> {
	const { stderr } = await runFfmpeg(sections, [
		"-af",
		// The filter takes stereo, and the default upmix would lower each channel by 3 dB.
		"pan=stereo|c0=c0|c1=c0,replaygain",
		"-f",
		"null",
		"-",
	]);
	const gain = stderr.match(/track_gain = (\S+ dB)/)?.[1];
	if (!gain) throw new Error(`ffmpeg printed no track_gain: ${stderr}`);
	return gain;
}

function formatChapters(sections: Section[]): string {
	let endSample = 0;
	return sections
		.map(({ title, samples }) => {
			const startSample = endSample;
			endSample += samples.length;
			return `[CHAPTER]\nTIMEBASE=1/${SAMPLE_RATE}\nSTART=${startSample}\nEND=${endSample}\ntitle=${title}\n`;
		})
		.join("");
}

export async function encodeTrack({
	sections,
	tags,
	coverPath,
	temporaryDirectory,
	outputPath,
}: EncodeOptions): Promise<void> {
	const hasChapters = sections.length > 1;
	const chaptersPath = join(temporaryDirectory, "chapters.txt");
	await writeFile(
		chaptersPath,
		`;FFMETADATA1\n${hasChapters ? formatChapters(sections) : ""}`,
	);
	const coverArguments = coverPath
		? [
				"-i",
				coverPath,
				..."-map 2 -c:v copy -disposition:v attached_pic".split(" "),
				"-metadata:s:v",
				"comment=Cover (front)",
			]
		: [];
	const tagArguments = Object.entries(tags)
		.filter(([, value]) => value !== undefined)
		.flatMap(([name, value]) => ["-metadata", `${name}=${value}`]);
	await runFfmpeg(
		sections,
		[
			["-i", chaptersPath],
			coverArguments,
			["-map", "0", "-map_chapters", "1"],
			["-b:a", hasChapters ? "24k" : "40k"],
			// MP3 has no bitrate under 32 kbit/s at 32 kHz.
			["-ar", hasChapters ? "16000" : String(SAMPLE_RATE)],
			tagArguments,
			["-movflags", "+faststart", "-bitexact", outputPath],
		].flat(),
	);
}
