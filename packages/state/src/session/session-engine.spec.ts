import { createEmail, signIn } from "@cratewell/test/support/accounts";
import {
	createMemoryDevice,
	signInSession,
	startSession,
} from "@cratewell/test/support/memory-device";
import { findFreePort } from "@cratewell/test/support/server-environment";
import { useTestServer } from "@cratewell/test/support/test-server";
import { describe, expect, it, vi } from "vitest";

const server = useTestServer();

function startApp(device) {
	return startSession(device, (context) => context);
}

async function startSignedInApp() {
	const device = createMemoryDevice(server.url);
	const app = await startApp(device);
	const email = createEmail();
	const context = await signInSession(app, server, email);
	await context.storage.writeEntries([["edit", "unsent"]]);
	return { device, app, email, context };
}

async function expireSession(context) {
	await server.runQuery("DELETE FROM sessions WHERE user_id = $1", [
		context.userId,
	]);
	await expect(context.api.account.getUser()).rejects.toMatchObject({
		code: "unauthorized",
	});
}

async function deleteAccountOnAnotherDevice(email) {
	const { api } = await signIn(server, email);
	await api.account.deleteAccount();
}

/** Delays the messages of `app`, as a frozen receiver does. Returns a function that delivers them. */
function holdMessages(app) {
	const { instances } = app.device.platform;
	const { broadcastMessage } = instances;
	const messages = [];
	instances.broadcastMessage = (...message) => messages.push(message);
	return () => {
		for (const message of messages) broadcastMessage(...message);
	};
}

describe("SessionEngine", () => {
	it("opens the stored account while the server is unreachable", async () => {
		const { device, app, context } = await startSignedInApp();
		app.stop();
		device.serverUrl = `http://127.0.0.1:${await findFreePort()}`;
		const restartedApp = await startApp(device);
		await expect(
			restartedApp.getAccount().api.account.getUser(),
		).rejects.toThrow();
		expect(restartedApp.getAccount().userId).toBe(context.userId);
	});

	it("closes the account on a 401", async () => {
		const { app, context } = await startSignedInApp();
		await expireSession(context);
		expect(app.getAccount()).toBeNull();
	});

	it("erases a deleted account whose long poll got its 401 first", async () => {
		const { device, app, context } = await startSignedInApp();
		const { cursor } = await context.api.library.getChanges({});
		const longPoll = context.api.library.getChanges({
			since: cursor,
			wait: 25,
		});
		await Promise.allSettled([longPoll, app.session.deleteAccount()]);
		expect(device.listStoredKeys().join()).not.toContain(context.userId);
	});

	it("erases an account that another device deleted", async () => {
		const { device, email, context } = await startSignedInApp();
		await deleteAccountOnAnotherDevice(email);
		await expect(context.api.account.getUser()).rejects.toThrow();
		await expect
			.poll(() => device.listStoredKeys().join())
			.not.toContain(context.userId);
	});

	it("keeps a new session when a second tab learns that the old account was deleted", async () => {
		const { device, app, email, context } = await startSignedInApp();
		const { api } = (await startApp(device)).getAccount();
		await api.account.getUser();
		holdMessages(app);
		const { userId } = await signInSession(app, server, createEmail());
		await deleteAccountOnAnotherDevice(email);
		await expect(api.account.getUser()).rejects.toThrow();
		await expect
			.poll(() => device.listStoredKeys().join())
			.not.toContain(context.userId);
		expect(device.token).toContain(userId);
	});

	it("keeps the data of an account that a restored backup lacks", async () => {
		const { device, context } = await startSignedInApp();
		await server.runQuery("DELETE FROM users WHERE id = $1", [
			context.userId,
		]);
		await expect(context.api.account.getUser()).rejects.toMatchObject({
			code: "unauthorized",
		});
		await expect.poll(() => device.token).toBeNull();
		expect(await context.storage.readValue("edit")).toBe("unsent");
	});

	it("keeps that data when its owner signs up again", async () => {
		const { app, email, context } = await startSignedInApp();
		await expireSession(context);
		await server.runQuery("DELETE FROM users WHERE id = $1", [
			context.userId,
		]);
		await signInSession(app, server, email);
		expect(await context.storage.readValue("edit")).toBe("unsent");
	});

	it("keeps an expired account's data for its next sign-in", async () => {
		const { app, email, context } = await startSignedInApp();
		await expireSession(context);
		const nextContext = await signInSession(app, server, email);
		expect(await nextContext.storage.readValue("edit")).toBe("unsent");
	});

	it("hides an expired account's data from another account", async () => {
		const { app, context } = await startSignedInApp();
		await expireSession(context);
		const otherContext = await signInSession(app, server, createEmail());
		expect(await otherContext.storage.readValue("edit")).toBeUndefined();
	});

	it("sends no request of a closed account with the next account's token", async () => {
		const { app, context } = await startSignedInApp();
		await signInSession(app, server, createEmail());
		await expect(context.api.account.getUser()).rejects.toMatchObject({
			code: "unauthorized",
		});
	});

	it("leaves only the device id after sign-out", async () => {
		const { device, app } = await startSignedInApp();
		await app.session.signOut();
		expect(
			device
				.listStoredKeys()
				.filter((key) => !key.includes("preference:")),
		).toEqual(["device/deviceId"]);
		expect(device.token).toBeNull();
	});

	it("signs in as a new device after a restore from another device's backup", async () => {
		const { device, app, email } = await startSignedInApp();
		app.stop();
		device.token = null;
		const restoredApp = await startApp(device);
		await expect(
			restoredApp.getAccount().api.account.getUser(),
		).rejects.toThrow();
		const { api } = await signInSession(restoredApp, server, email);
		expect(await api.account.getDevices()).toHaveLength(2);
	});

	it("stays signed in when the token store cannot be read", async () => {
		const { device, app } = await startSignedInApp();
		app.stop();
		const restartedApp = await startApp(device);
		vi.spyOn(
			restartedApp.device.platform.tokenStore,
			"readToken",
		).mockRejectedValueOnce(new Error("Locked"));
		await expect(
			restartedApp.getAccount().api.account.getUser(),
		).rejects.toMatchObject({ code: "unreachable" });
		await expect(
			restartedApp.getAccount().api.account.getUser(),
		).resolves.toMatchObject({ plan: "free" });
	});

	it("signs out a second tab", async () => {
		const { device, app } = await startSignedInApp();
		const secondTab = await startApp(device);
		await app.session.signOut();
		await expect.poll(secondTab.getAccount).toBeNull();
	});

	it("erases what a second tab wrote before it learned of the sign-out", async () => {
		const { device, app, context } = await startSignedInApp();
		const secondTab = await startApp(device);
		const deliverMessages = holdMessages(app);
		await app.session.signOut();
		await secondTab.getAccount().storage.writeEntries([["cursor", "late"]]);
		deliverMessages();
		await expect
			.poll(() => device.listStoredKeys().join())
			.not.toContain(context.userId);
	});

	it("keeps a new session when a second tab gets a 401 for the old token", async () => {
		const { device, app, email, context } = await startSignedInApp();
		const secondTab = await startApp(device);
		const { api } = secondTab.getAccount();
		await api.account.getUser();
		holdMessages(app);
		await app.session.signOut();
		await signInSession(app, server, email);
		await expect(api.account.getUser()).rejects.toThrow();
		const nextLaunch = await startApp(device);
		expect(
			await nextLaunch.getAccount().api.account.getUser(),
		).toMatchObject({
			id: context.userId,
		});
	});
});
