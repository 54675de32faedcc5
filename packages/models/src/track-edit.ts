import { getAlbumKey } from "./album-key";
import { isWinningWrite } from "./last-write-wins";
import { parseLyrics } from "./lyrics";
import {
	type Track,
	type TrackDetail,
	type TrackFields,
	trackFieldsSchema,
} from "./track";

export type TrackFieldName = keyof TrackFields;
/** Epoch milliseconds of the edit that last set each field. */
export type FieldStamps = Partial<Record<TrackFieldName, number>>;
/** Editable fields in their stored form: LRC is split into `lyrics` and `lyricTimings`. */
export type TrackValues = Partial<
	Pick<TrackDetail, TrackFieldName | "lyricTimings">
>;

const FIELD_NAMES = trackFieldsSchema.keyof().options;

export function listEditedFields(
	fields: Partial<TrackFields>,
): TrackFieldName[] {
	return FIELD_NAMES.filter((name) => fields[name] !== undefined);
}

export function pickTrackValues(
	values: TrackValues,
	fieldNames: readonly TrackFieldName[],
): TrackValues {
	const picked: TrackValues = Object.fromEntries(
		fieldNames.map((name) => [name, values[name]]),
	);
	if (fieldNames.includes("lyrics"))
		picked.lyricTimings = values.lyricTimings;
	return picked;
}

/** Converts an edit to its stored form. Drops undefined fields and other keys, such as `editedAt`. */
export function convertToTrackValues(
	fields: Partial<TrackFields>,
): TrackValues {
	const values = pickTrackValues(fields, listEditedFields(fields));
	if (values.chapters?.length === 0) values.chapters = null;
	return fields.lyrics === undefined
		? values
		: { ...values, ...parseLyrics(fields.lyrics) };
}

/** Returns the fields of an edit that win over those of the stored track. */
export function listWinningFields(
	edit: { values: TrackValues; stamp: number },
	stored: { values: TrackValues; stamps: FieldStamps },
): TrackFieldName[] {
	return listEditedFields(edit.values).filter((name) =>
		isWinningWrite(
			{ stamp: edit.stamp, value: pickTrackValues(edit.values, [name]) },
			{
				stamp: stored.stamps[name],
				value: pickTrackValues(stored.values, [name]),
			},
		),
	);
}

/** True if storing `values` increments the track's `detailVersion`. */
export function hasDetailValues(values: TrackValues): boolean {
	return values.lyrics !== undefined || values.chapters !== undefined;
}

/** Returns an edited copy. Leaves `detailVersion` alone, which only the server increments. */
export function applyTrackValues(track: Track, values: TrackValues): Track {
	const { lyrics, lyricTimings: _, chapters, ...listedValues } = values;
	const edited = { ...track, ...listedValues };
	edited.albumKey = getAlbumKey(edited);
	if (lyrics !== undefined) edited.hasLyrics = lyrics !== null;
	if (chapters !== undefined) edited.hasChapters = chapters !== null;
	return edited;
}
