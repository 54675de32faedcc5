import { createApi } from "@cratewell/api/api";
import { hasErrorCode } from "@cratewell/api/api-error";
import { seedDemoLibrary } from "./seed-demo-library";
import { openSeedJournal } from "./seed-journal";
import { waitUntil } from "./wait-until";

export const DEMO_EMAIL = "demo@cratewell.test";

interface SeedTarget {
	serverUrl: string;
	databaseUrl: string;
	getSignInCode(email: string): string | undefined;
}

async function signIn({
	serverUrl,
	getSignInCode,
}: SeedTarget): Promise<string> {
	const { auth } = createApi({ serverUrl, getToken: async () => null });
	await auth.signUp({ email: DEMO_EMAIL });
	const { token } = await auth.verifyCode({
		email: DEMO_EMAIL,
		code: await waitUntil("the sign-in code arrives", () =>
			getSignInCode(DEMO_EMAIL),
		),
		deviceId: "demo-seed",
		deviceName: "Demo library import",
	});
	return token;
}

/** Creates the test login and its library, once per database. An interrupted run resumes with the same session. */
export async function seedDemoAccount(target: SeedTarget): Promise<void> {
	const runStep = await openSeedJournal(target.databaseUrl);
	const token = await runStep("sign in", () => signIn(target));
	const api = createApi({
		serverUrl: target.serverUrl,
		getToken: async () => token,
	});
	try {
		await runStep("accept ownership", api.account.acceptOwnership);
		await seedDemoLibrary(api, runStep);
		await runStep("sign out", api.auth.signOut);
	} catch (error) {
		// The developer ended the session or deleted the account, so seeding is over.
		if (
			!hasErrorCode(error, "unauthorized") &&
			!hasErrorCode(error, "account_deleted")
		)
			throw error;
	}
}
