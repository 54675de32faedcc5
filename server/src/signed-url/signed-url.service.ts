import { Inject, Injectable } from "@nestjs/common";
import { SETTINGS, type Settings } from "../settings/settings";
import { SigningService } from "../signing/signing.service";
import { AccountStatusService } from "./account-status.service";
import { InvalidSignatureException } from "./signed-url.exceptions";

const SIGNATURE_PURPOSE = "url";

interface SignedUrlOptions {
	/** Starts with `/api/`. */
	path: string;
	userId: string;
	expiresAt: Date;
	parameters?: Record<string, string>;
}

/** URLs that authorize a request without a session. The signature covers the path and the whole query. */
@Injectable()
export class SignedUrlService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly accountStatusService: AccountStatusService,
		private readonly signingService: SigningService,
	) {}

	createUrl({
		path,
		userId,
		expiresAt,
		parameters,
	}: SignedUrlOptions): string {
		const query = new URLSearchParams({
			...parameters,
			user: userId,
			expires: String(expiresAt.getTime()),
		}).toString();
		const signature = this.signingService.createSignature(
			SIGNATURE_PURPOSE,
			[path, query],
		);
		return `${this.settings.PUBLIC_URL}${path}?${query}&signature=${signature}`;
	}

	/** Throws a 403 if `requestUrl` is changed or expired, or its account is suspended or deleted. */
	async verifyUrl(requestUrl: string): Promise<void> {
		const { pathname, searchParams } = new URL(
			requestUrl,
			this.settings.PUBLIC_URL,
		);
		const signature = searchParams.getAll("signature").join();
		searchParams.delete("signature");
		const isValid = this.signingService.isValidSignature(
			SIGNATURE_PURPOSE,
			[pathname, searchParams.toString()],
			signature,
		);
		const userId = searchParams.get("user");
		const isExpired = Number(searchParams.get("expires")) <= Date.now();
		if (!isValid || !userId || isExpired)
			throw new InvalidSignatureException();
		await this.accountStatusService.assertAccountActive(userId);
	}
}
