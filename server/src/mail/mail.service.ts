import { Inject, Injectable } from "@nestjs/common";
import { createTransport } from "nodemailer";
import { ApiException } from "../exceptions/api.exception";
import { SETTINGS, type Settings } from "../settings/settings";

const SMTP_TIMEOUT_MS = "8000";

export interface MailContent {
	subject: string;
	text: string;
	html: string;
}

@Injectable()
export class MailService {
	private readonly transport;

	constructor(@Inject(SETTINGS) settings: Settings) {
		const url = new URL(settings.SMTP_URL);
		for (const option of [
			"connectionTimeout",
			"greetingTimeout",
			"socketTimeout",
		]) {
			url.searchParams.set(option, SMTP_TIMEOUT_MS);
		}
		this.transport = createTransport(url.href, {
			from: settings.MAIL_FROM,
		});
	}

	async sendMail(address: string, content: MailContent): Promise<void> {
		try {
			await this.transport.sendMail({
				...content,
				to: { name: "", address },
			});
		} catch (cause) {
			throw new ApiException(
				"mail_unavailable",
				"We couldn't send the email. Try again in a few minutes.",
				{ cause },
			);
		}
	}
}
