import type { SyncPage, SyncQuery, TrackLayout } from "@cratewell/models/sync";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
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
import { PagePrefetcher } from "./page-prefetcher";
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
			cursorUserId: syncCheckpoints.userId,
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.leftJoin(
			syncCheckpoints,
			eq(syncCheckpoints.id, sql.placeholder("checkpointId")),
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
	if (cursor && row.cursorUserId !== session.userId)
		throw new CursorExpiredException();
	return row;
}

interface BuiltPage {
	json: Buffer;
	revision: number;
	/** Undefined on the last page. */
	nextCursor?: SyncCursor;
}

function getPageKey(
	session: Session,
	layout: TrackLayout,
	cursor: SyncCursor,
): string {
	return `${session.id}/${layout}/${encodeCursor(cursor)}`;
}

@Injectable()
export class SyncService {
	private readonly prefetcher = new PagePrefetcher<BuiltPage>();

	constructor(
		private readonly checkpointService: CheckpointService,
		private readonly database: Database,
		private readonly longPollService: LongPollService,
		private readonly userService: UserService,
	) {}

	/** Returns a SyncPage as JSON text, or nothing if `signal` aborted the wait. */
	async getChanges(
		session: Session,
		{ since, wait, layout = "objects" }: SyncQuery,
		signal: AbortSignal,
	): Promise<Buffer | undefined> {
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
		if (signal.aborted) return undefined;
		const { json, nextCursor } =
			(cursor &&
				(await this.findPrefetchedPage(session, layout, cursor))) ??
			(await this.buildPage(session, layout, cursor));
		if (nextCursor)
			this.prefetcher.prefetchPage(
				getPageKey(session, layout, nextCursor),
				() => this.buildPage(session, layout, nextCursor),
			);
		return json;
	}

	/** Discards a page that predates a write, which its client may expect to read back. */
	private async findPrefetchedPage(
		session: Session,
		layout: TrackLayout,
		cursor: SyncCursor,
	): Promise<BuiltPage | undefined> {
		const page = await this.prefetcher.takePage(
			getPageKey(session, layout, cursor),
		);
		if (!page) return undefined;
		const { revision } = await readRevisions(
			this.database.orm,
			session,
			cursor,
		);
		return page.revision === revision ? page : undefined;
	}

	private async buildPage(
		session: Session,
		layout: TrackLayout,
		cursor?: SyncCursor,
	): Promise<BuiltPage> {
		const {
			revision,
			cursorRevision,
			positions,
			tracksJson,
			playlistsJson,
			...records
		} = await this.readSnapshot(session, layout, cursor);
		const checkpointId =
			cursor && cursorRevision === revision
				? cursor.checkpointId
				: await this.checkpointService.findOrCreateCheckpoint(
						session.userId,
						revision,
					);
		const endCursor = { ...positions, checkpointId };
		const otherFields: Omit<SyncPage, "tracks" | "playlists"> = {
			...records,
			cursor: encodeCursor(endCursor),
			hasMore: !hasReachedRevision(positions, revision),
		};
		// PostgreSQL built the two large arrays. They are spliced in to avoid parsing them here.
		const json = `{"tracks":${tracksJson},"playlists":${playlistsJson},${JSON.stringify(otherFields).slice(1)}`;
		return {
			json: Buffer.from(json),
			revision,
			nextCursor: otherFields.hasMore ? endCursor : undefined,
		};
	}

	private readSnapshot(
		session: Session,
		layout: TrackLayout,
		cursor?: SyncCursor,
	) {
		const { userId } = session;
		return this.database.orm.transaction(
			async (transaction) => {
				const [{ revision, cursorRevision }, user] = await Promise.all([
					readRevisions(transaction, session, cursor),
					this.userService.getUser(userId, transaction),
				]);
				const changes = await readChanges(
					{ transaction, userId, revision },
					cursor ?? getInitialPositions(revision),
					layout,
				);
				return { ...changes, user, revision, cursorRevision };
			},
			{ isolationLevel: "repeatable read", accessMode: "read only" },
		);
	}
}
