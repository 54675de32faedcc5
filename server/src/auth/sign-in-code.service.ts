import { randomInt } from "node:crypto";
import { SIGN_IN_CODE } from "@cratewell/models/auth";
import { LIMITS } from "@cratewell/models/limits";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { signInCodes } from "../database/schema/auth";
import { JobService } from "../jobs/job.service";
import { MailService } from "../mail/mail.service";
import { RateLimitService } from "../rate-limit/rate-limit.service";
import { SigningService } from "../signing/signing.service";
import {
	InvalidCodeException,
	TooManyAttemptsException,
} from "./auth.exceptions";
import { buildSignInMail } from "./sign-in-mail";

const HASH_PURPOSE = "sign-in-code";

@Injectable()
export class SignInCodeService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly mailService: MailService,
		private readonly rateLimitService: RateLimitService,
		private readonly signingService: SigningService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"delete_expired_codes",
			"7 * * * *",
			() => this.deleteExpiredCodes(),
		);
	}

	async deleteExpiredCodes(): Promise<void> {
		await this.database.orm
			.delete(signInCodes)
			.where(lt(signInCodes.expiresAt, new Date()));
	}

	/** Never reads `users`, so neither the response nor its timing reveals an account. */
	async sendCode(email: string, clientAddress: string): Promise<void> {
		await this.rateLimitService.enforceHourlyLimit(
			"code-by-client",
			clientAddress,
			LIMITS.codesPerHourPerClient,
		);
		await this.rateLimitService.enforceHourlyLimit(
			"code-by-email",
			email,
			LIMITS.codesPerHourPerEmail,
		);
		const code = String(randomInt(10 ** SIGN_IN_CODE.length)).padStart(
			SIGN_IN_CODE.length,
			"0",
		);
		// Sent first, so that an SMTP outage neither replaces a delivered code nor uses up the address's limit.
		try {
			await this.mailService.sendMail(email, buildSignInMail(code));
		} catch (error) {
			await this.rateLimitService.refundAction("code-by-email", email);
			throw error;
		}
		const row = {
			email,
			codeHash: this.signingService.createSignature(HASH_PURPOSE, [
				email,
				code,
			]),
			attemptCount: 0,
			expiresAt: addMinutes(new Date(), SIGN_IN_CODE.lifetimeMinutes),
		};
		await this.database.orm
			.insert(signInCodes)
			.values(row)
			.onConflictDoUpdate({ target: signInCodes.email, set: row });
	}

	async consumeCode(email: string, code: string): Promise<void> {
		// The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
		const [row] = await this.database.orm
			.update(signInCodes)
			.set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
			.where(
				and(
					eq(signInCodes.email, email),

					gt(signInCodes.expiresAt, new Date()),
				),
			)
			.returning();
		if (row && row.attemptCount > SIGN_IN_CODE.maxAttempts)
			throw new TooManyAttemptsException();
		if (
			!row ||
			!this.signingService.isValidSignature(
				HASH_PURPOSE,
				[email, code],
				row.codeHash,
			)
		)
			throw new InvalidCodeException();
		const { rowCount } = await this.database.orm
			.delete(signInCodes)
			.where(
				and(
					eq(signInCodes.email, email),
					eq(signInCodes.codeHash, row.codeHash),
				),
			);
		if (rowCount === 0) throw new InvalidCodeException();
	}
}
