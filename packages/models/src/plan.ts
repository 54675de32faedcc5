import { z } from "zod";
import { BYTES_PER_GB } from "./limits";

export const planSchema = z.enum(["free", "plus", "pro"]);
export type Plan = z.infer<typeof planSchema>;
export type PaidPlan = Exclude<Plan, "free">;

export const PLAN_QUOTA_BYTES: Record<Plan, number> = {
	free: BYTES_PER_GB,
	plus: 25 * BYTES_PER_GB,
	pro: 100 * BYTES_PER_GB,
};

export function fitsQuota(
	usage: { usedBytes: number; quotaBytes: number },
	sizeBytes: number,
): boolean {
	return usage.usedBytes + sizeBytes <= usage.quotaBytes;
}
