import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { SettingsError } from "../settings/settings";

export async function assertFfmpegInstalled(): Promise<void> {
	try {
		await Promise.all(
			["ffmpeg", "ffprobe"].map((program) =>
				promisify(execFile)(program, ["-version"]),
			),
		);
	} catch {
		throw new SettingsError(
			"Can't run ffmpeg and ffprobe. Install ffmpeg, and put both programs on PATH.",
		);
	}
}
