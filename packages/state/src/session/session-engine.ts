import type { Api } from "@cratewell/api/api";
import type { User } from "@cratewell/models/user";
import { atom } from "jotai/vanilla";
import { createDeviceApi, type DeviceContext } from "../device/device-context";
import { unsubscribeOnAbort } from "../store";
import {
	type AccountContext,
	createAccountContext,
	formatStoredToken,
	openAccountStorage,
} from "./account-context";

const DEVICE_ID_KEY = "deviceId";
const ACTIVE_USER_ID_KEY = "activeUserId";
/** Followed by a user id. Marks an account that has data on this device. */
const KNOWN_ACCOUNT_PREFIX = "account:";
/** Followed by a user id. Lets the next launch finish an interrupted erasure. */
const PENDING_ERASURE_PREFIX = "erase:";
const USER_KEY = "user";
const SESSION_TOPIC = "session";

export interface AccountLifecycle<Account> {
	startAccount(context: AccountContext): Account;
	/** Removes the account's files and caches. Its key-value store is emptied separately. */
	eraseAccountFiles(userId: string): Promise<void>;
}

/** Signs in and out, and runs the engines of the signed-in account. */
export class SessionEngine<Account> {
	/** Null while signed out. */
	readonly accountAtom = atom<Account | null>(null);
	/** Set when the server ended the session. That account's edits and downloads stay on the device. */
	readonly expiredEmailAtom = atom<string | null>(null);
	/** True from the account's deletion, on any device, until the next sign-in. */
	readonly isAccountDeletedAtom = atom(false);
	private readonly device: DeviceContext;
	private readonly lifecycle: AccountLifecycle<Account>;
	private readonly anonymousApi: Api;
	private active?: { context: AccountContext; controller: AbortController };
	/** Stays set after the account has closed. */
	private lastOpenedUserId?: string;
	private isDeletingAccount = false;

	constructor(device: DeviceContext, lifecycle: AccountLifecycle<Account>) {
		this.device = device;
		this.lifecycle = lifecycle;
		this.anonymousApi = createDeviceApi(device, {
			getToken: async () => null,
		});
	}

	/** Opens the stored account without waiting for the server. */
	async restoreSession(): Promise<void> {
		const { platform, deviceStorage, signal, reportError } = this.device;
		const unsubscribe = platform.instances.onMessage(SESSION_TOPIC, () =>
			this.handleSessionChange().catch(reportError),
		);
		unsubscribeOnAbort(signal, () => {
			unsubscribe();
			this.closeAccount();
		});
		const pendingErasures = await deviceStorage.readEntries<string>(
			PENDING_ERASURE_PREFIX,
		);
		for (const userId of pendingErasures.values())
			await this.eraseAccount(userId).catch(reportError);
		await this.openStoredAccount();
	}

	requestCode(email: string, intent: "signUp" | "signIn"): Promise<void> {
		return this.anonymousApi.auth[intent]({ email });
	}

	async verifyCode(email: string, code: string): Promise<void> {
		const { deviceStorage, platform } = this.device;
		const deviceId =
			(await deviceStorage.readValue<string>(DEVICE_ID_KEY)) ??
			platform.createId();
		const { token, user } = await this.anonymousApi.auth.verifyCode({
			email,
			code,
			deviceId,
			deviceName: platform.deviceName,
		});
		await platform.tokenStore.writeToken(formatStoredToken(user.id, token));
		await openAccountStorage(platform, user.id).writeEntries([
			[USER_KEY, user],
		]);
		await deviceStorage.writeEntries([
			[DEVICE_ID_KEY, deviceId],
			[PENDING_ERASURE_PREFIX + user.id, undefined],
			[KNOWN_ACCOUNT_PREFIX + user.id, true],
			[ACTIVE_USER_ID_KEY, user.id],
		]);
		this.openAccount(user);
		platform.instances.broadcastMessage(SESSION_TOPIC, null);
	}

	/** Revokes the token if the server is reachable, then removes the account from this device, unsent edits included. */
	async signOut(): Promise<void> {
		const context = this.active?.context;
		if (!context) return;
		await context.api.auth.signOut().catch(() => undefined);
		await this.removeAccount(context.userId);
	}

	/** Deletes the account on the server, then removes it from this device. */
	async deleteAccount(): Promise<void> {
		const context = this.active?.context;
		if (!context) return;
		// The long poll's 401 arrives first, and would remove the account a second time.
		this.isDeletingAccount = true;
		try {
			await context.api.account.deleteAccount();
		} finally {
			this.isDeletingAccount = false;
		}
		this.device.store.set(this.isAccountDeletedAtom, true);
		await this.removeAccount(context.userId);
	}

	private async removeAccount(userId: string): Promise<void> {
		await this.endSession([
			[PENDING_ERASURE_PREFIX + userId, userId],
			[KNOWN_ACCOUNT_PREFIX + userId, undefined],
		]);
		this.device.store.set(this.expiredEmailAtom, null);
		await this.eraseAccount(userId);
	}

	/** Follows a sign-in or sign-out of another instance. */
	private async handleSessionChange(): Promise<void> {
		const { deviceStorage, store } = this.device;
		const userId = this.lastOpenedUserId;
		this.active?.controller.abort();
		await this.openStoredAccount();
		if (
			!userId ||
			(await deviceStorage.readValue(KNOWN_ACCOUNT_PREFIX + userId))
		)
			return;
		store.set(this.expiredEmailAtom, null);
		// This instance may have written to the account's store after the other one erased it.
		await this.eraseAccount(userId);
	}

	private async expireSession(
		user: User,
		expiredToken: string | null,
	): Promise<void> {
		const { platform, store } = this.device;
		store.set(this.expiredEmailAtom, user.email);
		this.closeAccount();
		const storedToken = await platform.tokenStore.readToken();
		// Another instance has signed out or in, and its message is on the way.
		if (storedToken !== expiredToken) return;
		// An iOS backup carries the device id to another device, but not the token.
		await this.endSession(
			storedToken === null ? [[DEVICE_ID_KEY, undefined]] : [],
		);
	}

	private async removeDeletedAccount(
		userId: string,
		rejectedToken: string | null,
	): Promise<void> {
		const { platform, store } = this.device;
		store.set(this.isAccountDeletedAtom, true);
		this.closeAccount();
		const storedToken = await platform.tokenStore.readToken();
		// A different token belongs to another instance's new session, which must stay.
		if (storedToken === rejectedToken) await this.removeAccount(userId);
		else await this.eraseAccount(userId);
	}

	private async openStoredAccount(): Promise<void> {
		const userId =
			await this.device.deviceStorage.readValue<string>(
				ACTIVE_USER_ID_KEY,
			);
		const user = userId
			? await openAccountStorage(
					this.device.platform,
					userId,
				).readValue<User>(USER_KEY)
			: undefined;
		if (user) this.openAccount(user);
		else this.closeAccount();
	}

	private openAccount(user: User): void {
		const { store, reportError } = this.device;
		this.active?.controller.abort();
		const controller = new AbortController();
		const context = createAccountContext(
			this.device,
			user,
			controller.signal,
			(reason, token) => {
				if (controller.signal.aborted || this.isDeletingAccount) return;
				if (reason === "accountDeleted")
					this.removeDeletedAccount(user.id, token).catch(
						reportError,
					);
				else this.expireSession(user, token).catch(reportError);
			},
		);
		const saveUser = () =>
			context.storage
				.writeEntries([[USER_KEY, store.get(context.userAtom)]])
				.catch(reportError);
		unsubscribeOnAbort(
			controller.signal,
			store.sub(context.userAtom, saveUser),
		);
		this.active = { context, controller };
		this.lastOpenedUserId = user.id;
		store.set(this.expiredEmailAtom, null);
		store.set(this.isAccountDeletedAtom, false);
		store.set(this.accountAtom, this.lifecycle.startAccount(context));
	}

	private closeAccount(): void {
		this.active?.controller.abort();
		this.active = undefined;
		this.device.store.set(this.accountAtom, null);
	}

	private async endSession(
		extraEntries: [string, unknown][] = [],
	): Promise<void> {
		const { deviceStorage, platform } = this.device;
		this.closeAccount();
		await deviceStorage.writeEntries([
			...extraEntries,
			[ACTIVE_USER_ID_KEY, undefined],
		]);
		await platform.tokenStore.deleteToken();
		platform.instances.broadcastMessage(SESSION_TOPIC, null);
	}

	private async eraseAccount(userId: string): Promise<void> {
		await openAccountStorage(
			this.device.platform,
			userId,
		).deleteAllEntries();
		await this.lifecycle.eraseAccountFiles(userId);
		await this.device.deviceStorage.writeEntries([
			[KNOWN_ACCOUNT_PREFIX + userId, undefined],
			[PENDING_ERASURE_PREFIX + userId, undefined],
		]);
	}
}
