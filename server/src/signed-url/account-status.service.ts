import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { Database } from "../database/database";
import { NotificationService } from "../database/notification.service";
import { definePreparedQuery } from "../database/prepared-query";
import { users } from "../database/schema/users";
import {
	AccountSuspendedException,
	InvalidSignatureException,
} from "./signed-url.exceptions";

type AccountStatus = "active" | "suspended" | "deleted";

const getStatusQuery = definePreparedQuery((executor) =>
	executor
		.select({ suspendedAt: users.suspendedAt })
		.from(users)
		.where(eq(users.id, sql.placeholder("userId")))
		.prepare("find_account_status"),
);

/**
 * Spares signed-URL routes a query per request. A transaction that suspends,
 * reinstates or deletes an account must run `buildStatusNotification`.
 */
@Injectable()
export class AccountStatusService {
	// Holds promises, so that an invalidation also discards a query in flight.
	// The TTL covers a LISTEN connection that died without closing.
	private readonly statuses = new LRUCache<string, Promise<AccountStatus>>({
		max: 10_000,
		ttl: 30_000,
	});
	private isReceivingNotifications = false;

	constructor(
		private readonly database: Database,
		{ events }: NotificationService,
	) {
		events.on("statusChanged", (userId) => this.invalidateAccount(userId));
		events.on("connectionChanged", (isConnected) => {
			this.isReceivingNotifications = isConnected;
			this.statuses.clear();
		});
	}

	/** Throws a 403 if the account is suspended or deleted. */
	async assertAccountActive(userId: string): Promise<void> {
		const status = await this.getStatus(userId);
		if (status === "deleted") throw new InvalidSignatureException();
		if (status === "suspended") throw new AccountSuspendedException();
	}

	/** Call after the commit, so that this process does not wait for its own notification. */
	invalidateAccount(userId: string): void {
		this.statuses.delete(userId);
	}

	private getStatus(userId: string): Promise<AccountStatus> {
		const cachedStatus = this.statuses.get(userId);
		if (cachedStatus) return cachedStatus;
		const status = this.selectStatus(userId);
		if (this.isReceivingNotifications) this.statuses.set(userId, status);
		status.catch(() => this.invalidateAccount(userId));
		return status;
	}

	private async selectStatus(userId: string): Promise<AccountStatus> {
		const [user] = await getStatusQuery(this.database.orm).execute({
			userId,
		});
		if (!user) return "deleted";
		return user.suspendedAt ? "suspended" : "active";
	}
}
