import { LIMITS } from "@cratewell/models/limits";
import { hasAudioExtension } from "@cratewell/models/upload";
import type { SidecarKind, UploadJob, UploadReason } from "./upload-job";
import type { FileDescription } from "./upload-platform";

/** In order of preference. */
export const COVER_NAMES = ["cover", "front", "folder", "album", "albumart"];

const SIDECAR_PATTERNS: [SidecarKind, RegExp][] = [
	[
		"cover",
		new RegExp(`^(${COVER_NAMES.join("|")})\\.(jpe?g|png|webp)$`, "i"),
	],
	["cueSheet", /\.cue$/i],
	["lyrics", /\.lrc$/i],
	["playlist", /\.m3u8?$/i],
];
/** Leaves out titles such as "...Baby One More Time" and ".38 Special". */
const HIDDEN_FILE = /^\.(?![.\d\s])/;
const SYSTEM_DIRECTORY =
	/\/(\.trash[^/]*|\.appledouble|\.stversions|__macosx|@eadir|\$recycle\.bin)(\/|$)/i;
/** Music that the user expects to arrive, so it must fail visibly. */
const UNSUPPORTED_AUDIO =
	/\.(ogg|oga|opus|wma|ape|wv|mpc|tta|tak|shn|dsf|dff|m4p|mka|mp2|ac3|dts|amr|caf|aax|au|ra|midi?)$/i;

const TEXT_LIMIT = [LIMITS.jsonBodyBytes, "textTooLarge"] as const;
const SIZE_LIMITS = {
	audio: [LIMITS.audioFileBytes, "fileTooLarge"],
	cover: [LIMITS.artworkBytes, "imageTooLarge"],
	cueSheet: TEXT_LIMIT,
	lyrics: TEXT_LIMIT,
	playlist: TEXT_LIMIT,
} as const;

interface Refusal {
	state: "failed" | "skipped";
	reason: UploadReason;
}

function isHidden({ fileName, folder }: FileDescription): boolean {
	return HIDDEN_FILE.test(fileName) || SYSTEM_DIRECTORY.test(folder ?? "");
}

export function getFileKind(file: FileDescription): UploadJob["kind"] {
	if (isHidden(file)) return "other";
	if (hasAudioExtension(file.fileName)) return "audio";
	const sidecar = SIDECAR_PATTERNS.find(([, pattern]) =>
		pattern.test(file.fileName),
	);
	return sidecar?.[0] ?? "other";
}

/**
 * Judges a file by its name and size. `isIncidental` is true if it came along with a directory or
 * with usable files, and false if the user meant to upload this very file.
 */
export function findFileRefusal(
	file: FileDescription,
	isIncidental: boolean,
): Refusal | null {
	const kind = getFileKind(file);
	if (kind === "other") {
		const isMusic =
			UNSUPPORTED_AUDIO.test(file.fileName) && !isHidden(file);
		return isIncidental && !isMusic
			? { state: "skipped", reason: "notMusic" }
			: { state: "failed", reason: "unsupportedFormat" };
	}
	if (file.sizeBytes === 0)
		return {
			state: kind === "audio" ? "failed" : "skipped",
			reason: "emptyFile",
		};
	const [maxBytes, reason] = SIZE_LIMITS[kind];
	return file.sizeBytes > maxBytes ? { state: "failed", reason } : null;
}
