import { idSchema } from "@cratewell/models/fields";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { subDays } from "date-fns/subDays";
import { gt } from "drizzle-orm";
import { z } from "zod";
import { Database } from "../database/database";
import { users } from "../database/schema/users";
import type { JobDefinition } from "../jobs/job";
import { JobService } from "../jobs/job.service";
import { type FileRecords, selectFileRecords } from "./file-records";
import { Storage, type StoredObject } from "./storage";
import { getAccountPrefix, parseObjectKey } from "./storage-keys";

const ACCOUNTS_PER_JOB = 100;
/** Longer than any delay between writing a file and committing its row. */
const GRACE_DAYS = 1;

const sweepAccountsJob: JobDefinition<{ afterUserId: string }> = {
	name: "sweep_orphans_page",
	payloadSchema: z.object({ afterUserId: idSchema }),
	maxAttempts: 5,
};

function isOrphan(
	{ key, modifiedAt }: StoredObject,
	{ references, discardedIds }: FileRecords,
	now: Date,
): boolean {
	const parsedKey = parseObjectKey(key);
	if (!parsedKey) return false;
	const { recordId, isIntermediate, isOriginalAudio } = parsedKey;
	// A missing row proves nothing: the database may be a backup from before the upload.
	if (isOriginalAudio && !discardedIds.has(recordId)) return false;
	return (
		!references.has(isIntermediate ? key : recordId) &&
		modifiedAt < subDays(now, GRACE_DAYS)
	);
}

/**
 * Deletes the files that crashed processes left without a row. It visits only the
 * accounts in the database, so a server started on the wrong database deletes nothing.
 */
@Injectable()
export class OrphanSweepService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly storage: Storage,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"sweep_orphans",
			"40 3 * * *",
			() => this.sweepStorage(new Date()),
		);
		this.jobService.registerHandler(sweepAccountsJob, ({ afterUserId }) =>
			this.sweepAccounts(new Date(), afterUserId),
		);
	}

	async sweepStorage(now: Date): Promise<void> {
		await this.sweepAccounts(now);
		await this.storage.abortWrites(subDays(now, GRACE_DAYS));
	}

	private async sweepAccounts(
		now: Date,
		afterUserId?: string,
	): Promise<void> {
		const accounts = await this.database.orm
			.select({ id: users.id })
			.from(users)
			.where(afterUserId ? gt(users.id, afterUserId) : undefined)
			.orderBy(users.id)
			.limit(ACCOUNTS_PER_JOB);
		for (const { id } of accounts) {
			const records = await selectFileRecords(this.database.orm, id);
			for await (const object of this.storage.listObjects(
				getAccountPrefix(id),
			)) {
				if (isOrphan(object, records, now))
					await this.storage.deleteObjects([object.key]);
			}
		}
		const lastAccount = accounts[ACCOUNTS_PER_JOB - 1];
		if (lastAccount)
			await this.jobService.enqueueJob(
				this.database.orm,
				sweepAccountsJob,
				{ afterUserId: lastAccount.id },
			);
	}
}
