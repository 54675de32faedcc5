import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import { userSchema } from "@cratewell/models/user";
import request from "supertest";
import { describe, expect, it } from "vitest";
import {
	createEmail,
	type ServerHandle,
	signIn,
	signUp,
} from "../support/accounts";
import { createPlaylist } from "../support/library";
import { expectError, signUpWithTrack } from "./helpers";

export function describeAccounts(server: ServerHandle): void {
	describe("accounts", () => {
		it("answers the health check with the server's time", async () => {
			await request(server.url)
				.head("/api/health")
				.expect(204)
				.expect(SERVER_TIME_HEADER, /^\d+$/);
		});

		it("creates a free, empty account at the first sign-in", async () => {
			const email = createEmail();
			const { user } = await signIn(server, email);
			expect(userSchema.parse(user)).toMatchObject({
				email,
				plan: "free",
				quotaBytes: 1_000_000_000,
				usedBytes: 0,
				ownershipAcceptedAt: null,
			});
		});

		it("refuses a wrong code", async () => {
			const email = createEmail();
			await request(server.url)
				.post("/api/auth/signup")
				.send({ email })
				.expect(202);
			await request(server.url)
				.post("/api/auth/verify")
				.send({
					email,
					code: "wrong",
					deviceId: "phone",
					deviceName: "Phone",
				})
				.expect(400, /invalid_code/);
		});

		it("requires a token", async () => {
			await request(server.url)
				.get("/api/tracks")
				.expect(401, /unauthorized/);
		});

		it("signs out another device", async () => {
			const { api, user } = await signUp(server);
			const tablet = await signIn(server, user.email, "Tablet");
			const devices = await api.account.getDevices();
			expect(devices).toMatchObject([
				{ isCurrent: true },
				{ isCurrent: false, name: "Tablet" },
			]);
			await api.account.signOutDevice(String(devices[1]?.id));
			await expectError(tablet.api.account.getUser(), "unauthorized");
		});

		it("ends the tokens and links of a deleted account", async () => {
			const account = await signUpWithTrack(server);
			const { api, trackId } = account;
			await createPlaylist(account, [trackId]);
			const { url } = await api.playback.getStreamLink(
				trackId,
				"playable",
			);
			await api.account.deleteAccount();
			await expectError(api.account.getUser(), "account_deleted");
			expect((await fetch(url)).status).toBe(403);
		});

		it("ends only the session that signs out", async () => {
			const phone = await signUp(server);
			const tablet = await signIn(server, phone.user.email);
			await phone.api.auth.signOut();
			await expectError(phone.api.account.getUser(), "unauthorized");
			expect(await tablet.api.account.getUser()).toEqual(phone.user);
		});
	});
}
