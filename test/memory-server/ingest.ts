import { hash, randomUUID } from "node:crypto";
import { parse } from "node:path";
import { getAlbumKey } from "@cratewell/models/album-key";
import { parseLyrics } from "@cratewell/models/lyrics";
import {
	type AudioFormat,
	type TrackDetail,
	UNKNOWN_ALBUM,
	UNKNOWN_ARTIST,
} from "@cratewell/models/track";
import { parseBuffer } from "music-metadata";
import sharp from "sharp";
import { throwError } from "./http";
import type { MemoryAccount, StoredUpload } from "./memory-account";

const GREY_BLURHASH = "00Eyb[";
const GREY_COLORS = Array.from({ length: 5 }, () => "#808080");

/** Matched against music-metadata's container and codec names, in this order. */
const FORMAT_PATTERNS: [AudioFormat, RegExp][] = [
	["mp3", /Layer 3/],
	["flac", /^FLAC/],
	["wav", /^WAVE/],
	["aiff", /^AIFF/],
	["alac", /ALAC/],
	["aac", /^ADTS/],
	["m4a", /AAC/],
];

/** Returns the key of the stored cover, or null if `content` is not an image. */
export async function storeArtwork(
	account: MemoryAccount,
	content: Buffer,
): Promise<string | null> {
	if (content.length === 0) return null;
	const image = await sharp(content)
		.metadata()
		.catch(() => null);
	if (!image) return null;
	const stored = [...account.artworks.values()].find((cover) =>
		cover.content.equals(content),
	);
	const key = stored?.artwork.key ?? randomUUID();
	const { width, height, format } = image;
	account.artworks.set(key, {
		artwork: {
			key,
			width,
			height,
			blurhash: GREY_BLURHASH,
			colors: GREY_COLORS,
		},
		content,
		contentType: `image/${format}`,
	});
	return key;
}

/** Adds a ready track. Fields that `fields` leaves out get the values of an untagged WAV file. */
export function addTrack(
	account: MemoryAccount,
	content: Buffer,
	fields: Partial<TrackDetail>,
): TrackDetail {
	const id = fields.id ?? randomUUID();
	const detail: TrackDetail = {
		id,
		userId: account.id,
		title: "Untitled",
		artist: UNKNOWN_ARTIST,
		albumArtist: null,
		album: UNKNOWN_ALBUM,
		albumKey: "",
		trackNo: null,
		discNo: null,
		year: null,
		genre: null,
		composer: null,
		durationMs: 180_000,
		format: "wav",
		playableFormat: fields.format ?? "wav",
		codec: "PCM",
		sampleRate: null,
		bitDepth: null,
		channelCount: null,
		bitrate: null,
		replayGain: null,
		sizeBytes: content.length,
		fileKey: id,
		fileName: "Untitled.wav",
		folder: null,
		contentHash: hash("sha256", content),
		artworkKey: null,
		lyrics: null,
		lyricTimings: null,
		chapters: null,
		hasLyrics: Boolean(fields.lyrics),
		hasChapters: Boolean(fields.chapters),
		detailVersion: 0,
		status: "ready",
		isFavorite: false,
		playCount: 0,
		lastPlayedAt: null,
		resumePositionMs: null,
		addedAt: new Date().toISOString(),
		...fields,
	};
	detail.albumKey = getAlbumKey(detail);
	account.tracks.set(id, { detail, stamps: {}, content });
	account.recordChange("track", id);
	return detail;
}

/** Reads tags with music-metadata's defaults. It has none of the real server's corrections or conversions. */
export async function ingestUpload(
	account: MemoryAccount,
	{ id, request, content }: StoredUpload,
): Promise<void> {
	const { common: tags, format: audio } = await parseBuffer(
		content,
		undefined,
		{ duration: true },
	).catch(() => throwError("unsupported_format", "Unsupported format"));
	const [format] =
		FORMAT_PATTERNS.find(([, pattern]) =>
			pattern.test(`${audio.container} ${audio.codec}`),
		) ?? throwError("unsupported_format", "Unsupported format");
	addTrack(account, content, {
		id,
		title: tags.title || parse(request.fileName).name,
		artist: tags.artist || UNKNOWN_ARTIST,
		albumArtist: tags.albumartist || null,
		album: tags.album || UNKNOWN_ALBUM,
		trackNo: tags.track.no,
		discNo: tags.disk.no,
		year: tags.year || null,
		genre: tags.genre?.[0] ?? null,
		...parseLyrics(tags.lyrics?.[0]?.text ?? null),
		durationMs: Math.round((audio.duration ?? 0) * 1_000),
		format,
		codec: audio.codec ?? format,
		fileName: request.fileName,
		folder: request.folder ?? null,
		artworkKey: await storeArtwork(
			account,
			Buffer.from(tags.picture?.[0]?.data ?? []),
		),
	});
}
