import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "./fields";
import { type PaidPlan, planSchema } from "./plan";

const billingPeriodSchema = z.enum(["month", "year"]);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

export interface Product {
	/** The same in every store. */
	id: string;
	tier: PaidPlan;
	period: BillingPeriod;
}

export const PRODUCTS: readonly Product[] = [
	{ id: "plus_month", tier: "plus", period: "month" },
	{ id: "plus_year", tier: "plus", period: "year" },
	{ id: "pro_month", tier: "pro", period: "month" },
	{ id: "pro_year", tier: "pro", period: "year" },
];

export function findProduct(productId: string): Product | undefined {
	return PRODUCTS.find((product) => product.id === productId);
}

export const receiptSchema = z.object({
	store: createTextSchema(100),
	receipt: createTextSchema(100_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z.object({
	userId: idSchema,
	productId: z.string(),
	tier: planSchema.exclude(["free"]),
	/** Null for an operator's grant. */
	period: billingPeriodSchema.nullable(),
	active: z.boolean(),
	expiresAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;
