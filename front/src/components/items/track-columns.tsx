import type { Track } from "@cratewell/models/track";
import type { SongSort } from "@cratewell/state/library/songs";
import { ItemText } from "~/primitives/item-parts/item-parts";
import { formatClockTime } from "~/translations/format";

/** A column to the right of a track's title. */
export interface TrackColumn {
	sort: SongSort;
	/** Given for numbers. Text columns share the remaining width with the title. */
	width?: number | "auto";
	formatCell(track: Track): string | number | null;
}

export const TRACK_COLUMNS = {
	artist: { sort: "artist", formatCell: (track) => track.artist },
	album: { sort: "album", formatCell: (track) => track.album },
	year: { sort: "year", width: 56, formatCell: (track) => track.year },
	playCount: {
		sort: "playCount",
		width: 56,
		formatCell: (track) => track.playCount || null,
	},
	duration: {
		sort: "duration",
		width: 60,
		formatCell: (track) => formatClockTime(track.durationMs),
	},
} satisfies Record<string, TrackColumn>;

export const TEXT_COLUMN_WIDTH = "22%";

export function TrackCell({
	track,
	column,
}: {
	track: Track;
	column: TrackColumn;
}) {
	const isNumber = column.width !== undefined;
	return (
		<ItemText
			color="secondary"
			align={isNumber ? "right" : "left"}
			isTabular={isNumber}
			style={{ width: column.width ?? TEXT_COLUMN_WIDTH }}
		>
			{column.formatCell(track)}
		</ItemText>
	);
}
