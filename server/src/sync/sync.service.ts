import type { SyncPage, SyncQuery } from "@cratewell/models/sync";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { SignInRequiredException } from "../auth/auth.exceptions";
import type { Session } from "../auth/session.service";
import { Database, type QueryExecutor } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { sessions } from "../database/schema/auth";
import { syncCheckpoints } from "../database/schema/sync";
import { users } from "../database/schema/users";
import { UserService } from "../user/user.service";
import { CheckpointService } from "./checkpoint.service";
import { LongPollService } from "./long-poll.service";
import { readChanges } from "./read-changes";
import {
	CursorExpiredException,
	decodeCursor,
	encodeCursor,
	getInitialPositions,
	hasReachedRevision,
	type SyncCursor,
} from "./sync-cursor";

const getRevisionsQuery = definePreparedQuery((executor) =>
	executor
		.select({
			revision: users.revision,
			cursorRevision: syncCheckpoints.revision,
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.leftJoin(
			syncCheckpoints,
			and(
				eq(syncCheckpoints.id, sql.placeholder("checkpointId")),
				eq(syncCheckpoints.userId, users.id),
			),
		)
		.where(eq(sessions.id, sql.placeholder("sessionId")))
		.prepare("read_revisions"),
);

/** Reads the revisions of the account and of `cursor`. Throws if the session or the cursor is no longer valid. */
async function readRevisions(
	executor: QueryExecutor,
	session: Session,
	cursor?: SyncCursor,
) {
	const [row] = await getRevisionsQuery(executor).execute({
		sessionId: session.id,
		checkpointId: cursor?.checkpointId,
	});
	if (!row) throw new SignInRequiredException();
	if (cursor && row.cursorRevision === null)
		throw new CursorExpiredException();
	return row;
}

@Injectable()
export class SyncService {
	constructor(
		private readonly checkpointService: CheckpointService,
		private readonly database: Database,
		private readonly longPollService: LongPollService,
		private readonly userService: UserService,
	) {}

	/** Returns a SyncPage as JSON text, or nothing if `signal` aborted the wait. */
	async getChanges(
		session: Session,
		{ since, wait }: SyncQuery,
		signal: AbortSignal,
	): Promise<string | undefined> {
		const cursor = since ? decodeCursor(since) : undefined;
		if (cursor && wait) {
			await this.longPollService.waitForChanges(session.userId, {
				timeoutMs: wait * 1_000,
				signal,
				hasChanges: async () => {
					const { revision } = await readRevisions(
						this.database.orm,
						session,
						cursor,
					);
					return !hasReachedRevision(cursor, revision);
				},
			});
		}
		return signal.aborted ? undefined : this.buildPage(session, cursor);
	}

	private async buildPage(
		session: Session,
		cursor?: SyncCursor,
	): Promise<string> {
		const {
			revision,
			cursorRevision,
			positions,
			tracksJson,
			playlistsJson,
			...records
		} = await this.readSnapshot(session, cursor);
		const checkpointId =
			cursor && cursorRevision === revision
				? cursor.checkpointId
				: await this.checkpointService.findOrCreateCheckpoint(
						session.userId,
						revision,
					);
		const otherFields: Omit<SyncPage, "tracks" | "playlists"> = {
			...records,
			cursor: encodeCursor({ ...positions, checkpointId }),
			hasMore: !hasReachedRevision(positions, revision),
		};
		// PostgreSQL built the two large arrays. They are spliced in to avoid parsing them here.
		return `{"tracks":${tracksJson},"playlists":${playlistsJson},${JSON.stringify(otherFields).slice(1)}`;
	}

	private readSnapshot(session: Session, cursor?: SyncCursor) {
		const { userId } = session;
		return this.database.orm.transaction(
			async (transaction) => {
				const { revision, cursorRevision } = await readRevisions(
					transaction,
					session,
					cursor,
				);
				const user = await this.userService.getUser(
					userId,
					transaction,
				);
				const changes = await readChanges(
					{ transaction, userId, revision },
					cursor ?? getInitialPositions(revision),
				);
				return { ...changes, user, revision, cursorRevision };
			},
			{ isolationLevel: "repeatable read", accessMode: "read only" },
		);
	}
}
