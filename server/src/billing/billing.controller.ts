import {
	type Receipt,
	receiptSchema,
	type Subscription,
	subscriptionSchema,
} from "@cratewell/models/billing";
import { type User, userSchema } from "@cratewell/models/user";
import { Body, Controller, Get, Post } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { SubscriptionService } from "./subscription.service";

@Controller("billing")
export class BillingController {
	constructor(private readonly subscriptionService: SubscriptionService) {}

	@Post("receipts")
	@Endpoint({
		summary: "Verify a store's receipt and apply its subscription",
		status: 200,
		response: userSchema,
	})
	redeemReceipt(
		@CurrentSession() { userId }: Session,
		@Body({ schema: receiptSchema }) receipt: Receipt,
	): Promise<User> {
		return this.subscriptionService.redeemReceipt(userId, receipt);
	}

	@Get("subscriptions")
	@Endpoint({
		summary: "List the account's subscriptions, latest expiry first",
		status: 200,
		response: subscriptionSchema.array(),
	})
	listSubscriptions(
		@CurrentSession() { userId }: Session,
	): Promise<Subscription[]> {
		return this.subscriptionService.listSubscriptions(userId);
	}
}
