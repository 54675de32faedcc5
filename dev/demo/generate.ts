// Rewrites library/. Needs ffmpeg, and the Noto and URW Base 35 fonts:
// node --import @swc-node/register/esm-register dev/demo/generate.ts
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { VARIOUS_ARTISTS } from "@cratewell/models/track";
import { ALBUMS, type DemoAlbum, type DemoTrack } from "./albums";
import { writeCover } from "./covers/svg";
import { encodeTrack, measureReplayGain, type Section } from "./encode";
import { LYRICS } from "./lyrics";
import { composePiece } from "./music/compose";
import { PEAK_AMPLITUDE, synthesizeNotes } from "./music/synthesize";
import { createRandom } from "./random";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "library");
const SONG_SECONDS = 22;
const CHAPTER_SECONDS = 58;

function renderSections(album: DemoAlbum, track: DemoTrack): Section[] {
	const targetSeconds = track.chapters ? CHAPTER_SECONDS : SONG_SECONDS;
	return (track.chapters ?? [track.title]).map((title) => ({
		title,
		samples: synthesizeNotes(
			composePiece(album.style, targetSeconds, createRandom(title)),
		),
	}));
}

async function writeAlbum(
	album: DemoAlbum,
	temporaryDirectory: string,
): Promise<void> {
	const albumDirectory = join(OUTPUT_DIRECTORY, album.artist, album.title);
	await mkdir(albumDirectory, { recursive: true });
	const coverPath = join(temporaryDirectory, "cover.jpg");
	await writeCover(album.drawCover(), coverPath);
	const tracks = album.discs.flatMap((disc, discIndex) =>
		disc.map((track, trackIndex) => ({
			...track,
			discTag: `${discIndex + 1}/${album.discs.length}`,
			trackTag: `${trackIndex + 1}/${disc.length}`,
			sections: renderSections(album, track),
		})),
	);
	const albumGain = await measureReplayGain(
		tracks.flatMap((track) => track.sections),
	);

	for (const [index, track] of tracks.entries()) {
		const fileName = `${String(index + 1).padStart(2, "0")} ${track.title.replace(":", " -")}.${album.format}`;
		await encodeTrack({
			sections: track.sections,
			// One copy is enough: a track with no cover shows its album's.
			coverPath: index === 0 ? coverPath : undefined,
			temporaryDirectory,
			outputPath: join(albumDirectory, fileName),
			tags: {
				title: track.title,
				artist: track.artist ?? album.artist,
				album: album.title,
				album_artist: album.artist,
				compilation: album.artist === VARIOUS_ARTISTS ? 1 : undefined,
				track: track.trackTag,
				disc: track.discTag,
				date: album.year,
				genre: album.genre,
				lyrics: LYRICS[track.title]?.join("\n"),
				REPLAYGAIN_TRACK_GAIN: await measureReplayGain(track.sections),
				REPLAYGAIN_TRACK_PEAK: PEAK_AMPLITUDE,
				REPLAYGAIN_ALBUM_GAIN: albumGain,
				REPLAYGAIN_ALBUM_PEAK: PEAK_AMPLITUDE,
			},
		});
	}
	console.log(`${album.title}: ${tracks.length} tracks`);
}

const temporaryDirectory = await mkdtemp(join(tmpdir(), "cratewell-demo-"));
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const album of ALBUMS) await writeAlbum(album, temporaryDirectory);
await rm(temporaryDirectory, { recursive: true });
