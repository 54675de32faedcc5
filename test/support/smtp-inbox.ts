import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpInbox() {
	const messages: Email[] = [];
	const server = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		async onData(stream, _session, done) {
			messages.push(await PostalMime.parse(await buffer(stream)));
			done();
		},
	});
	// A client that is killed mid-message resets its socket.
	server.on("error", () => {});
	const listener = server.listen(0, "127.0.0.1");
	await once(listener, "listening");
	const { port } = listener.address() as AddressInfo;

	function getLastMessage(email: string): Email | undefined {
		return messages.findLast(
			(message) => message.to?.[0]?.address === email,
		);
	}

	return {
		url: `smtp://127.0.0.1:${port}`,
		getLastMessage,
		getSignInCode(email: string): string {
			const code = getLastMessage(email)?.text?.match(/\b\d{8}\b/)?.[0];
			if (!code)
				throw new Error(`No sign-in code was mailed to ${email}`);
			return code;
		},
		close: () => new Promise<void>((resolve) => server.close(resolve)),
	};
}
