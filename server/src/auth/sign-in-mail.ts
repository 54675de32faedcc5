import { SIGN_IN_CODE } from "@cratewell/models/auth";
import type { MailContent } from "../mail/mail.service";
import { renderMail } from "../mail/mail-template";

export function buildSignInMail(code: string): MailContent {
	return renderMail({
		subject: "Your Cratewell sign-in code",
		heading: "Your sign-in code",
		introduction: "Enter this code in Cratewell to sign in:",
		highlight: code,
		highlightStyle: "code",
		closing: `It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.`,
	});
}
