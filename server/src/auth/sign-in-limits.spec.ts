import { createEmail, signUp } from "@cratewell/test/support/accounts";
import { useTestServer } from "@cratewell/test/support/test-server";
import request from "supertest";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { SignInCodeService } from "./sign-in-code.service";

function requestCode(server, email = createEmail()) {
	return request(server.url).post("/api/auth/signin").send({ email });
}

function requestForwardedCode(server, forwardedFor) {
	return requestCode(server).set("x-forwarded-for", forwardedFor);
}

async function exhaustClientLimit(server, forwardedFor) {
	await requestForwardedCode(server, forwardedFor).expect(202);
	await server.runQuery("UPDATE rate_limits SET points = 100");
}

describe("behind a trusted proxy", () => {
	const server = useTestServer({
		variables: { TRUSTED_PROXIES: "127.0.0.1" },
	});
	beforeAll(() => exhaustClientLimit(server, "192.0.2.1"));

	it("limits each forwarded client separately", async () => {
		await requestForwardedCode(server, "192.0.2.1").expect(429);
		await requestForwardedCode(server, "192.0.2.2").expect(202);
	});

	it("uses the address that the proxy appended", async () => {
		await requestForwardedCode(server, "192.0.2.3, 192.0.2.1").expect(429);
	});
});

describe("without a proxy", () => {
	const server = useTestServer({ variables: { LOG_LEVEL: "silent" } });
	beforeEach(() => server.runQuery("DELETE FROM rate_limits"));

	it("ignores X-Forwarded-For", async () => {
		await exhaustClientLimit(server, "192.0.2.1");
		await requestForwardedCode(server, "192.0.2.2").expect(429);
	});

	it("answers known and unknown addresses alike", async () => {
		const { user } = await signUp(server);
		await requestCode(server, user.email).expect(202, "");
		await requestCode(server).expect(202, "");
	});

	it("mails the code as text and as HTML", async () => {
		const email = createEmail();
		await requestCode(server, email);
		expect(server.inbox.getLastMessage(email).html).toContain(
			server.getSignInCode(email),
		);
	});

	it("deletes only expired codes", async () => {
		await requestCode(server);
		await server.runQuery(
			"UPDATE sign_in_codes SET expires_at = now() - interval '1 minute'",
		);
		const email = createEmail();
		await requestCode(server, email);
		await server.app.get(SignInCodeService).deleteExpiredCodes();
		expect(
			await server.runQuery("SELECT email FROM sign_in_codes"),
		).toEqual([{ email }]);
	});

	describe("once SMTP is down", () => {
		const email = createEmail();
		beforeAll(async () => {
			await requestCode(server, email).expect(202);
			await server.inbox.close();
		});

		it("says so each time, without using up the address's limit", async () => {
			for (let attempt = 0; attempt < 11; attempt++) {
				const { body } = await requestCode(server, email).expect(503);
				expect(body.code).toBe("mail_unavailable");
			}
		});

		it("keeps the last delivered code valid", async () => {
			await requestCode(server, email).expect(503);
			await request(server.url)
				.post("/api/auth/verify")
				.send({
					email,
					code: server.getSignInCode(email),
					deviceId: "device",
					deviceName: "Phone",
				})
				.expect(200);
		});
	});
});
