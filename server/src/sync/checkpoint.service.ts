import { Injectable, type OnModuleInit } from "@nestjs/common";
import { subDays } from "date-fns/subDays";
import { and, eq, lt } from "drizzle-orm";
import { Database } from "../database/database";
import {
	createPlaceholders,
	definePreparedQuery,
} from "../database/prepared-query";
import { syncCheckpoints } from "../database/schema/sync";
import { users } from "../database/schema/users";
import { JobService } from "../jobs/job.service";

const CHECKPOINT_RETENTION_DAYS = 90;

const getUpsertQuery = definePreparedQuery((executor) =>
	executor
		.insert(syncCheckpoints)
		.values(createPlaceholders(["userId", "revision"]))
		// Unlike DO NOTHING, this update returns the existing row.
		.onConflictDoUpdate({
			target: [syncCheckpoints.userId, syncCheckpoints.revision],
			set: createPlaceholders(["revision"]),
		})
		.returning({ id: syncCheckpoints.id })
		.prepare("upsert_checkpoint"),
);

@Injectable()
export class CheckpointService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"delete_old_checkpoints",
			"41 3 * * *",
			() => this.deleteOldCheckpoints(),
		);
	}

	/** Returns the id of the checkpoint at `revision`. */
	async findOrCreateCheckpoint(
		userId: string,
		revision: number,
	): Promise<string> {
		const [checkpoint] = await getUpsertQuery(this.database.orm).execute({
			userId,
			revision,
		});
		if (!checkpoint)
			throw new Error("The checkpoint upsert returned no row");
		return checkpoint.id;
	}

	/** Keeps the checkpoint of each account's current revision, so an idle library never resyncs. */
	async deleteOldCheckpoints(): Promise<void> {
		const { orm } = this.database;
		const currentRevision = orm
			.select({ revision: users.revision })
			.from(users)
			.where(eq(users.id, syncCheckpoints.userId));
		await orm
			.delete(syncCheckpoints)
			.where(
				and(
					lt(
						syncCheckpoints.createdAt,
						subDays(new Date(), CHECKPOINT_RETENTION_DAYS),
					),
					lt(syncCheckpoints.revision, currentRevision),
				),
			);
	}
}
