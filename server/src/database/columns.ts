import { bigint, timestamp } from "drizzle-orm/pg-core";

/** 64 bits, for byte totals and revisions. */
export function createBigintColumn() {
	return bigint({ mode: "number" });
}

/** Millisecond precision, so a value round-trips through a Date. */
export function createTimestampColumn() {
	return timestamp({ withTimezone: true, precision: 3 });
}
