import { Module } from "@nestjs/common";
import { RateLimitModule } from "../rate-limit/rate-limit.module";
import { CrashReportController } from "./crash-report.controller";
import { CrashReportService } from "./crash-report.service";

@Module({
	imports: [RateLimitModule],
	controllers: [CrashReportController],
	providers: [CrashReportService],
})
export class DiagnosticsModule {}
