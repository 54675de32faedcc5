import { eq, sql } from "drizzle-orm";
import { users } from "../database/schema/users";
import { ApiException } from "../exceptions/api.exception";
import type { LockedAccount } from "./account-lock.service";

export class QuotaExceededException extends ApiException {
	constructor() {
		super(
			"quota_exceeded",
			"There isn't enough storage left on your plan.",
		);
	}
}

/** Adds signed deltas to the account's usage counters. */
export async function adjustUsage(
	{ transaction, account }: LockedAccount,
	byteDelta: number,
	trackCountDelta = 0,
): Promise<void> {
	await transaction
		.update(users)
		.set({
			usedBytes: sql`${users.usedBytes} + ${byteDelta}`,
			trackCount: sql`${users.trackCount} + ${trackCountDelta}`,
		})
		.where(eq(users.id, account.id));
}
