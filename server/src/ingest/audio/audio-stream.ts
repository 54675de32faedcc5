import type { SeekTable } from "@cratewell/models/stream";
import type { Track } from "@cratewell/models/track";

/** The fields of a track that describe its audio. */
export type AudioStream = Pick<
	Track,
	| "format"
	| "playableFormat"
	| "codec"
	| "durationMs"
	| "sampleRate"
	| "bitDepth"
	| "channelCount"
	| "bitrate"
> & { seekTable?: SeekTable };
