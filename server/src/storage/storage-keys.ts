import type { ArtworkSize } from "@cratewell/models/artwork";
import type { AudioCopy } from "@cratewell/models/stream";

// Keys consist of server-made ids only, so user text never reaches a path.

export function getAccountPrefix(userId: string): string {
	return `${userId}/`;
}

export function getTrackPrefix(userId: string, trackId: string): string {
	return `${getAccountPrefix(userId)}tracks/${trackId}/`;
}

export function getAudioKey(
	userId: string,
	trackId: string,
	copy: AudioCopy,
): string {
	return `${getTrackPrefix(userId, trackId)}${copy}`;
}

export function getUploadPartKey(
	userId: string,
	uploadId: string,
	partId: string,
): string {
	return `${getTrackPrefix(userId, uploadId)}${partId}.part`;
}

export function getArtworkPrefix(userId: string, artworkKey: string): string {
	return `${getAccountPrefix(userId)}artwork/${artworkKey}/`;
}

export function getImageKey(
	userId: string,
	artworkKey: string,
	size: ArtworkSize | "original",
): string {
	return `${getArtworkPrefix(userId, artworkKey)}${size}`;
}

/** Returns null for a key outside every track and artwork prefix. */
export function parseObjectKey(key: string) {
	const [, directory, recordId, name] = key.split("/");
	if (
		!recordId ||
		!name ||
		(directory !== "tracks" && directory !== "artwork")
	)
		return null;
	return {
		recordId,
		isOriginalAudio: directory === "tracks" && name === "original",
		/** An upload part, or the temporary file of a write. */
		isIntermediate: /\.(part|tmp)$/.test(name),
	};
}
