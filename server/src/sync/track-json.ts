import type { Track } from "@cratewell/models/track";
import {
	ROW_FIELD_NAMES,
	SHARED_FIELD_NAMES,
} from "@cratewell/models/track-group";
import { type SQL, sql } from "drizzle-orm";
import { TRACK_FIELDS } from "../track/track-detail";

function listFields(names: readonly (keyof Track)[]): SQL {
	return sql.join(
		names.map((name) => TRACK_FIELDS[name]),
		sql`, `,
	);
}

const namedFields = Object.entries(TRACK_FIELDS).map(
	([name, field]) => sql`${field} AS ${sql.identifier(name)}`,
);

/** A Track as JSON text. */
export const TRACK_JSON = sql<string>`(SELECT row_to_json(track)::text FROM (SELECT ${sql.join(namedFields, sql`, `)}) AS track)`;

export const TRACK_GROUP_KEY = listFields(SHARED_FIELD_NAMES);

const sharedPairs = SHARED_FIELD_NAMES.map((name) =>
	sql`${name}, ${TRACK_FIELDS[name]}`.inlineParams(),
);

/** A TrackGroup as JSON text, in a query that groups by `TRACK_GROUP_KEY`. */
export const TRACK_GROUP_JSON = sql<string>`json_build_object(
	'shared', json_build_object(${sql.join(sharedPairs, sql`, `)}),
	'rows', json_agg(json_build_array(${listFields(ROW_FIELD_NAMES)}))
)::text`;
