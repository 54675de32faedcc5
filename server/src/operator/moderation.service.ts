import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { buildStatusNotification } from "../database/notification.service";
import { users } from "../database/schema/users";
import { AccountStatusService } from "../signed-url/account-status.service";
import { AccountLockService } from "../user/account-lock.service";
import { OperatorError } from "./operator-error";

@Injectable()
export class ModerationService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly accountStatusService: AccountStatusService,
		private readonly database: Database,
	) {}

	async getUserId(email: string): Promise<string> {
		const [user] = await this.database.orm
			.select({ id: users.id })
			.from(users)
			.where(eq(users.email, email));
		if (!user)
			throw new OperatorError(`No account has the address ${email}.`);
		return user.id;
	}

	async setSuspended(email: string, isSuspended: boolean): Promise<void> {
		const userId = await this.getUserId(email);
		await this.accountLockService.writeRevision(userId, ({ transaction }) =>
			transaction
				.update(users)
				.set({ suspendedAt: isSuspended ? new Date() : null })
				.where(eq(users.id, userId))
				.returning({ notification: buildStatusNotification(userId) }),
		);
		this.accountStatusService.invalidateAccount(userId);
	}
}
