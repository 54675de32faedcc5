/** `dropResponse` applies the request, then closes the connection. */
type NetworkFault = "dropRequest" | "dropResponse";

export interface Switches {
	/** Added before each API request is handled. */
	delayMs: number;
	/** Every route that needs a session answers 401. */
	isUnauthorized: boolean;
	/** Uploads, cover replacements and restores answer 413 `quota_exceeded`. */
	isOverQuota: boolean;
	/** Uploads answer 409 `already_in_library`. */
	isDuplicate: boolean;
	/** Applies to every API request, and ends the long polls that are waiting. */
	networkFault: NetworkFault | null;
	/** Tracks and tombstones in one page of library sync. */
	syncPageSize: number;
}

export const DEFAULT_SWITCHES: Switches = {
	delayMs: 0,
	isUnauthorized: false,
	isOverQuota: false,
	isDuplicate: false,
	networkFault: null,
	syncPageSize: 5_000,
};

/** Picks the fault of one request, where the `networkFault` switch is too coarse. */
export type FaultSelector = (request: {
	method: string;
	url: string;
	token?: string;
}) => NetworkFault | null | undefined;
