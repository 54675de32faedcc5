import { Injectable } from "@nestjs/common";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { SignInRequiredException } from "../auth/auth.exceptions";
import { Database, type Transaction } from "../database/database";
import { buildAccountNotification } from "../database/notification.service";
import { definePreparedQuery } from "../database/prepared-query";
import { type UserRow, users } from "../database/schema/users";

export interface LockedAccount {
	transaction: Transaction;
	/** The user's row as it was when the lock was taken. */
	account: UserRow;
}

const getLockQuery = definePreparedQuery((executor) =>
	executor
		.select()
		.from(users)
		.where(eq(users.id, sql.placeholder("userId")))
		.for("no key update")
		.prepare("lock_account"),
);

const getRevisionQuery = definePreparedQuery((executor) =>
	executor
		.update(users)
		.set({ revision: sql`${users.revision} + 1` })
		.where(eq(users.id, sql.placeholder("userId")))
		.returning({
			...getTableColumns(users),
			notification: buildAccountNotification(sql`${users.id}::text`),
		})
		.prepare("increment_revision"),
);

/**
 * Serializes the writes of one account on its `users` row. Both methods throw
 * SignInRequiredException if the account was deleted. Keep storage and network I/O out of `work`.
 */
@Injectable()
export class AccountLockService {
	constructor(private readonly database: Database) {}

	/** For writes that sync does not report, such as quota reservations. */
	lockAccount<Result>(
		userId: string,
		work: (locked: LockedAccount) => Promise<Result>,
	): Promise<Result> {
		return this.database.orm.transaction(async (transaction) => {
			const [account] = await getLockQuery(transaction).execute({
				userId,
			});
			if (!account) throw new SignInRequiredException();
			return work({ transaction, account });
		});
	}

	/**
	 * Increments the revision and wakes the account's long polls on commit. Stamp changed rows with
	 * `account.revision`. The lock makes revisions commit in order, so a cursor never skips a row.
	 */
	writeRevision<Result>(
		userId: string,
		work: (locked: LockedAccount) => Promise<Result>,
	): Promise<Result> {
		return this.database.orm.transaction(async (transaction) => {
			const [account] = await getRevisionQuery(transaction).execute({
				userId,
			});
			if (!account) throw new SignInRequiredException();
			return work({ transaction, account });
		});
	}
}
