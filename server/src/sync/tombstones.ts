import { and, eq, sql } from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { type RecordType, tombstones } from "../database/schema/sync";
import { matchesAnyId } from "../database/sql-expressions";
import type { LockedAccount } from "../user/account-lock.service";

function matchesTombstones(
	userId: string,
	recordType: RecordType,
	ids: readonly string[],
) {
	return and(
		matchesAnyId(tombstones.id, ids),
		eq(tombstones.userId, userId),
		eq(tombstones.recordType, recordType),
	);
}

/** Call it before the rows of tracks are deleted, because it copies their `contentHash`. */
export async function insertTombstones(
	{ transaction, account }: LockedAccount,
	recordType: RecordType,
	ids: readonly string[],
): Promise<void> {
	await transaction.execute(sql`
		INSERT INTO tombstones (id, user_id, record_type, revision, content_hash)
		SELECT record.id, ${account.id}, ${recordType}, ${account.revision}, tracks.content_hash
		FROM unnest(${sql.param(ids)}::uuid[]) AS record (id)
		LEFT JOIN tracks ON tracks.id = record.id AND tracks.user_id = ${account.id}`);
}

export async function deleteTombstones(
	{ transaction, account }: LockedAccount,
	recordType: RecordType,
	ids: readonly string[],
): Promise<void> {
	await transaction
		.delete(tombstones)
		.where(matchesTombstones(account.id, recordType, ids));
}

/** Returns those of `ids` that the account has deleted. */
export async function findDeletedIds(
	executor: QueryExecutor,
	userId: string,
	recordType: RecordType,
	ids: readonly string[],
): Promise<Set<string>> {
	const rows = await executor
		.select({ id: tombstones.id })
		.from(tombstones)
		.where(matchesTombstones(userId, recordType, ids));
	return new Set(rows.map((row) => row.id));
}

export async function hasDeletedContent(
	{ transaction, account }: LockedAccount,
	contentHash: string,
): Promise<boolean> {
	const rowCount = await transaction.$count(
		tombstones,
		and(
			eq(tombstones.contentHash, contentHash),
			eq(tombstones.userId, account.id),
		),
	);
	return rowCount > 0;
}

export async function hasTombstone(
	{ transaction, account }: LockedAccount,
	recordType: RecordType,
	id: string,
): Promise<boolean> {
	const deletedIds = await findDeletedIds(
		transaction,
		account.id,
		recordType,
		[id],
	);
	return deletedIds.has(id);
}
