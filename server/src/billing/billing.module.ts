import { type DynamicModule, Module } from "@nestjs/common";
import type { ReceiptVerifier } from "./receipt-verifier";

const RECEIPT_VERIFIERS = Symbol("receiptVerifiers");

@Module({})
class BillingModule {}

export function createBillingModule(
	receiptVerifiers: readonly ReceiptVerifier[],
): DynamicModule {
	return {
		module: BillingModule,
		providers: [{ provide: RECEIPT_VERIFIERS, useValue: receiptVerifiers }],
	};
}
