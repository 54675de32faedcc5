import type { PaidPlan } from "@cratewell/models/plan";
import type { INestApplicationContext } from "@nestjs/common";
import { SubscriptionService } from "../billing/subscription.service";
import { CrashReportService } from "../diagnostics/crash-report.service";
import { DeletedTrackService } from "../track/deleted-track.service";
import { ModerationService } from "./moderation.service";
import { OperatorError } from "./operator-error";
import { RecoveryService } from "./recovery.service";
import { TakedownService } from "./takedown.service";
import { VerificationService } from "./verification.service";

export type OperatorCommand = (
	app: INestApplicationContext,
	printLine: (line: string) => void,
) => Promise<void>;

export function createGrantCommand(
	email: string,
	tier: PaidPlan,
	expiresAt: Date,
): OperatorCommand {
	return async (app, printLine) => {
		const userId = await app.get(ModerationService).getUserId(email);
		const { plan } = await app
			.get(SubscriptionService)
			.grantPlan(userId, tier, expiresAt);
		printLine(
			`Granted ${tier} to ${email} until ${expiresAt.toISOString()}. The account's plan is now ${plan}.`,
		);
	};
}

export function createTakedownCommand(trackId: string): OperatorCommand {
	return async (app, printLine) => {
		const email = await app.get(TakedownService).takeDownTrack(trackId);
		printLine(`Deleted track ${trackId}. The server will mail ${email}.`);
	};
}

export function createSuspensionCommand(
	email: string,
	isSuspended: boolean,
): OperatorCommand {
	return async (app, printLine) => {
		await app.get(ModerationService).setSuspended(email, isSuspended);
		printLine(`${isSuspended ? "Suspended" : "Reinstated"} ${email}.`);
	};
}

export function createVerifyCommand(): OperatorCommand {
	return async (app, printLine) => {
		const { accountCount, fileCount, faultCount } = await app
			.get(VerificationService)
			.verifyAccounts(printLine);
		printLine(
			`Accounts: ${accountCount}. Files: ${fileCount}. Faults: ${faultCount}.`,
		);
		if (faultCount > 0)
			throw new OperatorError("Verification found faults.");
	};
}

export function createRecoverCommand(): OperatorCommand {
	return async (app, printLine) => {
		await app.get(DeletedTrackService).restartRetention();
		const { fileCount, failureCount } = await app
			.get(RecoveryService)
			.recoverOriginals(printLine);
		printLine(
			`Originals without a record: ${fileCount}. The server adds them to their libraries.`,
		);
		if (failureCount > 0)
			throw new OperatorError("Some originals were not recovered.");
	};
}

export function createCrashesCommand(): OperatorCommand {
	return async (app, printLine) => {
		const groups = await app.get(CrashReportService).listFrequentReports();
		if (groups.length === 0) printLine("No crash reports.");
		for (const { report, reportCount, lastReportedAt } of groups) {
			printLine(
				`${reportCount} x ${report.errorName} (${report.origin}) on ${report.platform} ${report.appVersion}, last at ${lastReportedAt}`,
			);
			for (const { functionName, line, column } of report.frames)
				printLine(
					`    at ${functionName ?? "<anonymous>"} (${line}:${column})`,
				);
		}
	};
}
