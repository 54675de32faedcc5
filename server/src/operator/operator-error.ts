/** Ends a command with its message and exit code 1, without a stack trace. */
export class OperatorError extends Error {}
