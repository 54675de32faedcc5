import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module";
import { TrackModule } from "../track/track.module";
import { ModerationService } from "./moderation.service";
import { RecoveryService } from "./recovery.service";
import { TakedownService } from "./takedown.service";
import { VerificationService } from "./verification.service";

@Module({
	imports: [MailModule, TrackModule],
	providers: [
		ModerationService,
		RecoveryService,
		TakedownService,
		VerificationService,
	],
})
export class OperatorModule {}
