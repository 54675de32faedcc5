import {
	findProduct,
	type Receipt,
	type Subscription,
} from "@cratewell/models/billing";
import type { PaidPlan } from "@cratewell/models/plan";
import type { User } from "@cratewell/models/user";
import { Inject, Injectable } from "@nestjs/common";
import { desc, eq } from "drizzle-orm";
import { deferredArtworkJob } from "../artwork/deferred-artwork.job";
import { Database } from "../database/database";
import { subscriptions } from "../database/schema/subscriptions";
import { ApiException } from "../exceptions/api.exception";
import { JobService } from "../jobs/job.service";
import { AccountLockService } from "../user/account-lock.service";
import { UserService } from "../user/user.service";
import { RECEIPT_VERIFIERS, type ReceiptVerifier } from "./receipt-verifier";

@Injectable()
export class SubscriptionService {
	constructor(
		@Inject(RECEIPT_VERIFIERS)
		private readonly verifiers: readonly ReceiptVerifier[],
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly userService: UserService,
	) {}

	/** The expiry comes from the store, so replaying a receipt extends nothing. */
	async redeemReceipt(
		userId: string,
		{ store, receipt }: Receipt,
	): Promise<User> {
		const verifier = this.verifiers.find(
			(candidate) => candidate.store === store,
		);
		const purchase = await verifier?.verifyReceipt(receipt);
		const product = purchase && findProduct(purchase.productId);
		if (!product)
			throw new ApiException(
				"invalid_receipt",
				"The store didn't confirm this purchase.",
			);
		return this.saveSubscription({
			...purchase,
			store,
			userId,
			tier: product.tier,
		});
	}

	/** Sets or replaces the operator's grant to the account. */
	grantPlan(userId: string, tier: PaidPlan, expiresAt: Date): Promise<User> {
		return this.saveSubscription({
			store: "operator",
			purchaseId: userId,
			productId: "grant",
			userId,
			tier,
			expiresAt,
		});
	}

	async listSubscriptions(userId: string): Promise<Subscription[]> {
		const rows = await this.database.orm
			.select()
			.from(subscriptions)
			.where(eq(subscriptions.userId, userId))
			.orderBy(desc(subscriptions.expiresAt));
		return rows.map(({ productId, tier, expiresAt }) => ({
			userId,
			productId,
			tier,
			period: findProduct(productId)?.period ?? null,
			active: expiresAt > new Date(),
			expiresAt: expiresAt.toISOString(),
		}));
	}

	private saveSubscription(
		row: typeof subscriptions.$inferInsert,
	): Promise<User> {
		const { userId } = row;
		return this.accountLockService.writeRevision(
			userId,
			async ({ transaction }) => {
				const { rowCount } = await transaction
					.insert(subscriptions)
					.values(row)
					.onConflictDoUpdate({
						target: [subscriptions.store, subscriptions.purchaseId],
						set: row,
						setWhere: eq(subscriptions.userId, userId),
					});
				if (!rowCount)
					throw new ApiException(
						"invalid_receipt",
						"This purchase belongs to another Cratewell account.",
					);
				await this.jobService.enqueueJob(
					transaction,
					deferredArtworkJob,
					{ userId },
				);
				return this.userService.getUser(userId, transaction);
			},
		);
	}
}
