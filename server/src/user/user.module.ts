import { Global, Module } from "@nestjs/common";
import { AccountLockService } from "./account-lock.service";
import { UserService } from "./user.service";

@Global()
@Module({
	providers: [AccountLockService, UserService],
	exports: [AccountLockService, UserService],
})
export class UserModule {}
