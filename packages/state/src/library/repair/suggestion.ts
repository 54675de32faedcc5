import { normalizeName } from "@cratewell/models/album-key";
import { compareText } from "@cratewell/models/compare";
import { type Track, VARIOUS_ARTISTS } from "@cratewell/models/track";
import { groupBy } from "../../group-by";

export type RepairFields = Partial<
	Pick<Track, "artist" | "albumArtist" | "album" | "discNo" | "trackNo">
>;

export interface TrackRepair {
	trackId: string;
	/** Both hold the changed fields only. */
	before: RepairFields;
	after: RepairFields;
}

interface AlbumPreview {
	title: string;
	artist: string;
	trackIds: readonly string[];
}

export interface RepairSuggestion {
	/** Stays the same while the same albums, or the same folder, cause it. */
	id: string;
	kind: "mixedArtists" | "featuredArtists" | "discTitles" | "untaggedFolder";
	/** The albums that the tracks are in now. */
	before: readonly (AlbumPreview & { albumId: string })[];
	/** The one album that they would form. */
	after: AlbumPreview;
	repairs: readonly TrackRepair[];
}

export function compareSuggestions(
	left: RepairSuggestion,
	right: RepairSuggestion,
): number {
	return (
		compareText(
			left.after.title.toLowerCase(),
			right.after.title.toLowerCase(),
		) || compareText(left.id, right.id)
	);
}

export type Group<Item> = [Item, ...Item[]];

export function groupItems<Item>(
	items: readonly Item[],
	getKey: (item: Item) => string,
): Group<Item>[] {
	return [...groupBy(items, getKey).values()];
}

/** Given one name for each track, returns the one that most tracks have, else Various Artists. */
export function chooseAlbumArtist(artistNames: readonly string[]): string {
	const majority = groupItems(artistNames, normalizeName).find(
		(names) => names.length * 2 > artistNames.length,
	);
	return majority?.[0] ?? VARIOUS_ARTISTS;
}

/** Returns the repair that gives `track` the defined values of `target`, or none if it has them. */
export function createTrackRepairs(
	track: Track,
	target: RepairFields,
): TrackRepair[] {
	const fieldNames = (Object.keys(target) as (keyof RepairFields)[]).filter(
		(name) => target[name] !== undefined && target[name] !== track[name],
	);
	const pickFields = (source: RepairFields) =>
		Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
	return fieldNames.length > 0
		? [
				{
					trackId: track.id,
					before: pickFields(track),
					after: pickFields(target),
				},
			]
		: [];
}
