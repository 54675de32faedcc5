import { createHash, randomBytes } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { buildAccountNotification } from "../database/notification.service";
import { sessions } from "../database/schema/auth";

export interface Session {
	id: string;
	userId: string;
	deviceId: string;
	deviceName: string;
}

function hashToken(token: string): string {
	return createHash("sha256").update(token).digest("hex");
}

@Injectable()
export class SessionService {
	private readonly findQuery;

	constructor(private readonly database: Database) {
		this.findQuery = database.orm
			.select({
				id: sessions.id,
				userId: sessions.userId,
				deviceId: sessions.deviceId,
				deviceName: sessions.deviceName,
			})
			.from(sessions)
			.where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
			.prepare("find_session");
	}

	/** Returns the bearer token. Only its hash is stored. */
	async createSession(session: Omit<Session, "id">): Promise<string> {
		const token = randomBytes(32).toString("base64url");
		await this.database.orm
			.insert(sessions)
			.values({ ...session, tokenHash: hashToken(token) });
		return token;
	}

	async findSession(token: string): Promise<Session | undefined> {
		const [session] = await this.findQuery.execute({
			tokenHash: hashToken(token),
		});
		return session;
	}

	/** The notification ends the session's long poll with a 401. */
	async deleteSession(sessionId: string): Promise<void> {
		const { orm } = this.database;
		const [session] = await orm
			.delete(sessions)
			.where(eq(sessions.id, sessionId))
			.returning({ userId: sessions.userId });
		if (session)
			await orm.execute(
				sql`SELECT ${buildAccountNotification(session.userId)}`,
			);
	}
}
