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

type Work<Result, Pipelined> = (
	locked: LockedAccount,
	pipelined: Pipelined,
) => Promise<Result>;

/**
 * Sends queries right behind the request for the lock. PostgreSQL runs a connection's queries in
 * order, so they run under the lock without a round trip that other writers would wait for.
 */
type PipelinedQueries<Pipelined> = (
	transaction: Transaction,
) => Promise<Pipelined>;

/**
 * Serializes the writes of one account on its `users` row. Both methods throw
 * SignInRequiredException if the account was deleted. Keep storage and network I/O out of `work`.
 */
@Injectable()
export class AccountLockService {
	constructor(private readonly database: Database) {}

	/** For writes that sync does not report, such as quota reservations. */
	lockAccount<Result, Pipelined = undefined>(
		userId: string,
		work: Work<Result, Pipelined>,
		sendQueries?: PipelinedQueries<Pipelined>,
	): Promise<Result> {
		return this.runLocked(getLockQuery, userId, work, sendQueries);
	}

	/**
	 * Increments the revision and wakes the account's long polls on commit. Stamp changed rows with
	 * `account.revision`. The lock makes revisions commit in order, so a cursor never skips a row.
	 */
	writeRevision<Result, Pipelined = undefined>(
		userId: string,
		work: Work<Result, Pipelined>,
		sendQueries?: PipelinedQueries<Pipelined>,
	): Promise<Result> {
		return this.runLocked(getRevisionQuery, userId, work, sendQueries);
	}

	private runLocked<Result, Pipelined>(
		getQuery: typeof getLockQuery | typeof getRevisionQuery,
		userId: string,
		work: Work<Result, Pipelined>,
		sendQueries?: PipelinedQueries<Pipelined>,
	): Promise<Result> {
		return this.database.orm.transaction(async (transaction) => {
			const lockResult = getQuery(transaction).execute({ userId });
			const pipelinedResult = sendQueries?.(transaction);
			// A failure is thrown below, unless the account is gone. Until then it must not count as unhandled.
			pipelinedResult?.catch(() => undefined);
			const [account] = await lockResult;
			if (!account) throw new SignInRequiredException();
			return work(
				{ transaction, account },
				(await pipelinedResult) as Pipelined,
			);
		});
	}
}
