import { createHash, randomBytes } from "node:crypto";
import { ACTIVITY_RESOLUTION_MINUTES } from "@cratewell/models/device";
import { Injectable } from "@nestjs/common";
import { eq, type SQL, sql } from "drizzle-orm";
import { Database, type Transaction } from "../database/database";
import { buildAccountNotification } from "../database/notification.service";
import { definePreparedQuery } from "../database/prepared-query";
import { deletedAccountTokens, sessions } from "../database/schema/auth";

export interface Session {
	id: string;
	userId: string;
	deviceId: string;
	deviceName: string;
}

function hashToken(token: string): string {
	return createHash("sha256").update(token).digest("hex");
}

const getSessionQuery = definePreparedQuery((executor) =>
	executor
		.select({
			id: sessions.id,
			userId: sessions.userId,
			deviceId: sessions.deviceId,
			deviceName: sessions.deviceName,
			isActivityStale: sql<boolean>`${sessions.lastActiveAt} < now() - make_interval(mins => ${ACTIVITY_RESOLUTION_MINUTES})`,
		})
		.from(sessions)
		.where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
		.prepare("find_session"),
);

@Injectable()
export class SessionService {
	constructor(private readonly database: Database) {}

	/** Returns the bearer token. Only its hash is stored. */
	async createSession(session: Omit<Session, "id">): Promise<string> {
		const token = randomBytes(32).toString("base64url");
		await this.database.orm
			.insert(sessions)
			.values({ ...session, tokenHash: hashToken(token) });
		return token;
	}

	async findSession(token: string): Promise<Session | undefined> {
		const [session] = await getSessionQuery(this.database.orm).execute({
			tokenHash: hashToken(token),
		});
		if (session?.isActivityStale)
			await this.database.orm
				.update(sessions)
				.set({ lastActiveAt: sql`now()` })
				.where(eq(sessions.id, session.id));
		return session;
	}

	/** Call it before the user's row is deleted, which cascades to the sessions. */
	async recordDeletedAccountTokens(
		transaction: Transaction,
		userId: string,
	): Promise<void> {
		await transaction
			.insert(deletedAccountTokens)
			.select(
				transaction
					.select({ tokenHash: sessions.tokenHash })
					.from(sessions)
					.where(eq(sessions.userId, userId)),
			);
	}

	async isDeletedAccountToken(token: string): Promise<boolean> {
		const rowCount = await this.database.orm.$count(
			deletedAccountTokens,
			eq(deletedAccountTokens.tokenHash, hashToken(token)),
		);
		return rowCount > 0;
	}

	deleteSession(sessionId: string): Promise<void> {
		return this.deleteSessions(eq(sessions.id, sessionId));
	}

	/** `condition` must match one account only. The notification ends the sessions' long polls with a 401. */
	async deleteSessions(condition: SQL): Promise<void> {
		await this.database.orm.transaction(async (transaction) => {
			const [session] = await transaction
				.delete(sessions)
				.where(condition)
				.returning({ userId: sessions.userId });
			if (session)
				await transaction.execute(
					sql`SELECT ${buildAccountNotification(session.userId)}`,
				);
		});
	}
}
