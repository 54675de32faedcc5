import { Global, Module } from "@nestjs/common";
import { AccountStatusService } from "./account-status.service";
import { SignedUrlService } from "./signed-url.service";

@Global()
@Module({
	providers: [AccountStatusService, SignedUrlService],
	exports: [AccountStatusService, SignedUrlService],
})
export class SignedUrlModule {}
