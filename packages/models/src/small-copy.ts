import type { StreamLink } from "./stream";
import type { Track } from "./track";

export const SMALL_COPY_BITRATE = 96_000;
export const SMALL_COPY_FORMAT = "m4a";
/** Below this, a conversion would lose quality and save little. */
const MAX_SMALL_BITRATE = 1.5 * SMALL_COPY_BITRATE;

/** True if the track's `small` copy is its original file. */
export function isAlreadySmall({
	format,
	playableFormat,
	bitrate,
}: Pick<Track, "format" | "playableFormat" | "bitrate">): boolean {
	return (
		format === playableFormat &&
		bitrate !== null &&
		bitrate <= MAX_SMALL_BITRATE
	);
}

/** False for the playable copy, with which the server answers `small` until its conversion has finished. */
export function isSmallCopy(track: Track, link: StreamLink): boolean {
	return (
		isAlreadySmall(track) ||
		(link.format === SMALL_COPY_FORMAT &&
			link.contentHash !== track.contentHash)
	);
}
