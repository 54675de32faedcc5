import type { TrackLayout } from "@cratewell/models/sync";
import { type SQL, sql } from "drizzle-orm";
import { aggregateJsonArray } from "../database/sql-expressions";
import { TRACK_FIELDS } from "../track/track-detail";

const namedFields = Object.entries(TRACK_FIELDS).map(
	([name, field]) => sql`${field} AS ${sql.identifier(name)}`,
);
const trackObject = sql`(SELECT row_to_json(track) FROM (SELECT ${sql.join(namedFields, sql`, `)}) AS track)`;

const namedColumns = Object.entries(TRACK_FIELDS).map(([name, field]) =>
	sql`${name}, ${aggregateJsonArray(field)}`.inlineParams(),
);

/** Aggregates rows of `tracks` into the JSON text of a sync page's `tracks` field. */
export const TRACKS_JSON: Record<TrackLayout, SQL<string>> = {
	objects: sql`${aggregateJsonArray(trackObject)}::text`,
	columns: sql`json_build_object(${sql.join(namedColumns, sql`, `)})::text`,
};

export const EMPTY_TRACKS_JSON: Record<TrackLayout, string> = {
	objects: "[]",
	columns: JSON.stringify(
		Object.fromEntries(Object.keys(TRACK_FIELDS).map((name) => [name, []])),
	),
};
