import { Injectable } from "@nestjs/common";
import { secondsInHour } from "date-fns/constants";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { Database } from "../database/database";
import { rateLimits } from "../database/schema/auth";
import { ApiException } from "../exceptions/api.exception";
import { SigningService } from "../signing/signing.service";

@Injectable()
export class RateLimitService {
	private readonly counter: RateLimiterPostgres;

	constructor(
		database: Database,
		private readonly signingService: SigningService,
	) {
		this.counter = new RateLimiterPostgres({
			storeClient: database.pool,
			storeType: "pool",
			tableName: getTableName(rateLimits),
			tableCreated: true,
			points: 0,
			duration: secondsInHour,
		});
	}

	/** Counts one `action` by `subject`, and throws once the hour's count exceeds `maxPerHour`. */
	async enforceHourlyLimit(
		action: string,
		subject: string,
		maxPerHour: number,
	): Promise<void> {
		const { consumedPoints } = await this.counter.penalty(
			this.buildKey(action, subject),
		);
		if (consumedPoints > maxPerHour)
			throw new ApiException(
				"rate_limited",
				"Too many tries. Wait an hour, then try again.",
			);
	}

	/** Uncounts one `action` that had no effect. */
	async refundAction(action: string, subject: string): Promise<void> {
		await this.counter.reward(this.buildKey(action, subject));
	}

	/** Hashed, so that the table holds no email or IP address. */
	private buildKey(action: string, subject: string): string {
		return this.signingService.createSignature("rate-limit", [
			action,
			subject,
		]);
	}
}
