import type { User } from "@cratewell/models/user";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { users } from "../database/schema/users";
import { AccountLockService } from "../user/account-lock.service";
import { UserService } from "../user/user.service";

@Injectable()
export class AccountService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly userService: UserService,
	) {}

	acceptOwnership(userId: string): Promise<User> {
		return this.accountLockService.writeRevision(
			userId,
			async ({ transaction }) => {
				await transaction
					.update(users)
					.set({ ownershipAcceptedAt: new Date() })
					.where(
						and(
							eq(users.id, userId),
							isNull(users.ownershipAcceptedAt),
						),
					);
				return this.userService.getUser(userId, transaction);
			},
		);
	}
}
