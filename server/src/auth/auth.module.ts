import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module";
import { RateLimitModule } from "../rate-limit/rate-limit.module";
import { AuthController } from "./auth.controller";
import { SessionService } from "./session.service";
import { SignInCodeService } from "./sign-in-code.service";

@Module({
	imports: [MailModule, RateLimitModule],
	controllers: [AuthController],
	providers: [SessionService, SignInCodeService],
	exports: [SessionService],
})
export class AuthModule {}
