/** Returns the `code` of a Node.js system error or a PostgreSQL error, or an empty string. */
export function getErrorCode(error: unknown): string {
	return error instanceof Error && "code" in error ? String(error.code) : "";
}
