import { hash } from "node:crypto";
import { clampStamp } from "@cratewell/models/last-write-wins";
import { subDays } from "date-fns/subDays";
import { and, eq, lt, sql } from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { clampedEdits } from "../database/schema/sync";
import type { LockedAccount } from "../user/account-lock.service";

const CLAMPED_EDIT_RETENTION_DAYS = 30;

const getFirstArrivalQuery = definePreparedQuery((executor) =>
	executor
		.select({ stamp: clampedEdits.stamp })
		.from(clampedEdits)
		.where(
			and(
				eq(clampedEdits.userId, sql.placeholder("userId")),
				eq(clampedEdits.editHash, sql.placeholder("editHash")),
			),
		)
		.prepare("find_clamped_edit"),
);

/** Clamps `editedAt` to the edit's first arrival, so that a retry cannot beat the edits made in between. */
export async function resolveEditStamp(
	{ transaction, account }: LockedAccount,
	recordIds: readonly string[],
	edit: { editedAt: string },
): Promise<number> {
	const editHash = hash("sha256", JSON.stringify([recordIds, edit]));
	const [firstArrival] = await getFirstArrivalQuery(transaction).execute({
		userId: account.id,
		editHash,
	});
	if (firstArrival) return firstArrival.stamp;
	const stamp = clampStamp(edit.editedAt);
	if (stamp < Date.parse(edit.editedAt))
		await transaction
			.insert(clampedEdits)
			.values({ userId: account.id, editHash, stamp });
	return stamp;
}

export async function deleteOldClampedEdits(
	executor: QueryExecutor,
): Promise<void> {
	const cutoff = subDays(Date.now(), CLAMPED_EDIT_RETENTION_DAYS);
	await executor
		.delete(clampedEdits)
		.where(lt(clampedEdits.stamp, cutoff.getTime()));
}
