import { idSchema } from "@cratewell/models/fields";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { subDays } from "date-fns/subDays";
import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";
import { Database } from "../database/database";
import { artworks } from "../database/schema/artworks";
import { tracks } from "../database/schema/tracks";
import { uploadParts, uploads } from "../database/schema/uploads";
import { users } from "../database/schema/users";
import type { JobDefinition } from "../jobs/job";
import { JobService } from "../jobs/job.service";
import { isReservation } from "../quota/quota.service";
import { Storage, type StoredObject } from "./storage";
import { getAccountPrefix, parseObjectKey } from "./storage-keys";

const ACCOUNTS_PER_JOB = 100;
/** Longer than any delay between writing a file and committing its row. */
const GRACE_DAYS = 1;
/** Time to rescue the uploads that a restored database does not know. */
const ORIGINAL_GRACE_DAYS = 30;

const sweepAccountsJob: JobDefinition<{ afterUserId: string }> = {
	name: "sweep_orphans_page",
	payloadSchema: z.object({ afterUserId: idSchema }),
	maxAttempts: 5,
};

function isOrphan(
	{ key, modifiedAt }: StoredObject,
	references: Set<string>,
	now: Date,
): boolean {
	const parsedKey = parseObjectKey(key);
	if (!parsedKey) return false;
	const { recordId, isIntermediate, isOriginal } = parsedKey;
	const graceDays = isOriginal ? ORIGINAL_GRACE_DAYS : GRACE_DAYS;
	return (
		!references.has(isIntermediate ? key : recordId) &&
		modifiedAt < subDays(now, graceDays)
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
			const references = await this.selectReferences(id);
			for await (const object of this.storage.listObjects(
				getAccountPrefix(id),
			)) {
				if (isOrphan(object, references, now))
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

	/** Returns the ids of the records that own files, and the keys of recorded upload parts. */
	private async selectReferences(userId: string): Promise<Set<string>> {
		const { orm } = this.database;
		const isUnfinishedUpload = and(
			eq(uploads.userId, userId),
			isReservation,
		);
		// One statement, so that an upload turning into a track is seen as one or the other.
		const records = await orm
			.select({ id: uploads.id })
			.from(uploads)
			.where(isUnfinishedUpload)
			.unionAll(
				orm
					.select({ id: tracks.id })
					.from(tracks)
					.where(eq(tracks.userId, userId)),
			)
			.unionAll(
				orm
					.select({ id: artworks.key })
					.from(artworks)
					.where(eq(artworks.userId, userId)),
			);
		const parts = await orm
			.select({ key: uploadParts.key })
			.from(uploadParts)
			.innerJoin(uploads, eq(uploads.id, uploadParts.uploadId))
			.where(isUnfinishedUpload);
		return new Set([
			...records.map(({ id }) => id),
			...parts.map(({ key }) => key),
		]);
	}
}
