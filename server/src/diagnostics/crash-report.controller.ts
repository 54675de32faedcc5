import {
	type CrashReport,
	crashReportSchema,
} from "@cratewell/models/crash-report";
import { Body, Controller, Post } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { CrashReportService } from "./crash-report.service";

@Controller("crash-reports")
export class CrashReportController {
	constructor(private readonly crashReportService: CrashReportService) {}

	@Post()
	@Endpoint({ summary: "Report an error in the app", status: 204 })
	saveReport(
		@CurrentSession() { userId }: Session,
		@Body({ schema: crashReportSchema }) report: CrashReport,
	): Promise<void> {
		return this.crashReportService.saveReport(userId, report);
	}
}
