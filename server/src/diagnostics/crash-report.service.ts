import {
	CRASH_REPORT_RETENTION_DAYS,
	type CrashReport,
} from "@cratewell/models/crash-report";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { subDays } from "date-fns/subDays";
import { count, desc, lt, max } from "drizzle-orm";
import { Database } from "../database/database";
import { crashReports } from "../database/schema/crash-reports";
import { formatIsoTime } from "../database/sql-expressions";
import { JobService } from "../jobs/job.service";
import { RateLimitService } from "../rate-limit/rate-limit.service";
import { AccountLockService } from "../user/account-lock.service";

const REPORTS_PER_HOUR_PER_ACCOUNT = 30;
const MAX_LISTED_REPORTS = 50;

@Injectable()
export class CrashReportService implements OnModuleInit {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly rateLimitService: RateLimitService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"delete_expired_crash_reports",
			"11 4 * * *",
			() => this.deleteExpiredReports(),
		);
	}

	async saveReport(userId: string, report: CrashReport): Promise<void> {
		await this.rateLimitService.enforceHourlyLimit(
			"crash-report",
			userId,
			REPORTS_PER_HOUR_PER_ACCOUNT,
		);
		await this.accountLockService.lockAccount(userId, ({ transaction }) =>
			transaction.insert(crashReports).values({ userId, report }),
		);
	}

	/** Groups identical reports, the most frequent first. */
	listFrequentReports() {
		return this.database.orm
			.select({
				report: crashReports.report,
				reportCount: count(),
				lastReportedAt: formatIsoTime(max(crashReports.createdAt)),
			})
			.from(crashReports)
			.groupBy(crashReports.report)
			.orderBy(desc(count()))
			.limit(MAX_LISTED_REPORTS);
	}

	async deleteExpiredReports(): Promise<void> {
		const cutoff = subDays(new Date(), CRASH_REPORT_RETENTION_DAYS);
		await this.database.orm
			.delete(crashReports)
			.where(lt(crashReports.createdAt, cutoff));
	}
}
