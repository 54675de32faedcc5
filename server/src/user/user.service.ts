import { PLAN_QUOTA_BYTES, type Plan } from "@cratewell/models/plan";
import type { User } from "@cratewell/models/user";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { SignInRequiredException } from "../auth/auth.exceptions";
import { Database, type QueryExecutor } from "../database/database";
import { subscriptions } from "../database/schema/subscriptions";
import { users } from "../database/schema/users";

@Injectable()
export class UserService {
	constructor(private readonly database: Database) {}

	/** Inside a transaction, pass it as `executor`. */
	getUser(
		userId: string,
		executor: QueryExecutor = this.database.orm,
	): Promise<User> {
		return this.selectUser(executor, eq(users.id, userId));
	}

	async findOrCreateUser(email: string): Promise<User> {
		await this.database.orm
			.insert(users)
			.values({ email })
			.onConflictDoNothing();
		return this.selectUser(this.database.orm, eq(users.email, email));
	}

	/** The plan is derived on each read, so a subscription lapses without a job. */
	private async selectUser(
		executor: QueryExecutor,
		condition: SQL,
	): Promise<User> {
		const rows = await executor
			.select({ user: users, tier: subscriptions.tier })
			.from(users)
			.leftJoin(
				subscriptions,
				and(
					eq(subscriptions.userId, users.id),
					gt(subscriptions.expiresAt, new Date()),
				),
			)
			.where(condition);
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
