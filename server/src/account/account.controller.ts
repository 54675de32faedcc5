import { type User, userSchema } from "@cratewell/models/user";
import { Controller, Delete, Get, Post } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { UserService } from "../user/user.service";
import { AccountService } from "./account.service";
import { AccountDeletionService } from "./account-deletion.service";

@Controller()
export class AccountController {
	constructor(
		private readonly accountDeletionService: AccountDeletionService,
		private readonly accountService: AccountService,
		private readonly userService: UserService,
	) {}

	@Get("me")
	@Endpoint({
		summary: "Get the signed-in user",
		status: 200,
		response: userSchema,
	})
	getUser(@CurrentSession() { userId }: Session): Promise<User> {
		return this.userService.getUser(userId);
	}

	@Post("me/ownership")
	@Endpoint({
		summary: "Accept the ownership statement",
		status: 200,
		response: userSchema,
	})
	acceptOwnership(@CurrentSession() { userId }: Session): Promise<User> {
		return this.accountService.acceptOwnership(userId);
	}

	@Delete("account")
	@Endpoint({ summary: "Delete the account and all its files", status: 204 })
	deleteAccount(@CurrentSession() { userId }: Session): Promise<void> {
		return this.accountDeletionService.deleteAccount(userId);
	}
}
