import { SIGN_IN_CODE } from "@cratewell/models/auth";
import type { MailContent } from "../mail/mail.service";

export function buildSignInMail(code: string): MailContent {
	const advice = `It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes. If you didn't ask for it, ignore this email.`;
	return {
		subject: "Your Cratewell sign-in code",
		text: `Your Cratewell code is ${code}\n\n${advice}\n`,
		html: `<p>Your Cratewell code is</p><h1>${code}</h1><p>${advice}</p>`,
	};
}
