import {
	type CrashReport,
	crashReportSchema,
} from "@cratewell/models/crash-report";
import type { Client } from "@cratewell/state/client";
import { Platform } from "react-native";
import { onUncaughtError } from "~/platform/uncaught-errors";
import { APP_VERSION } from "./app-version";
import { describeCrash } from "./describe-crash";
import { setErrorListener } from "./report-error";

const MAX_REPORTS_PER_LAUNCH = 10;

/** Sends each distinct error once per launch, to the signed-in account's own server only. */
export function startCrashReporting({ device, session }: Client): void {
	const reportedCrashes = new Set<string>();

	function submitReport(error: unknown, origin: CrashReport["origin"]) {
		const account = device.store.get(session.accountAtom);
		const crash = describeCrash(error);
		const crashKey = JSON.stringify(crash);
		if (
			!account ||
			reportedCrashes.has(crashKey) ||
			reportedCrashes.size >= MAX_REPORTS_PER_LAUNCH
		)
			return;
		reportedCrashes.add(crashKey);
		const platform = crashReportSchema.shape.platform.parse(Platform.OS);
		account.crashReports
			.submitItem({ ...crash, origin, platform, appVersion: APP_VERSION })
			// Reporting this failure would cause another one.
			.catch(() => undefined);
	}

	setErrorListener(submitReport);
	onUncaughtError((error) => submitReport(error, "uncaught"));
}
