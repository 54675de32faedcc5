import { describeError, getErrorCode } from "../exceptions/error-code";
import { SettingsError } from "./settings";

const LISTEN_ERROR_CODES = [
	"EADDRINUSE",
	"EADDRNOTAVAIL",
	"EACCES",
	"ENOTFOUND",
];

export function convertListenError(
	error: unknown,
	settingNames: string,
): unknown {
	if (!LISTEN_ERROR_CODES.includes(getErrorCode(error))) return error;
	return new SettingsError(
		`Can't open the port (${describeError(error)}). Stop the program that uses it, or change ${settingNames}.`,
	);
}
