import {
	type CrashReport,
	identifierSchema,
	MAX_STACK_FRAMES,
} from "@cratewell/models/crash-report";
import { parse as parseStackTrace } from "stacktrace-parser";

function parseIdentifier(name: string | undefined): string | null {
	return identifierSchema.safeParse(name).data ?? null;
}

/** Keeps only the error's type and its positions in the code. Messages and URLs can hold user data. */
export function describeCrash(
	error: unknown,
): Pick<CrashReport, "errorName" | "frames"> {
	if (!(error instanceof Error)) return { errorName: "NonError", frames: [] };
	const stack = (error.stack ?? "")
		// V8 and Hermes start the stack with the message, whose lines could parse as frames.
		.replace(error.message, "")
		// The parser takes this part of a Hermes bytecode frame for the function's name.
		.replaceAll("address at ", "");
	return {
		errorName: parseIdentifier(error.name) ?? "Error",
		frames: parseStackTrace(stack)
			.slice(0, MAX_STACK_FRAMES)
			.map(({ methodName, lineNumber, column }) => ({
				functionName: parseIdentifier(methodName.split(".").pop()),
				line: lineNumber ?? 0,
				column: column ?? 0,
			})),
	};
}
