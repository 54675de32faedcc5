import { createEmail, signUp } from "@cratewell/test/support/accounts";
import { useTestServer } from "@cratewell/test/support/test-server";
import request from "supertest";
import { describe, expect, it } from "vitest";

const server = useTestServer();

function requestCode(email) {
	return request(server.url).post("/api/auth/signin").send({ email });
}

function verifyCode(email, code) {
	return request(server.url)
		.post("/api/auth/verify")
		.send({ email, code, deviceId: "device", deviceName: "Phone" });
}

async function receiveCode() {
	const email = createEmail();
	await requestCode(email).expect(202);
	return { email, code: server.getSignInCode(email) };
}

describe("sign-in codes", () => {
	it("accepts a code once", async () => {
		const { email, code } = await receiveCode();
		const responses = await Promise.all([
			verifyCode(email, code),
			verifyCode(email, code),
		]);
		expect(responses.map((response) => response.status).sort()).toEqual([
			200, 400,
		]);
	});

	it("accepts a code pasted with a space", async () => {
		const { email, code } = await receiveCode();
		await verifyCode(email, ` ${code.slice(0, 4)} ${code.slice(4)}`).expect(
			200,
		);
	});

	it("rejects the correct code after five wrong attempts", async () => {
		const { email, code } = await receiveCode();
		for (let attempt = 0; attempt < 5; attempt++)
			await verifyCode(email, "wrong").expect(400);
		await verifyCode(email, code).expect(429, /rate_limited/);
	});

	it("rejects an expired code", async () => {
		const { email, code } = await receiveCode();
		await server.runQuery(
			"UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1",
			[email],
		);
		expect((await verifyCode(email, code)).body.code).toBe("invalid_code");
	});

	it("stores no code in plain text", async () => {
		const { code } = await receiveCode();
		expect(
			JSON.stringify(
				await server.runQuery("SELECT * FROM sign_in_codes"),
			),
		).not.toContain(code);
	});

	it("refuses the eleventh code for an address within an hour", async () => {
		const email = createEmail();
		await Promise.all(
			Array.from({ length: 10 }, () => requestCode(email).expect(202)),
		);
		expect((await requestCode(email).expect(429)).body.code).toBe(
			"rate_limited",
		);
	});

	it("ignores letter case and surrounding spaces in the address", async () => {
		const { user } = await signUp(server);
		const typedEmail = ` ${user.email.toUpperCase()} `;
		await requestCode(typedEmail);
		const { body } = await verifyCode(
			typedEmail,
			server.getSignInCode(user.email),
		);
		expect(body.user.id).toBe(user.id);
	});

	it("names the invalid field", async () => {
		const { body } = await requestCode("not an address").expect(400);
		expect(body).toEqual({
			code: "invalid_request",
			message: expect.stringMatching(/^email: /),
		});
	});

	it("refuses a body over 10 kB", async () => {
		await requestCode("a".repeat(10_001)).expect(413);
	});
});

describe("sessions", () => {
	it("refuses a request without a token", async () => {
		await request(server.url).get("/api/me").expect(401);
	});

	it("refuses the token after sign-out", async () => {
		const { http } = await signUp(server);
		await http.post("/api/auth/signout").expect(204);
		await http.get("/api/me").expect(401);
	});
});
