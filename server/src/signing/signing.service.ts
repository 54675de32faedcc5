import { createHmac, timingSafeEqual } from "node:crypto";
import { Inject, Injectable } from "@nestjs/common";
import { SETTINGS, type Settings } from "../settings/settings";

type SignedValues = readonly (string | number)[];

@Injectable()
export class SigningService {
	constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

	/** `purpose` keeps a signature issued for one use from validating for another. */
	createSignature(purpose: string, values: SignedValues): string {
		return createHmac("sha256", this.settings.SIGNING_SECRET)
			.update(JSON.stringify([purpose, ...values]))
			.digest("base64url");
	}

	isValidSignature(
		purpose: string,
		values: SignedValues,
		signature: string,
	): boolean {
		const expected = Buffer.from(this.createSignature(purpose, values));
		const actual = Buffer.from(signature);
		return (
			actual.length === expected.length &&
			timingSafeEqual(actual, expected)
		);
	}
}
