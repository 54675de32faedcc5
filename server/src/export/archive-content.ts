import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { getAlbumArtist } from "@cratewell/models/album-key";
import { formatM3u8, type M3uEntry } from "@cratewell/models/m3u";
import { fileTypeFromBuffer } from "file-type";
import type { QueryExecutor } from "../database/database";
import type { TrackRow } from "../database/schema/tracks";
import { ObjectNotFoundError, type Storage } from "../storage/storage";
import { getImageKey } from "../storage/storage-keys";
import { ArchivePaths } from "./archive-paths";
import { iteratePlaylists, iterateTracks } from "./export-queries";
import { describeTrack, generateJsonArray } from "./library-json";
import type { ZipEntry } from "./zip-stream";

/** Keeps every path within the 1,024 bytes that macOS allows. */
const MAX_DIRECTORY_DEPTH = 4;

/** The directories that the file was uploaded from, or else its artist and album. */
function getDirectoryNames(track: TrackRow): string[] {
	const uploadedNames = track.folder?.split("/").filter(Boolean) ?? [];
	return uploadedNames.length > 0
		? uploadedNames.slice(-MAX_DIRECTORY_DEPTH)
		: [getAlbumArtist(track), track.album];
}

/** Generates the entries of one archive, opening each file only when its turn comes. */
export class ArchiveContent {
	private readonly paths = new ArchivePaths();
	private readonly exportedTracks = new Map<string, M3uEntry>();
	private readonly coverPathsByKey = new Map<string | null, string>();
	private readonly missingFiles: string[] = [];

	constructor(
		private readonly executor: QueryExecutor,
		private readonly storage: Storage,
		private readonly userId: string,
		private readonly trackIds: readonly string[],
	) {}

	async *generateAlbumEntries(): AsyncGenerator<ZipEntry> {
		for await (const track of this.iterateTracks()) {
			yield* this.generateAudioEntry(track, []);
			yield* this.generateCoverEntry(track, []);
		}
		yield* this.generateMissingFilesEntry();
	}

	async *generateLibraryEntries(): AsyncGenerator<ZipEntry> {
		for await (const track of this.iterateTracks()) {
			const directoryNames = ["Music", ...getDirectoryNames(track)];
			yield* this.generateAudioEntry(track, directoryNames);
			yield* this.generateCoverEntry(track, directoryNames);
		}
		yield* this.generatePlaylistEntries();
		yield {
			path: "library.json",
			content: Readable.from(this.generateLibraryJson()),
		};
		yield* this.generateMissingFilesEntry();
	}

	private async *generateAudioEntry(
		track: TrackRow,
		directoryNames: string[],
	) {
		const path = this.paths.reservePath(directoryNames, track.fileName);
		const content = await this.openFile(track.fileKey, path);
		if (!content) return;
		const { title, artist, durationMs } = track;
		this.exportedTracks.set(track.id, { path, title, artist, durationMs });
		yield { path, content, modifiedAt: track.addedAt };
	}

	/** Only for a cover that the user replaced. An embedded one is already in its audio file. */
	private async *generateCoverEntry(
		track: TrackRow,
		directoryNames: string[],
	) {
		const { artworkKey, fieldStamps, fileName } = track;
		const isReplaced = fieldStamps.artworkKey !== undefined;
		if (!artworkKey || !isReplaced || this.coverPathsByKey.has(artworkKey))
			return;
		const content = await this.openFile(
			getImageKey(this.userId, artworkKey, "original"),
			`The cover of ${fileName}`,
		);
		if (!content) return;
		const image = await buffer(content);
		const extension = (await fileTypeFromBuffer(image))?.ext ?? "bin";
		const path = this.paths.reservePath(
			directoryNames,
			`cover.${extension}`,
		);
		this.coverPathsByKey.set(artworkKey, path);
		yield { path, content: Readable.from(image) };
	}

	private async *generatePlaylistEntries() {
		for await (const { name, trackIds } of iteratePlaylists(
			this.executor,
			this.userId,
		)) {
			const entries = trackIds
				.flatMap((trackId) => this.exportedTracks.get(trackId) ?? [])
				.map((entry) => ({ ...entry, path: `../${entry.path}` }));
			yield {
				path: this.paths.reservePath(["Playlists"], `${name}.m3u8`),
				content: Readable.from(formatM3u8(name, entries)),
			};
		}
	}

	private async *generateLibraryJson(): AsyncGenerator<string> {
		yield '{"tracks":';
		yield* generateJsonArray(this.iterateTracks(), (track) => ({
			path: this.exportedTracks.get(track.id)?.path ?? null,
			coverPath: this.coverPathsByKey.get(track.artworkKey) ?? null,
			...describeTrack(track),
		}));
		yield ',"playlists":';
		yield* generateJsonArray(
			iteratePlaylists(this.executor, this.userId),
			({ name, createdAt, trackIds }) => ({ name, createdAt, trackIds }),
		);
		yield "}\n";
	}

	private *generateMissingFilesEntry() {
		if (this.missingFiles.length === 0) return;
		yield {
			path: this.paths.reservePath([], "Missing files.txt"),
			content: Readable.from(
				`These files were deleted during the export, or the server no longer has them:\n\n${this.missingFiles.join("\n")}\n`,
			),
		};
	}

	/** Lists a missing file under `description`, so that one lost file does not block the export of the rest. */
	private async openFile(
		key: string,
		description: string,
	): Promise<Readable | null> {
		try {
			return await this.storage.readObject(key);
		} catch (error) {
			if (!(error instanceof ObjectNotFoundError)) throw error;
			this.missingFiles.push(description);
			return null;
		}
	}

	private iterateTracks() {
		return iterateTracks(this.executor, this.userId, this.trackIds);
	}
}
