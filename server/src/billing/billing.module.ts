import { type DynamicModule, Module } from "@nestjs/common";
import { BillingController } from "./billing.controller";
import { RECEIPT_VERIFIERS, type ReceiptVerifier } from "./receipt-verifier";
import { SubscriptionService } from "./subscription.service";

@Module({ controllers: [BillingController], providers: [SubscriptionService] })
class BillingModule {}

export function createBillingModule(
	receiptVerifiers: readonly ReceiptVerifier[],
): DynamicModule {
	return {
		module: BillingModule,
		providers: [{ provide: RECEIPT_VERIFIERS, useValue: receiptVerifiers }],
	};
}
