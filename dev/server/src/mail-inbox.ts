import { SIGN_IN_CODE } from "@cratewell/models/auth";
import { MailDev } from "maildev";
import { LOOPBACK_ADDRESS } from "./dev-settings";

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE.length}}\\b`);

interface ReceivedMail {
	to: { address: string }[];
	text?: string;
}

/** Starts MailDev on loopback, with its web page on `webPort` and SMTP on any free port. */
export async function startMailInbox(webPort: number) {
	const mailDev = new MailDev({
		smtp: 0,
		ip: LOOPBACK_ADDRESS,
		web: webPort,
		webIp: LOOPBACK_ADDRESS,
		silent: true,
	});
	const { smtp } = await mailDev.start();

	function onSignInCode(
		listener: (email: string, code: string) => void,
	): void {
		smtp.on("new", ({ to: [recipient], text }: ReceivedMail) => {
			const code = text?.match(CODE_PATTERN)?.[0];
			if (recipient && code) listener(recipient.address, code);
		});
	}

	const codesByEmail = new Map<string, string>();
	onSignInCode((email, code) => codesByEmail.set(email, code));
	return {
		smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getAddress().port}`,
		getSignInCode: (email: string) => codesByEmail.get(email),
		onSignInCode,
	};
}
