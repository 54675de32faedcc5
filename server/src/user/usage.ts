import { eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../database/prepared-query";
import { users } from "../database/schema/users";
import type { LockedAccount } from "./account-lock.service";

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
