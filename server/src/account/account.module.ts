import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { AccountController } from "./account.controller";
import { AccountService } from "./account.service";
import { AccountDeletionService } from "./account-deletion.service";
import { DeviceController } from "./device.controller";
import { DeviceService } from "./device.service";

@Module({
	imports: [AuthModule],
	controllers: [AccountController, DeviceController],
	providers: [AccountDeletionService, AccountService, DeviceService],
})
export class AccountModule {}
