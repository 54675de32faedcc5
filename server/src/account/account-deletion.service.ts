import { setTimeout } from "node:timers/promises";
import { Injectable, Logger } from "@nestjs/common";
import { addDays } from "date-fns/addDays";
import { eq } from "drizzle-orm";
import { SessionService } from "../auth/session.service";
import { buildStatusNotification } from "../database/notification.service";
import { signInCodes } from "../database/schema/auth";
import { users } from "../database/schema/users";
import { JobService } from "../jobs/job.service";
import { AccountStatusService } from "../signed-url/account-status.service";
import { deletePrefixJob } from "../storage/delete-prefix.job";
import { Storage } from "../storage/storage";
import { getAccountPrefix } from "../storage/storage-keys";
import { AccountLockService } from "../user/account-lock.service";

const FILE_DELETION_WAIT_MS = 10_000;

@Injectable()
export class AccountDeletionService {
	private readonly logger = new Logger(AccountDeletionService.name);

	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly accountStatusService: AccountStatusService,
		private readonly jobService: JobService,
		private readonly sessionService: SessionService,
		private readonly storage: Storage,
	) {}

	/** Foreign keys cascade to the account's other rows. Its queued jobs then find no row, and end. */
	async deleteAccount(userId: string): Promise<void> {
		const prefix = getAccountPrefix(userId);
		await this.accountLockService.writeRevision(
			userId,
			async ({ transaction, account }) => {
				await transaction
					.delete(signInCodes)
					.where(eq(signInCodes.email, account.email));
				await this.sessionService.recordDeletedAccountTokens(
					transaction,
					userId,
				);
				await transaction
					.delete(users)
					.where(eq(users.id, userId))
					.returning({
						notification: buildStatusNotification(userId),
					});
				await this.jobService.enqueueJob(transaction, deletePrefixJob, {
					prefix,
				});
				// An upload or ingest in progress removes what it writes afterwards, unless its process dies first.
				await this.jobService.enqueueJob(
					transaction,
					deletePrefixJob,
					{ prefix },
					addDays(new Date(), 1),
				);
			},
		);
		this.accountStatusService.invalidateAccount(userId);

		// A presigned S3 URL works until its object is gone, so this does not wait for a free worker.
		const fileDeletion = this.storage
			.deletePrefix(prefix)
			.catch((error) =>
				this.logger.warn(
					"File deletion failed and is left to its job",
					error,
				),
			);
		await Promise.race([
			fileDeletion,
			setTimeout(FILE_DELETION_WAIT_MS, undefined, { ref: false }),
		]);
	}
}
