import { randomUUID } from "node:crypto";
import { createApi } from "@cratewell/api/api";
import request from "supertest";

/** The real server or the in-memory one. */
export interface ServerHandle {
	url: string;
	getSignInCode(email: string): string;
}

export function createEmail(): string {
	return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Opens a session for `email` on a new device. */
export async function signIn(
	server: ServerHandle,
	email: string,
	deviceName = "Test device",
) {
	const deviceId = randomUUID();
	const { auth } = createApi({
		serverUrl: server.url,
		getToken: async () => null,
	});
	await auth.signIn({ email });
	const { token, user } = await auth.verifyCode({
		email,
		code: server.getSignInCode(email),
		deviceId,
		deviceName,
	});
	return {
		token,
		user,
		deviceId,
		/** The app's own client. */
		api: createApi({ serverUrl: server.url, getToken: async () => token }),
		/** Supertest with the bearer token, for assertions on status and headers. */
		http: request.agent(server.url).auth(token, { type: "bearer" }),
	};
}

export type TestAccount = Awaited<ReturnType<typeof signIn>>;

/** Creates an account that has accepted the ownership statement. */
export async function signUp(server: ServerHandle): Promise<TestAccount> {
	const account = await signIn(server, createEmail());
	return { ...account, user: await account.api.account.acceptOwnership() };
}
