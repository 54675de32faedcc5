import { compareText } from "./compare";
import type { Track } from "./track";

export type ListedTrack = Pick<
	Track,
	"id" | "isFavorite" | "playCount" | "lastPlayedAt" | "addedAt"
>;
export type SmartListKind =
	"favorites" | "mostPlayed" | "recentlyAdded" | "recentlyPlayed";

interface SmartListRule {
	includesTrack(track: ListedTrack): boolean;
	compareTracks(left: ListedTrack, right: ListedTrack): number;
	maxLength?: number;
}

function compareByAddedAt(left: ListedTrack, right: ListedTrack): number {
	return compareText(right.addedAt, left.addedAt);
}

function compareByLastPlayedAt(left: ListedTrack, right: ListedTrack): number {
	return compareText(right.lastPlayedAt ?? "", left.lastPlayedAt ?? "");
}

export const SMART_LIST_RULES: Record<SmartListKind, SmartListRule> = {
	favorites: {
		includesTrack: (track) => track.isFavorite,
		compareTracks: compareByAddedAt,
	},
	mostPlayed: {
		includesTrack: (track) => track.playCount > 0,
		compareTracks: (left, right) =>
			right.playCount - left.playCount ||
			compareByLastPlayedAt(left, right),
		maxLength: 50,
	},
	recentlyAdded: {
		includesTrack: () => true,
		compareTracks: compareByAddedAt,
		maxLength: 50,
	},
	recentlyPlayed: {
		includesTrack: (track) => track.lastPlayedAt !== null,
		compareTracks: compareByLastPlayedAt,
		maxLength: 50,
	},
};

export function selectSmartListIds(
	kind: SmartListKind,
	tracks: readonly ListedTrack[],
): string[] {
	const { includesTrack, compareTracks, maxLength } = SMART_LIST_RULES[kind];
	return tracks
		.filter(includesTrack)
		.sort(
			(left, right) =>
				compareTracks(left, right) || compareText(left.id, right.id),
		)
		.slice(0, maxLength)
		.map((track) => track.id);
}
