import type { ArtworkGrant } from "@cratewell/models/artwork";
import { Injectable } from "@nestjs/common";
import { millisecondsInWeek } from "date-fns/constants";
import { AccountStatusService } from "../signed-url/account-status.service";
import { InvalidSignatureException } from "../signed-url/signed-url.exceptions";
import { SigningService } from "../signing/signing.service";

const SIGNATURE_PURPOSE = "artwork-grant";
const MIN_LIFETIME_WEEKS = 4;

@Injectable()
export class ArtworkGrantService {
	constructor(
		private readonly accountStatusService: AccountStatusService,
		private readonly signingService: SigningService,
	) {}

	/** The expiry is rounded up to a whole week, so that image URLs stay the same and caches keep hitting. */
	createGrant(userId: string): ArtworkGrant {
		const expiryWeek =
			Math.ceil(Date.now() / millisecondsInWeek) + MIN_LIFETIME_WEEKS;
		const values = [userId, String(expiryWeek)];
		const signature = this.signingService.createSignature(
			SIGNATURE_PURPOSE,
			values,
		);
		return {
			grant: [signature, ...values].join("."),
			expiresAt: new Date(expiryWeek * millisecondsInWeek).toISOString(),
		};
	}

	/** Returns the id of the account that `grant` belongs to, or throws a 403. */
	async verifyGrant(grant: string): Promise<string> {
		const [signature = "", ...values] = grant.split(".");
		const [userId = "", expiryWeek] = values;
		const isValid =
			this.signingService.isValidSignature(
				SIGNATURE_PURPOSE,
				values,
				signature,
			) && Number(expiryWeek) * millisecondsInWeek > Date.now();
		if (!isValid) throw new InvalidSignatureException();
		await this.accountStatusService.assertAccountActive(userId);
		return userId;
	}
}
