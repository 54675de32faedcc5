/** Returns the `code` of a Node.js system error or a PostgreSQL error, or an empty string. */
export function getErrorCode(error: unknown): string {
	return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** A failed connection to a host with several addresses has a code but no message. */
export function describeError(error: unknown): string {
	return (error instanceof Error && error.message) || getErrorCode(error);
}
