import { PLAN_QUOTA_BYTES, type Plan } from "@cratewell/models/plan";
import type { User } from "@cratewell/models/user";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, sql } from "drizzle-orm";
import { SignInRequiredException } from "../auth/auth.exceptions";
import { Database, type QueryExecutor } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { subscriptions } from "../database/schema/subscriptions";
import { users } from "../database/schema/users";

const getUserQuery = definePreparedQuery((executor) =>
	executor
		.select({ user: users, tier: subscriptions.tier })
		.from(users)
		.leftJoin(
			subscriptions,
			and(
				eq(subscriptions.userId, users.id),
				gt(subscriptions.expiresAt, sql.placeholder("now")),
			),
		)
		.where(eq(users.id, sql.placeholder("userId")))
		.prepare("find_user"),
);

@Injectable()
export class UserService {
	constructor(private readonly database: Database) {}

	async findOrCreateUser(email: string): Promise<User> {
		const { orm } = this.database;
		await orm.insert(users).values({ email }).onConflictDoNothing();
		const [user] = await orm
			.select({ id: users.id })
			.from(users)
			.where(eq(users.email, email));
		if (!user) throw new SignInRequiredException();
		return this.getUser(user.id);
	}

	/**
	 * The plan is derived on each read, so a subscription lapses without a job.
	 * Inside a transaction, pass it as `executor`.
	 */
	async getUser(
		userId: string,
		executor: QueryExecutor = this.database.orm,
	): Promise<User> {
		const rows = await getUserQuery(executor).execute({
			userId,
			now: new Date(),
		});
		const user = rows[0]?.user;
		if (!user) throw new SignInRequiredException();
		let plan: Plan = "free";
		for (const { tier } of rows) {
			if (tier && PLAN_QUOTA_BYTES[tier] > PLAN_QUOTA_BYTES[plan])
				plan = tier;
		}
		return {
			id: user.id,
			email: user.email,
			plan,
			quotaBytes: PLAN_QUOTA_BYTES[plan],
			usedBytes: user.usedBytes,
			ownershipAcceptedAt:
				user.ownershipAcceptedAt?.toISOString() ?? null,
			createdAt: user.createdAt.toISOString(),
		};
	}
}
