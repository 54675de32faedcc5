import { eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../database/prepared-query";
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

const getAdjustQuery = definePreparedQuery((executor) =>
	executor
		.update(users)
		.set({
			usedBytes: sql`${users.usedBytes} + ${sql.placeholder("byteDelta")}`,
			trackCount: sql`${users.trackCount} + ${sql.placeholder("trackCountDelta")}`,
		})
		.where(eq(users.id, sql.placeholder("userId")))
		.prepare("adjust_usage"),
);

/** Adds signed deltas to the account's usage counters. */
export async function adjustUsage(
	{ transaction, account }: LockedAccount,
	byteDelta: number,
	trackCountDelta = 0,
): Promise<void> {
	await getAdjustQuery(transaction).execute({
		userId: account.id,
		byteDelta,
		trackCountDelta,
	});
}
