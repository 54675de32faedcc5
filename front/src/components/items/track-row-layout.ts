import { SIZES } from "~/theme/tokens";
import { TRACK_COLUMNS, type TrackColumn } from "./track-columns";

export interface TrackRowLayout {
	height: number;
	/** Null shows the track number in place of a cover. */
	coverSize: number | null;
	hasArtistSubtitle: boolean;
	columns: readonly TrackColumn[];
}

const MIN_TABLE_WIDTH = 700;
const MIN_FULL_TABLE_WIDTH = 1000;

export const TWO_LINE_ROW_LAYOUT: TrackRowLayout = {
	height: SIZES.row,
	coverSize: SIZES.rowArtwork,
	hasArtistSubtitle: true,
	columns: [],
};

const TABLE_LAYOUT: TrackRowLayout = {
	height: 56,
	coverSize: 40,
	hasArtistSubtitle: false,
	columns: [
		TRACK_COLUMNS.artist,
		TRACK_COLUMNS.album,
		TRACK_COLUMNS.duration,
	],
};

const FULL_TABLE_LAYOUT: TrackRowLayout = {
	...TABLE_LAYOUT,
	columns: Object.values(TRACK_COLUMNS),
};

export const ALBUM_ROW_LAYOUT: TrackRowLayout = {
	height: 52,
	coverSize: null,
	hasArtistSubtitle: false,
	columns: [{ ...TRACK_COLUMNS.duration, width: "auto" }],
};

export const COMPILATION_ROW_LAYOUT: TrackRowLayout = {
	...ALBUM_ROW_LAYOUT,
	height: 64,
	hasArtistSubtitle: true,
};

/** Returns the layout for tracks of different albums: two-line rows, or a table where it fits. */
export function selectRowLayout(contentWidth: number): TrackRowLayout {
	return contentWidth < MIN_TABLE_WIDTH ? TWO_LINE_ROW_LAYOUT : TABLE_LAYOUT;
}

/** Adds the number columns that need a heading to be understood. */
export function selectHeadedRowLayout(contentWidth: number): TrackRowLayout {
	return contentWidth < MIN_FULL_TABLE_WIDTH
		? selectRowLayout(contentWidth)
		: FULL_TABLE_LAYOUT;
}
