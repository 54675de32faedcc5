import { formatStoredToken } from "@cratewell/state/session/account-context";
import { expect, type Page } from "@playwright/test";
import {
	type ServerHandle,
	signIn,
	type TestAccount,
} from "../../support/accounts";
import { getMainNavigation } from "./sign-in";

/** A document on the app's origin that does not start the app. */
export const STATIC_FILE_PATH = "/manifest.webmanifest";

/** Signs in through the API as a new device, and stores in the browser what the sign-in screens would. */
async function storeSession(page: Page, server: ServerHandle, email: string) {
	const [{ token, user, deviceId }] = await Promise.all([
		signIn(server, email, "Browser"),
		page.goto(server.url + STATIC_FILE_PATH),
	]);
	const entries = Object.entries({
		"device/deviceId": deviceId,
		"device/activeUserId": user.id,
		[`device/account:${user.id}`]: true,
		[`account-${user.id}/user`]: user,
		"token/cratewell-session-token": formatStoredToken(user.id, token),
	});
	await page.evaluate(async (entries) => {
		const request = indexedDB.open("cratewell", 1);
		request.onupgradeneeded = () => {
			const store = request.result.createObjectStore("entries");
			for (const [key, value] of entries) store.put(value, key);
		};
		await new Promise((resolve, reject) => {
			request.onsuccess = resolve;
			request.onerror = () => reject(request.error);
		});
		request.result.close();
	}, entries);
}

/** Opens the app at `path`, signed in to `account`, in half the CPU time that the sign-in screens take. */
export async function openSignedIn(
	page: Page,
	server: ServerHandle,
	account: TestAccount,
	path = "/",
) {
	await storeSession(page, server, account.user.email);
	await page.goto(server.url + path);
	await expect(getMainNavigation(page)).toBeVisible();
}
